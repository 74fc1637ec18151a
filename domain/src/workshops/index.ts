export * from './calendar';
export * from './errors';
export * from './hours';
export * from './listings';
export * from './opening';
export * from './schemas';
export * from './services';
export * from './towns';
