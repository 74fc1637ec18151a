export const motorcyclesErrors = {};
