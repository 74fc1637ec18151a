import { isAdmitted, type Access, type Area, type User } from '@guaya/domain';

/** What the database's triggers announce: see `announce_changes` in the migrations. */
type Topic =
  | 'appointments'
  | 'book'
  | 'garage'
  | 'inquiries'
  | 'inventory'
  | 'notices'
  | 'orders'
  | 'sessions'
  | 'users'
  | 'workshop';

export interface Topics {
  /** Announced to the user in person. */
  ofUser: Topic[];
  ofWorkshop: Topic[];
}

/** A topic, who follows it, and the areas whose answers repeat its records. */
type Rule = [Topic, Access, Area[]];

const USER_RULES: Rule[] = [
  ['appointments', 'owner', ['appointments', 'inquiries']],
  ['book', 'owner', ['motorcycles']],
  ['garage', 'owner', ['motorcycles']],
  ['inquiries', 'owner', ['inquiries']],
  // A workshop's closing is told without any change to the appointment.
  ['notices', 'owner', ['appointments']],
  ['orders', 'owner', ['appointments', 'motorcycles']],
  ['orders', 'staff', ['dashboard', 'orders']],
  ['users', 'signedIn', ['account']],
  ['users', 'staff', ['dashboard', 'inventory', 'orders']],
];

const WORKSHOP_RULES: Rule[] = [
  ['appointments', 'book', ['customers']],
  [
    'appointments',
    'canManageAppointments',
    ['appointments', 'dashboard', 'directory', 'inquiries'],
  ],
  ['book', 'book', ['customers']],
  ['book', 'canManageAppointments', ['appointments']],
  ['book', 'staff', ['orders']],
  ['inquiries', 'canManageAppointments', ['inquiries']],
  ['inventory', 'staff', ['dashboard', 'inventory']],
  ['orders', 'admin', ['orders']],
  ['orders', 'book', ['customers']],
  ['orders', 'canManageAppointments', ['appointments']],
  ['orders', 'canSeeIncome', ['dashboard']],
  ['users', 'admin', ['orders', 'team']],
  [
    'workshop',
    'canManageAppointments',
    ['appointments', 'dashboard', 'directory'],
  ],
  ['workshop', 'staff', ['account', 'workshop']],
];

function areasBy(rules: Rule[], topics: Topic[], user: User): Area[] {
  return rules
    .filter(
      ([topic, access]) => topics.includes(topic) && isAdmitted(user, access),
    )
    .flatMap(([, , areas]) => areas);
}

/** What the user's phone has to read again. */
export function staleAreas(user: User, topics: Topics): Area[] {
  const areas = new Set([
    ...areasBy(USER_RULES, topics.ofUser, user),
    ...areasBy(WORKSHOP_RULES, topics.ofWorkshop, user),
  ]);
  return [...areas].sort();
}
