export * from './decimals';
export * from './format';
export * from './rows';
export * from './schemas';
