import { CloseAccountScreen } from '@screens/profile/CloseAccountScreen';
import { NewPasswordScreen } from '@screens/profile/NewPasswordScreen';
import { OwnProfileScreen } from '@screens/profile/OwnProfileScreen';
import { PrivacyNoticeScreen } from '@screens/profile/PrivacyNoticeScreen';
import type { ScreenEntry } from '../types';

export const profileScreens: ScreenEntry[] = [
  { name: 'PrivacyNotice', component: PrivacyNoticeScreen, access: 'public' },
  {
    name: 'OwnProfile',
    component: OwnProfileScreen,
    access: 'signedIn',
    isForm: true,
  },
  {
    name: 'NewPassword',
    component: NewPasswordScreen,
    access: 'signedIn',
    isForm: true,
  },
  {
    name: 'CloseAccount',
    component: CloseAccountScreen,
    access: 'signedIn',
    isForm: true,
  },
];
