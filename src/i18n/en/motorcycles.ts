export const motorcycles = {};
