export * from './BookCopy';
export * from './CustomerIndex';
export * from './fields';
export * from './holders';
export * from './coalesced';
export * from './marks';
export * from './plateReading';
export * from './schemas';
