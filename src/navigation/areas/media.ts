import { BrandingScreen } from '@screens/media/BrandingScreen';
import { SignatureScreen } from '@screens/media/SignatureScreen';
import type { ScreenEntry } from '../types';

export const mediaScreens: ScreenEntry[] = [
  { name: 'Branding', component: BrandingScreen, access: 'admin' },
  {
    name: 'Signature',
    component: SignatureScreen,
    access: 'admin',
    isForm: true,
  },
];
