export const orders = {};

export const ordersErrors = {};
