import { errorMessages } from '@guaya/domain';
import type { es } from '../es';
import { accounts } from './accounts';
import { advisor } from './advisor';
import { appointments } from './appointments';
import { common, tabs } from './common';
import { customers } from './customers';
import { dashboard } from './dashboard';
import { directory } from './directory';
import { imports } from './imports';
import { inquiries } from './inquiries';
import { inventory } from './inventory';
import { media } from './media';
import { motorcycles } from './motorcycles';
import { notices } from './notices';
import { orders } from './orders';
import { outbox } from './outbox';
import { privacy } from './privacy';
import { profile } from './profile';
import { safety } from './safety';
import { scan } from './scan';
import { search } from './search';
import { team } from './team';
import { workshops } from './workshops';

export const en: typeof es = {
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
  errors: errorMessages,
};
