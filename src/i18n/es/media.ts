export const media = {};

export const mediaErrors = {};
