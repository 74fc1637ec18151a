export const profileErrors = {};
