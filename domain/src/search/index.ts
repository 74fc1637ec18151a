export { forgivingCost } from './costs';
export { spellingOf } from './words';
export * from './BookCopy';
export * from './CustomerIndex';
export * from './fields';
export * from './holders';
export * from './coalesced';
export * from './marks';
export * from './plateReading';
export * from './schemas';
export * from './differences';
export * from './filters';
export * from './fleet';
export * from './nextAppointment';
export { FEW_MATCHES } from './matching';

export * from './packedChanges';
