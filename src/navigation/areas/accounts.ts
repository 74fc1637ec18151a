import { CreateAccountScreen } from '@screens/accounts/CreateAccountScreen';
import { SignInScreen } from '@screens/accounts/SignInScreen';
import { WelcomeScreen } from '@screens/accounts/WelcomeScreen';
import type { ScreenEntry } from '../types';

export const accountsScreens: ScreenEntry[] = [
  { name: 'Welcome', component: WelcomeScreen, access: 'signedOut' },
  { name: 'SignIn', component: SignInScreen, access: 'signedOut' },
  {
    name: 'CreateAccount',
    component: CreateAccountScreen,
    access: 'signedOut',
    isForm: true,
  },
];
