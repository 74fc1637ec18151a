import { ChangeEmailScreen } from '@screens/profile/ChangeEmailScreen';
import { CloseAccountScreen } from '@screens/profile/CloseAccountScreen';
import { CloseDeactivatedAccountScreen } from '@screens/profile/CloseDeactivatedAccountScreen';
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
    name: 'ChangeEmail',
    component: ChangeEmailScreen,
    access: 'signedIn',
    isForm: true,
  },
  {
    name: 'CloseDeactivatedAccount',
    component: CloseDeactivatedAccountScreen,
    access: 'signedOut',
    isForm: true,
  },
  {
    name: 'CloseAccount',
    component: CloseAccountScreen,
    access: 'signedIn',
    isForm: true,
  },
];
