import { ImportScreen } from '@screens/imports/ImportScreen';
import type { ScreenEntry } from '../types';

export const importsScreens: ScreenEntry[] = [
  {
    name: 'Import',
    component: ImportScreen,
    access: 'canEditInventory',
    isForm: true,
  },
];
