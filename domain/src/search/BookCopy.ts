import { CustomerIndex } from './CustomerIndex';
import type { BookChanges } from './schemas';

/** A workshop's book as of some revision, kept current by the changes since. */
export class BookCopy {
  index = new CustomerIndex();
  revision: string | null = null;
  /** False until the last page of the first reading has arrived. */
  isWhole = false;

  apply(changes: BookChanges): void {
    if (changes.startsOver) {
      this.index = new CustomerIndex();
      this.isWhole = false;
    }
    changes.removedIds.forEach(id => this.index.remove(id));
    changes.customers.forEach(customer => this.index.put(customer));
    this.revision = changes.revision;
    this.isWhole ||= !changes.hasMore;
  }
}
