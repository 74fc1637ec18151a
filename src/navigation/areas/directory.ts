import { WorkshopListingScreen } from '@screens/directory/WorkshopListingScreen';
import type { ScreenEntry } from '../types';

export const directoryScreens: ScreenEntry[] = [
  {
    name: 'WorkshopListing',
    component: WorkshopListingScreen,
    access: 'owner',
  },
];
