import { EarlierQuestionsScreen } from '@screens/advisor/EarlierQuestionsScreen';
import type { ScreenEntry } from '../types';

export const advisorScreens: ScreenEntry[] = [
  {
    name: 'EarlierQuestions',
    component: EarlierQuestionsScreen,
    access: 'owner',
  },
];
