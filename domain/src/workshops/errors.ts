export const workshopsErrors = {};
