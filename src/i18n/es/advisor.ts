export const advisor = {};

export const advisorErrors = {};
