export * from './errors';
export * from './inputs';
export * from './mileage';
export * from './records';
export * from './search';
export * from './status';
export * from './stock';
export * from './totals';
