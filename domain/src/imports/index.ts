export * from './cells';
export * from './columns';
export * from './errors';
export * from './layout';
export * from './schemas';
export * from './sheets';
