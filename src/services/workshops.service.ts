import type {
  Appointment,
  ItemsPage,
  Workshop,
  WorkshopClosures,
  WorkshopProfile,
} from '@guaya/domain';
import { get, put, type Call } from './calls';

export const workshopCalls = {
  own: (): Call<Workshop> => get('/workshop'),
  saveProfile: (profile: WorkshopProfile): Call<Workshop> =>
    put('/workshop', profile),
  saveClosures: (closures: WorkshopClosures): Call<Workshop> =>
    put('/workshop/closures', closures),
  stranded: (): Call<ItemsPage<Appointment>> => get('/workshop/stranded'),
};
