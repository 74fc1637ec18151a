import { isAdmitted, type User } from '@guaya/domain';
import { accountsScreens } from './areas/accounts';
import { advisorScreens } from './areas/advisor';
import { appointmentsScreens } from './areas/appointments';
import { customersScreens } from './areas/customers';
import { directoryScreens } from './areas/directory';
import { importsScreens } from './areas/imports';
import { inquiriesScreens } from './areas/inquiries';
import { inventoryScreens } from './areas/inventory';
import { mediaScreens } from './areas/media';
import { motorcyclesScreens } from './areas/motorcycles';
import { ordersScreens } from './areas/orders';
import { outboxScreens } from './areas/outbox';
import { profileScreens } from './areas/profile';
import { safetyScreens } from './areas/safety';
import { searchScreens } from './areas/search';
import { teamScreens } from './areas/team';
import { workshopsScreens } from './areas/workshops';
import type { ScreenEntry } from './types';

const ALL_SCREENS = [
  ...accountsScreens,
  ...advisorScreens,
  ...appointmentsScreens,
  ...customersScreens,
  ...directoryScreens,
  ...importsScreens,
  ...inquiriesScreens,
  ...inventoryScreens,
  ...mediaScreens,
  ...motorcyclesScreens,
  ...ordersScreens,
  ...outboxScreens,
  ...profileScreens,
  ...safetyScreens,
  ...searchScreens,
  ...teamScreens,
  ...workshopsScreens,
];

/** The screens that exist for a user, by the rule that guards the server's routes. */
export function screensFor(user: User | null): ScreenEntry[] {
  return ALL_SCREENS.filter(({ access }) => {
    if (access === 'signedOut') {
      return !user;
    }
    return user ? isAdmitted(user, access) : access === 'public';
  });
}
