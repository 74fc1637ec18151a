import { BookCopy, type BookChanges, type Customer } from '@guaya/domain';
import { JsonStore, type StoredItem } from '@storage/JsonStore';
import { z } from 'zod';
import shapes from '../cacheShapes.json';

/** About 100 KB, far from the 2 MB at which a stored value overflows on Android. */
const CUSTOMERS_PER_CHUNK = 200;

const HEADER = {
  key: 'header',
  schema: z.object({
    shape: z.literal(shapes.book),
    revision: z.string().nullable(),
    isWhole: z.boolean(),
    chunkCount: z.int(),
  }),
};

// The header vouches for their shape. Checking thousands again would slow every start.
const chunkSchema = z.custom<Customer[]>(Array.isArray);

interface Chunk extends StoredItem<Customer[]> {
  customers: Map<string, Customer>;
  isSaved: boolean;
}

/** The server's book as the phone keeps it, in chunks, so that a change rewrites only its own. */
export class StoredBook {
  copy = new BookCopy();
  private chunks: Chunk[] = [];
  private isHeaderSaved = false;
  private isClosed = false;

  constructor(private readonly store: JsonStore) {}

  /** As the server gave them, whatever `copy` has been shown since. */
  saved(id: string): Customer | undefined {
    return this.chunks
      .find(({ customers }) => customers.has(id))
      ?.customers.get(id);
  }

  /** If any of it is missing, unreadable or of an older shape, it is dropped and starts over. */
  async load(): Promise<void> {
    if (!(await this.readAll())) {
      this.copy = new BookCopy();
      this.chunks = [];
      await this.store.clear();
    }
  }

  apply(changes: BookChanges): void {
    this.copy.apply(changes);
    this.isHeaderSaved = false;
    for (const chunk of this.chunks) {
      for (const id of changes.startsOver
        ? chunk.customers.keys()
        : changes.removedIds) {
        if (chunk.customers.delete(id)) {
          chunk.isSaved = false;
        }
      }
    }
    for (const customer of changes.customers) {
      const chunk = this.chunkFor(customer.id);
      chunk.customers.set(customer.id, customer);
      chunk.isSaved = false;
    }
  }

  /** The header goes last: after a crash its revision is behind, and the changes come again. */
  async save(): Promise<void> {
    const { revision, isWhole } = this.copy;
    for (const chunk of this.chunks.filter(({ isSaved }) => !isSaved)) {
      await this.write(chunk, [...chunk.customers.values()]);
      chunk.isSaved = true;
    }
    if (!this.isHeaderSaved) {
      await this.write(HEADER, {
        shape: shapes.book,
        revision,
        isWhole,
        chunkCount: this.chunks.length,
      });
      this.isHeaderSaved = true;
    }
  }

  /** Keeps a save under way from refilling storage that is being wiped. */
  close(): void {
    this.isClosed = true;
  }

  private async readAll(): Promise<boolean> {
    const header = await this.store.read(HEADER);
    if (!header) {
      return false;
    }
    while (this.chunks.length < header.chunkCount) {
      const chunk = this.addChunk();
      const customers = await this.store.read(chunk);
      if (!customers) {
        return false;
      }
      for (const customer of customers) {
        this.copy.index.put(customer);
        chunk.customers.set(customer.id, customer);
      }
      chunk.isSaved = true;
    }
    this.copy.revision = header.revision;
    this.copy.isWhole = header.isWhole;
    this.isHeaderSaved = true;
    return true;
  }

  private chunkFor(id: string): Chunk {
    return (
      this.chunks.find(({ customers }) => customers.has(id)) ??
      this.chunks.find(
        ({ customers }) => customers.size < CUSTOMERS_PER_CHUNK,
      ) ??
      this.addChunk()
    );
  }

  private addChunk(): Chunk {
    const chunk: Chunk = {
      key: String(this.chunks.length),
      schema: chunkSchema,
      customers: new Map(),
      isSaved: false,
    };
    this.chunks.push(chunk);
    return chunk;
  }

  private async write<Value>(
    item: StoredItem<Value>,
    value: Value,
  ): Promise<void> {
    if (!this.isClosed) {
      await this.store.write(item, value);
    }
  }
}
