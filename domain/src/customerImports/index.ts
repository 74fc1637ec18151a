export * from './format';
export * from './plan';
export * from './records';
export * from './rows';
export * from './schemas';
export * from './workbook';
