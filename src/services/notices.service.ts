import type { Activity } from '@guaya/domain';
import { get, type Hold, type ReadCall } from './calls';

export const noticeCalls = {
  activity: (after?: number, hold?: Hold): ReadCall<Activity> => ({
    ...get('activity', '/activity', { after, wait: hold?.seconds }),
    hold,
  }),
};
