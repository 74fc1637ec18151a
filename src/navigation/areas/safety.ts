import { EmergencyScreen } from '@screens/safety/EmergencyScreen';
import { GuidesScreen } from '@screens/safety/GuidesScreen';
import type { ScreenEntry } from '../types';

export type SafetyRoutes = {
  Emergency: undefined;
  Guides: undefined;
};

export const safetyScreens: ScreenEntry[] = [
  { name: 'Emergency', component: EmergencyScreen, access: 'public' },
  { name: 'Guides', component: GuidesScreen, access: 'public' },
];
