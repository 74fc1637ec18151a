export const motorcycles = {};

export const motorcyclesErrors = {};
