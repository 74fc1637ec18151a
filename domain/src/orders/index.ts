export * from './errors';
export * from './inputs';
export * from './records';
export * from './status';
export * from './totals';
