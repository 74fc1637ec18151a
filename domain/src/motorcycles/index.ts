export * from './alerts';
export * from './care';
export * from './errors';
export * from './odometer';
export * from './records';
export * from './reminders';
export * from './schemas';
