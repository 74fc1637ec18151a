export * from './decimals';
export * from './layout';
export * from './rows';
export * from './schemas';
export * from './sheets';
