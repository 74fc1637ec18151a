import type {
  BookableDays,
  DirectorySearch,
  FoundListing,
  ItemsPage,
  Listing,
  Place,
} from '@guaya/domain';
import { get, type ReadCall } from './calls';

export const directoryCalls = {
  search: (search: DirectorySearch): ReadCall<ItemsPage<FoundListing>> =>
    get('directory', '/workshops', search),
  geocode: (q: string): ReadCall<ItemsPage<Place>> =>
    get('directory', '/geocode', { q }),
  listing: (id: string): ReadCall<Listing> =>
    get('directory', `/workshops/${id}`),
  days: (id: string): ReadCall<BookableDays> =>
    get('directory', `/workshops/${id}/days`),
};
