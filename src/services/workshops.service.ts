import type {
  Appointment,
  Area,
  ClosuresEdit,
  ItemsPage,
  Workshop,
  WorkshopEdit,
} from '@guaya/domain';
import { get, put, type ReadCall, type WriteCall } from './calls';

const STALE: Area[] = ['workshop', 'appointments', 'directory'];

export const workshopCalls = {
  own: (): ReadCall<Workshop> => get('workshop', '/workshop'),
  saveProfile: (profile: WorkshopEdit): WriteCall<Workshop> =>
    put(STALE, '/workshop', profile),
  saveClosures: (closures: ClosuresEdit): WriteCall<Workshop> =>
    put(STALE, '/workshop/closures', closures),
  stranded: (): ReadCall<ItemsPage<Appointment>> =>
    get('appointments', '/workshop/stranded'),
};
