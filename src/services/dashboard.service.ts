import type { Dashboard } from '@guaya/domain';
import { get, type Call } from './calls';

export const dashboardCalls = {
  figures: (): Call<Dashboard> => get('/dashboard'),
};
