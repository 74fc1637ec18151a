export const advisorErrors = {};
