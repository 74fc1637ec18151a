import type {
  DirectorySearch,
  ItemsPage,
  Listing,
  Place,
  WorkshopDay,
} from '@guaya/domain';
import { get, type Call } from './calls';

export const directoryCalls = {
  search: (search: DirectorySearch): Call<ItemsPage<Listing>> =>
    get('/workshops', search),
  geocode: (q: string): Call<ItemsPage<Place>> => get('/geocode', { q }),
  listing: (id: string): Call<Listing> => get(`/workshops/${id}`),
  days: (id: string): Call<ItemsPage<WorkshopDay>> =>
    get(`/workshops/${id}/days`),
};
