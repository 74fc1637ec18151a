export * from './codes';
export * from './dates';
export * from './errors';
export * from './numbers';
export * from './phones';
export * from './plates';
export * from './records';
export * from './text';
