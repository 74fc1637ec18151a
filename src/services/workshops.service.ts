import type { Workshop } from '@guaya/domain';
import { get, type Call } from './calls';

export const workshopCalls = {
  own: (): Call<Workshop> => get('/workshop'),
};
