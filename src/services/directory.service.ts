import type {
  DirectorySearch,
  FoundListing,
  ItemsPage,
  Listing,
  Place,
  WorkshopDay,
} from '@guaya/domain';
import { get, type ReadCall } from './calls';

export const directoryCalls = {
  search: (search: DirectorySearch): ReadCall<ItemsPage<FoundListing>> =>
    get('directory', '/workshops', search),
  geocode: (q: string): ReadCall<ItemsPage<Place>> =>
    get('directory', '/geocode', { q }),
  listing: (id: string): ReadCall<Listing> =>
    get('directory', `/workshops/${id}`),
  days: (id: string): ReadCall<ItemsPage<WorkshopDay>> =>
    get('directory', `/workshops/${id}/days`),
};
