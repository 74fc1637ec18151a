import { AccidentGuideScreen } from '@screens/safety/AccidentGuideScreen';
import { EmergencyScreen } from '@screens/safety/EmergencyScreen';
import { GuidesScreen } from '@screens/safety/GuidesScreen';
import { RuleGuideScreen } from '@screens/safety/RuleGuideScreen';
import type { ScreenEntry } from '../types';

export const safetyScreens: ScreenEntry[] = [
  { name: 'Emergency', component: EmergencyScreen, access: 'public' },
  { name: 'Guides', component: GuidesScreen, access: 'public' },
  { name: 'RuleGuide', component: RuleGuideScreen, access: 'public' },
  { name: 'AccidentGuide', component: AccidentGuideScreen, access: 'public' },
];
