export const teamErrors = {};
