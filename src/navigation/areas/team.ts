import { InviteScreen } from '@screens/team/InviteScreen';
import { JoinWorkshopScreen } from '@screens/team/JoinWorkshopScreen';
import { MechanicScreen } from '@screens/team/MechanicScreen';
import { TeamScreen } from '@screens/team/TeamScreen';
import type { ScreenEntry } from '../types';

export const teamScreens: ScreenEntry[] = [
  {
    name: 'JoinWorkshop',
    component: JoinWorkshopScreen,
    access: 'signedOut',
    isForm: true,
  },
  { name: 'Team', component: TeamScreen, access: 'admin' },
  { name: 'Invite', component: InviteScreen, access: 'admin' },
  { name: 'Mechanic', component: MechanicScreen, access: 'admin' },
];
