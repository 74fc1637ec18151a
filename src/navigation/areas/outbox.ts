import { OutboxScreen } from '@screens/outbox/OutboxScreen';
import type { ScreenEntry } from '../types';

export const outboxScreens: ScreenEntry[] = [
  { name: 'Outbox', component: OutboxScreen, access: 'signedIn' },
];
