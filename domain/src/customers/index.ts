export * from './brands';
export * from './documents';
export * from './errors';
export * from './links';
export * from './merging';
export * from './records';
export * from './schemas';
export * from './takeover';
