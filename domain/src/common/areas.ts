/** The parts of the data that go stale, and are read again, together. */
export const AREAS = [
  'account',
  'activity',
  'advisor',
  'appointments',
  'customers',
  'dashboard',
  'directory',
  'inquiries',
  'inventory',
  'media',
  'motorcycles',
  'orders',
  'team',
  'workshop',
] as const;
export type Area = (typeof AREAS)[number];
