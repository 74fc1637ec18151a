import { BrandingScreen } from '@screens/media/BrandingScreen';
import type { ScreenEntry } from '../types';

export type MediaRoutes = {
  Branding: undefined;
};

export const mediaScreens: ScreenEntry[] = [
  { name: 'Branding', component: BrandingScreen, access: 'admin' },
];
