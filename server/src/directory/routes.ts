import {
  directoryQuerySchema,
  foundListingSchema,
  geocodeQuerySchema,
  idParamsSchema,
  itemsPageOf,
  listingSchema,
  placeSchema,
} from '@guaya/domain';
import type { App } from '../http/types';
import { findPlaces } from './geocode';
import { ListedWords } from './ListedWords';
import { getListing } from './listings';
import { searchDirectory } from './search';

export function directoryRoutes(app: App): void {
  const listed = new ListedWords(app.db);

  app.get(
    '/workshops',
    {
      schema: {
        summary:
          'Listed workshops, nearest first to a position, or else to the town in `q` or to Bogotá',
        querystring: directoryQuerySchema,
        response: { 200: itemsPageOf(foundListingSchema) },
      },
    },
    request => searchDirectory(app.db, listed, request.query, app.clock()),
  );

  app.get(
    '/geocode',
    {
      schema: {
        summary: "Places among the listed workshops' cities and addresses",
        querystring: geocodeQuerySchema,
        response: { 200: itemsPageOf(placeSchema) },
      },
    },
    async request => ({
      items: await findPlaces(app.db, request.query.q),
      nextCursor: null,
    }),
  );

  app.get(
    '/workshops/:id',
    {
      schema: {
        summary: "A listed workshop, or the caller's own",
        params: idParamsSchema,
        response: { 200: listingSchema },
      },
    },
    ({ caller, params }) => getListing(app.db, caller, params.id, app.clock()),
  );
}
