export * from './errors';
export * from './import';
export * from './items';
export * from './suppliers';
