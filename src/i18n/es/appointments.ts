export const appointments = {};

export const appointmentsErrors = {};
