import type { Activity } from '@guaya/domain';
import { get, type ReadCall } from './calls';

export const noticeCalls = {
  activity: (after?: number): ReadCall<Activity> =>
    get('activity', '/activity', { after }),
};
