import { BookCopy, type BookChanges, type Customer } from '@guaya/domain';
import type { Shelf } from '../shelf';

/** About 100 KB, far from the 2 MB at which a stored value overflows on Android. */
const CUSTOMERS_PER_CHUNK = 200;
const COVER_KEY = 'book/cover';

interface Cover extends Pick<BookCopy, 'revision' | 'isWhole'> {
  chunkCount: number;
}

interface Chunk {
  key: string;
  ids: Set<string>;
  isSaved: boolean;
}

/** A copy of the book kept on the phone in chunks, so that a change rewrites only its own. */
export class StoredBook {
  readonly copy = new BookCopy();
  private readonly chunks: Chunk[] = [];
  private isCoverSaved = false;
  private isClosed = false;

  constructor(private readonly shelf: Shelf) {}

  /** If any of it is missing or unreadable the copy gets no revision, and so starts over. */
  async load(): Promise<void> {
    const cover = await this.read<Cover>(COVER_KEY);
    if (!cover) {
      return;
    }
    const { index } = this.copy;
    while (this.chunks.length < cover.chunkCount) {
      this.addChunk();
    }
    for (const chunk of this.chunks) {
      const customers = await this.read<Customer[]>(chunk.key);
      if (!customers) {
        return;
      }
      for (const customer of customers) {
        index.put(customer);
        chunk.ids.add(customer.id);
      }
      chunk.isSaved = true;
    }
    this.copy.revision = cover.revision;
    this.copy.isWhole = cover.isWhole;
    this.isCoverSaved = true;
  }

  apply(changes: BookChanges): void {
    this.copy.apply(changes);
    this.isCoverSaved = false;
    for (const chunk of this.chunks) {
      for (const id of changes.startsOver ? chunk.ids : changes.removedIds) {
        if (chunk.ids.delete(id)) {
          chunk.isSaved = false;
        }
      }
    }
    for (const { id } of changes.customers) {
      const chunk = this.chunkFor(id);
      chunk.ids.add(id);
      chunk.isSaved = false;
    }
  }

  /** The cover goes last: after a crash its revision is behind, and the changes come again. */
  async save(): Promise<void> {
    const { index, revision, isWhole } = this.copy;
    for (const chunk of this.chunks.filter(({ isSaved }) => !isSaved)) {
      await this.write(
        chunk.key,
        Array.from(chunk.ids, id => index.get(id)),
      );
      chunk.isSaved = true;
    }
    if (!this.isCoverSaved) {
      const cover: Cover = {
        revision,
        isWhole,
        chunkCount: this.chunks.length,
      };
      await this.write(COVER_KEY, cover);
      this.isCoverSaved = true;
    }
  }

  /** Keeps a save under way from refilling a shelf that is being wiped. */
  close(): void {
    this.isClosed = true;
  }

  private chunkFor(id: string): Chunk {
    return (
      this.chunks.find(({ ids }) => ids.has(id)) ??
      this.chunks.find(({ ids }) => ids.size < CUSTOMERS_PER_CHUNK) ??
      this.addChunk()
    );
  }

  private addChunk(): Chunk {
    const key = `book/${this.chunks.length}`;
    const chunk: Chunk = { key, ids: new Set(), isSaved: false };
    this.chunks.push(chunk);
    return chunk;
  }

  private read<Value>(key: string): Promise<Value | undefined> {
    return this.shelf.read<Value>(key).catch(() => undefined);
  }

  private async write(key: string, value: unknown): Promise<void> {
    if (!this.isClosed) {
      await this.shelf.write(key, value);
    }
  }
}
