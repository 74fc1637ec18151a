import { CloseAccountScreen } from '@screens/profile/CloseAccountScreen';
import { PrivacyNoticeScreen } from '@screens/profile/PrivacyNoticeScreen';
import type { ScreenEntry } from '../types';

export type ProfileRoutes = {
  PrivacyNotice: undefined;
  CloseAccount: undefined;
};

export const profileScreens: ScreenEntry[] = [
  { name: 'PrivacyNotice', component: PrivacyNoticeScreen, access: 'public' },
  {
    name: 'CloseAccount',
    component: CloseAccountScreen,
    access: 'signedIn',
    isForm: true,
  },
];
