import type { Activity } from '@guaya/domain';
import { get, type Call } from './calls';

export const noticeCalls = {
  activity: (after?: number): Call<Activity> => get('/activity', { after }),
};
