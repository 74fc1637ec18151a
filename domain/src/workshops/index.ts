export * from './calendar';
export * from './errors';
export * from './hours';
export * from './listings';
export * from './schemas';
export * from './services';
