export * from './errors';
export * from './items';
export * from './suppliers';
