export * from './agenda';
export * from './errors';
export * from './inputs';
export * from './records';
export * from './rules';
