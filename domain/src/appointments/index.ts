export * from './agenda';
export * from './blocks';
export * from './errors';
export * from './inputs';
export * from './reasons';
export * from './records';
export * from './rules';
export * from './slots';
