export const workshops = {};

export const workshopsErrors = {};
