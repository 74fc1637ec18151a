export const appointmentsErrors = {};
