export * from './blocking';
export * from './errors';
export * from './savedReplies';
export * from './schemas';
