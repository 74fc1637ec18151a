export const profile = {};

export const profileErrors = {};
