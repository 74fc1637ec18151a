export * from './access';
export * from './errors';
export * from './schemas';
