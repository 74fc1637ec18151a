import type {
  DirectorySearch,
  ListPage,
  Listing,
  Place,
  WorkshopDay,
} from '@guaya/domain';
import { get, type Call } from './calls';

export const directoryCalls = {
  search: (search: DirectorySearch): Call<ListPage<Listing>> =>
    get('/workshops', search),
  geocode: (q: string): Call<ListPage<Place>> => get('/geocode', { q }),
  listing: (id: string): Call<Listing> => get(`/workshops/${id}`),
  days: (id: string): Call<ListPage<WorkshopDay>> =>
    get(`/workshops/${id}/days`),
};
