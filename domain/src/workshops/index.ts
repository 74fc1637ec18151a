export * from './errors';
export * from './hours';
export * from './schemas';
