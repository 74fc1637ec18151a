import type { ErrorCode } from '@guaya/domain';
import { accounts, accountsErrors } from './accounts';
import { advisor, advisorErrors } from './advisor';
import { appointments, appointmentsErrors } from './appointments';
import { common, commonErrors, tabs } from './common';
import { customers, customersErrors } from './customers';
import { dashboard } from './dashboard';
import { directory } from './directory';
import { imports, importsErrors } from './imports';
import { inquiries, inquiriesErrors } from './inquiries';
import { inventory, inventoryErrors } from './inventory';
import { media, mediaErrors } from './media';
import { motorcycles, motorcyclesErrors } from './motorcycles';
import { notices } from './notices';
import { orders, ordersErrors } from './orders';
import { outbox } from './outbox';
import { privacy } from './privacy';
import { profile, profileErrors } from './profile';
import { safety } from './safety';
import { scan } from './scan';
import { search } from './search';
import { team, teamErrors } from './team';
import { workshops, workshopsErrors } from './workshops';

const errors: Record<ErrorCode, string> = {
  ...accountsErrors,
  ...advisorErrors,
  ...appointmentsErrors,
  ...commonErrors,
  ...customersErrors,
  ...importsErrors,
  ...inquiriesErrors,
  ...inventoryErrors,
  ...mediaErrors,
  ...motorcyclesErrors,
  ...ordersErrors,
  ...profileErrors,
  ...teamErrors,
  ...workshopsErrors,
};

export const es = {
  accounts,
  advisor,
  appointments,
  common,
  customers,
  dashboard,
  directory,
  imports,
  inquiries,
  inventory,
  media,
  motorcycles,
  notices,
  orders,
  outbox,
  privacy,
  profile,
  safety,
  scan,
  search,
  team,
  workshops,
  tabs,
  errors,
};
