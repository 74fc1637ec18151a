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
  Math.round(getHeapStatistics().heap_size_limit / 3),
);
const CHANGES_PER_QUERY = 500;

/** Measured on the heap, and rounded up. A character is one of a customer's JSON. */
const BYTES_OF = { emptyBook: 2_000, character: 2.5, distinctWord: 250 };

interface HeldBook {
  workshopId: string;
  copy: BookCopy;
  characters: number;
  catchUp(): Promise<void>;
}

function charactersIn(customers: (Customer | undefined)[]): number {
  return customers.reduce(
    (sum, customer) => sum + (customer ? JSON.stringify(customer).length : 0),
    0,
  );
}

function bytesOf({ characters, copy }: HeldBook): number {
  return Math.ceil(
    BYTES_OF.emptyBook +
      characters * BYTES_OF.character +
      copy.index.wordCount * BYTES_OF.distinctWord,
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
      sizeCalculation: bytesOf,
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
      characters: 0,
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
    const kept = changes.startsOver
      ? 0
      : book.characters - charactersIn(replaced);
    book.characters = kept + charactersIn(customers);
    copy.apply({ ...changes, customers });
    this.measureAgain(book);
    return changes.hasMore;
  }

  private measureAgain(book: HeldBook): void {
    // The cache measures a value only as it is added.
    this.held.delete(book.workshopId);
    if (bytesOf(book) > this.maxBytes) {
      this.tooLarge.set(book.workshopId, true);
      throw new HttpError(503, 'unavailable');
    }
    this.held.set(book.workshopId, book);
  }
}
