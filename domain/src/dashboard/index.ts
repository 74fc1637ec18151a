export * from './progress';
export * from './schemas';
