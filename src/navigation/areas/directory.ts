import { WorkshopListingScreen } from '@screens/directory/WorkshopListingScreen';
import type { ScreenEntry } from '../types';

export type DirectoryRoutes = {
  WorkshopListing: { workshopId: string; distance?: string };
};

export const directoryScreens: ScreenEntry[] = [
  {
    name: 'WorkshopListing',
    component: WorkshopListingScreen,
    access: 'owner',
  },
];
