import type { ListPage, Listing, WorkshopDay } from '@guaya/domain';
import { get, type Call } from './calls';

export const directoryCalls = {
  listing: (id: string): Call<Listing> => get(`/workshops/${id}`),
  days: (id: string): Call<ListPage<WorkshopDay>> =>
    get(`/workshops/${id}/days`),
};
