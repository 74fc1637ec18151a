import {
  BookCopy,
  coalesced,
  type BookChanges,
  type CustomerIndex,
} from '@guaya/domain';
import { LRUCache } from 'lru-cache';
import type { Db } from '../database/db';
import { listBookChanges } from './queries';

/** About 1 KB each. */
const MAX_CUSTOMERS_HELD = 100_000;
const CHANGES_PER_QUERY = 2_000;

interface HeldBook {
  copy: BookCopy;
  catchUp(): Promise<void>;
}

/** This process's copies of the books searched last. */
export class BookCopies {
  private readonly held: LRUCache<string, HeldBook>;

  constructor(
    private readonly db: Db,
    maxCustomers: number = MAX_CUSTOMERS_HELD,
  ) {
    this.held = new LRUCache({
      maxSize: maxCustomers,
      // A book over the limit is held alone, rather than read for every search.
      sizeCalculation: ({ copy }) =>
        Math.min(copy.index.size + 1, maxCustomers),
    });
  }

  /** A workshop's book, with every change committed before this call. */
  async current(workshopId: string): Promise<CustomerIndex> {
    const book = this.held.get(workshopId) ?? this.hold(workshopId);
    await book.catchUp();
    // The cache measures a value again only when it is a new object.
    this.held.set(workshopId, { ...book });
    return book.copy.index;
  }

  private hold(workshopId: string): HeldBook {
    const copy = new BookCopy();
    const catchUp = coalesced(async () => {
      let changes: BookChanges;
      do {
        changes = await listBookChanges(
          this.db,
          workshopId,
          copy.revision,
          CHANGES_PER_QUERY,
        );
        copy.apply(changes);
      } while (changes.hasMore);
    });
    const book = { copy, catchUp };
    this.held.set(workshopId, book);
    return book;
  }
}
