import {
  bookChangesQuerySchema,
  bookChangesSchema,
  customerQuerySchema,
  customerResultsSchema,
  nameCursorSchema,
  packChanges,
  packedChangesSchema,
  searchRankSchema,
  testOfFilter,
  type Customer,
  type CustomerAnswer,
  type CustomerIndex,
  type CustomerQuery,
  type CustomerResults,
  type CustomerTest,
  type PageQuery,
} from '@guaya/domain';
import { z } from 'zod';
import { answerOf } from '../customers/queries';
import { workshopIdOf } from '../http/access';
import { readCursor, toItemsPage } from '../http/paging';
import type { App } from '../http/types';
import { BookCopies } from './BookCopies';
import { withLongNotes } from './longNotes';
import { listBookChanges, listCustomersWithTag } from './queries';
import { tagRoutes } from './tagRoutes';

/** About 100 KB once compressed, which a weak signal carries within the app's time-out. */
const CHANGES_PER_ANSWER = 1_000;

function byName(
  book: CustomerIndex,
  { limit, cursor }: PageQuery,
  only: CustomerTest | undefined,
): CustomerResults {
  const customers = book.alphabetical(
    limit + 1,
    readCursor(cursor, nameCursorSchema),
    only,
  );
  return {
    ...toItemsPage(customers, limit, ({ name, id }) => ({ name, id })),
    similar: [],
  };
}

function byMatch(
  book: CustomerIndex,
  query: string,
  { limit, cursor }: PageQuery,
  only: CustomerTest | undefined,
): CustomerResults {
  const after = readCursor(cursor, searchRankSchema);
  const { matches, similar } = book.answer(query, {
    limit: limit + 1,
    after,
    only,
  });
  const { items, nextCursor } = toItemsPage(
    matches,
    limit,
    ({ cost, seenAt, id }) => ({ cost, seenAt, id }),
  );
  return {
    items: items.map(({ customer }) => customer),
    similar: similar.map(({ customer }) => customer),
    nextCursor,
  };
}

export function searchRoutes(app: App): void {
  const copies = new BookCopies(app.db);
  tagRoutes(app);

  async function find(
    workshopId: string,
    { q, tag, filter, ...page }: CustomerQuery,
  ): Promise<CustomerResults> {
    if (tag) {
      const items = await listCustomersWithTag(app.db, workshopId, tag);
      return { items, similar: [], nextCursor: null };
    }
    const book = await copies.current(workshopId);
    const only = filter && testOfFilter(filter, app.clock());
    return q ? byMatch(book, q, page, only) : byName(book, page, only);
  }

  app.get(
    '/customers',
    {
      config: { access: 'book' },
      schema: {
        summary: 'Find customers, best match first, or list them by name',
        querystring: customerQuerySchema,
        response: { 200: customerResultsSchema },
      },
    },
    async request => {
      const workshopId = workshopIdOf(request);
      const { items, similar, nextCursor } = await find(
        workshopId,
        request.query,
      );
      const answersOf = async (
        customers: Customer[],
      ): Promise<CustomerAnswer[]> =>
        (await withLongNotes(app.db, customers)).map(customer =>
          answerOf(workshopId, customer),
        );
      return {
        items: await answersOf(items),
        similar: await answersOf(similar),
        nextCursor,
      };
    },
  );

  app.get(
    '/customers/changes',
    {
      config: { access: 'book', heavy: true },
      schema: {
        summary: 'What changed in the book since a revision, removals included',
        querystring: bookChangesQuerySchema,
        response: { 200: z.union([bookChangesSchema, packedChangesSchema]) },
      },
    },
    async request => {
      const { since = null, layout } = request.query;
      const changes = await listBookChanges(
        app.db,
        workshopIdOf(request),
        since,
        CHANGES_PER_ANSWER,
      );
      return layout === 'packed' ? packChanges(changes) : changes;
    },
  );
}
