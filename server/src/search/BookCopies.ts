import {
  BookCopy,
  coalesced,
  type Customer,
  type CustomerIndex,
} from '@guaya/domain';
import { LRUCache } from 'lru-cache';
import { getHeapStatistics } from 'node:v8';
import pLimit from 'p-limit';
import { MINUTE } from '../clock';
import type { Db } from '../database/db';
import { HttpError } from '../http/HttpError';
import { paced } from '../paced';
import { withoutLongNotes } from './longNotes';
import { listBookChanges } from './queries';

const MAX_BYTES_HELD = Math.min(
  400 * 1024 * 1024,
  Math.round(getHeapStatistics().heap_size_limit * 0.4),
);
const CHANGES_PER_QUERY = 500;
const EMPTY_BOOK_BYTES = 2_000;

interface HeldBook {
  workshopId: string;
  copy: BookCopy;
  bytes: number;
  catchUp(): Promise<void>;
}

/** An estimate that errs high: two bytes a character cover the record and its share of the index. */
function bytesOf(customers: (Customer | undefined)[]): number {
  return customers.reduce(
    (sum, customer) =>
      sum + (customer ? 2 * JSON.stringify(customer).length : 0),
    0,
  );
}

/** This process's copies of the books searched last, within a share of its heap. */
export class BookCopies {
  private readonly held: LRUCache<string, HeldBook>;
  /** Remembered for a while, because reading one again would push out every other. */
  private readonly tooLarge = new LRUCache<string, true>({
    max: 1_000,
    ttl: 10 * MINUTE,
  });
  /** A book that is being read cannot be dropped, so large ones are read one at a time. */
  private readonly inTurn = pLimit(1);

  constructor(
    private readonly db: Db,
    private readonly maxBytes: number = MAX_BYTES_HELD,
  ) {
    this.held = new LRUCache({
      maxSize: maxBytes,
      sizeCalculation: book => book.bytes,
    });
  }

  /**
   * A workshop's book, with every change committed before this call. Pass the
   * customers that it gives through `withLongNotes`.
   */
  async current(workshopId: string): Promise<CustomerIndex> {
    if (this.tooLarge.has(workshopId)) {
      throw new HttpError(503, 'unavailable');
    }
    const book = this.held.get(workshopId) ?? this.open(workshopId);
    await book.catchUp();
    return book.copy.index;
  }

  private open(workshopId: string): HeldBook {
    const book: HeldBook = {
      workshopId,
      copy: new BookCopy(),
      bytes: EMPTY_BOOK_BYTES,
      catchUp: coalesced(() => this.readChanges(book)),
    };
    this.held.set(workshopId, book);
    return book;
  }

  private async readChanges(book: HeldBook): Promise<void> {
    let hasMore = await this.readPage(book);
    if (hasMore) {
      await this.inTurn(async () => {
        while (hasMore) {
          hasMore = await paced(() => this.readPage(book));
        }
      });
    }
  }

  /** Answers whether more changes follow. */
  private async readPage(book: HeldBook): Promise<boolean> {
    const { workshopId, copy } = book;
    const changes = await listBookChanges(
      this.db,
      workshopId,
      copy.revision,
      CHANGES_PER_QUERY,
    );
    const customers = changes.customers.map(withoutLongNotes);
    const replaced = [
      ...changes.removedIds,
      ...customers.map(({ id }) => id),
    ].map(id => copy.index.get(id));
    const bytesKept = changes.startsOver
      ? EMPTY_BOOK_BYTES
      : book.bytes - bytesOf(replaced);
    copy.apply({ ...changes, customers });
    this.resize(book, bytesKept + bytesOf(customers));
    return changes.hasMore;
  }

  private resize(book: HeldBook, bytes: number): void {
    book.bytes = bytes;
    // The cache measures a value only as it is added.
    this.held.delete(book.workshopId);
    if (bytes > this.maxBytes) {
      this.tooLarge.set(book.workshopId, true);
      throw new HttpError(503, 'unavailable');
    }
    this.held.set(book.workshopId, book);
  }
}
