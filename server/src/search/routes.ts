import {
  bookChangesQuerySchema,
  bookChangesSchema,
  customerAnswerSchema,
  customerQuerySchema,
  itemsPageOf,
  nameCursorSchema,
  searchRankSchema,
  type Customer,
  type CustomerIndex,
  type CustomerQuery,
  type ItemsPage,
  type PageQuery,
} from '@guaya/domain';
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
): ItemsPage<Customer> {
  const customers = book.alphabetical(
    limit + 1,
    readCursor(cursor, nameCursorSchema),
  );
  return toItemsPage(customers, limit, ({ name, id }) => ({ name, id }));
}

function byMatch(
  book: CustomerIndex,
  query: string,
  { limit, cursor }: PageQuery,
): ItemsPage<Customer> {
  const { items, nextCursor } = toItemsPage(
    book.search(query, limit + 1, readCursor(cursor, searchRankSchema)),
    limit,
    ({ cost, seenAt, id }) => ({ cost, seenAt, id }),
  );
  return { items: items.map(({ customer }) => customer), nextCursor };
}

export function searchRoutes(app: App): void {
  const copies = new BookCopies(app.db);
  tagRoutes(app);

  async function find(
    workshopId: string,
    { q, tag, ...page }: CustomerQuery,
  ): Promise<ItemsPage<Customer>> {
    if (tag) {
      const items = await listCustomersWithTag(app.db, workshopId, tag);
      return { items, nextCursor: null };
    }
    const book = await copies.current(workshopId);
    const found = q ? byMatch(book, q, page) : byName(book, page);
    return { ...found, items: await withLongNotes(app.db, found.items) };
  }

  app.get(
    '/customers',
    {
      config: { access: 'book' },
      schema: {
        summary: 'Find customers, best match first, or list them by name',
        querystring: customerQuerySchema,
        response: { 200: itemsPageOf(customerAnswerSchema) },
      },
    },
    async request => {
      const workshopId = workshopIdOf(request);
      const { items, nextCursor } = await find(workshopId, request.query);
      return {
        items: items.map(customer => answerOf(workshopId, customer)),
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
        response: { 200: bookChangesSchema },
      },
    },
    request =>
      listBookChanges(
        app.db,
        workshopIdOf(request),
        request.query.since ?? null,
        CHANGES_PER_ANSWER,
      ),
  );
}
