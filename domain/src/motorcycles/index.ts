export * from './alerts';
export * from './errors';
export * from './records';
export * from './reminders';
export * from './schemas';
