export const customers = {};

export const customersErrors = {};
