export * from './errors';
export * from './hours';
