export const customersErrors = {};
