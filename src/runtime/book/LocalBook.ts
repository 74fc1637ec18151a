import type { Unsubscribe } from '@device/types';
import { inTurns, type BookChanges } from '@guaya/domain';
import { searchCalls } from '@services/search.service';
import type { Runtime } from '../Runtime';
import { forgetReadsHolding, updateCachedProfiles } from './cachedReads';
import { customerBookOver, type CustomerBook } from './customerBook';
import { StoredBook } from './StoredBook';

/** The phone's copy of the workshop's book, kept in step with the server's. */
export class LocalBook {
  /** Null until the phone has all of it. */
  current: CustomerBook | null = null;
  /** Resolves once the opened copy has every change made before the call. */
  readonly catchUp = inTurns(() => this.pull());

  private stored: StoredBook | null = null;
  private loading = Promise.resolve();
  private readonly listeners = new Set<() => void>();

  constructor(private readonly runtime: Runtime) {}

  readonly subscribe = (listener: () => void): Unsubscribe => {
    this.listeners.add(listener);
    return () => this.listeners.delete(listener);
  };

  /** Reads what the phone has stored, once. Needs no network. */
  open(): Promise<void> {
    if (!this.stored) {
      const stored = new StoredBook(this.runtime.userData);
      this.stored = stored;
      this.loading = stored.load().then(() => this.publish());
    }
    return this.loading;
  }

  /** Drops the copy from memory, and stops storing it. */
  forget(): void {
    this.stored?.close();
    this.stored = null;
    this.publish();
  }

  private async pull(): Promise<void> {
    const { stored } = this;
    await this.loading;
    let hasMore = true;
    while (hasMore && stored && stored === this.stored) {
      const { revision, isWhole } = stored.copy;
      const changes = await this.runtime.client.send(
        searchCalls.changesSince(revision),
      );
      if (changes.revision !== revision || !isWhole) {
        this.passOn(changes);
        stored.apply(changes);
        this.publish();
      }
      // A full phone still searches from memory, and saves when it has room.
      await stored.save().catch(() => {});
      hasMore = changes.hasMore;
    }
  }

  /** Profiles, orders, the agenda and shared files all repeat a customer's details. */
  private passOn({ customers, removedIds }: BookChanges): void {
    const { queryClient, device } = this.runtime;
    updateCachedProfiles(queryClient, customers);
    if (removedIds.length > 0) {
      const names = removedIds.flatMap(
        id => this.current?.byId(id)?.name ?? [],
      );
      forgetReadsHolding(queryClient, [
        ...removedIds,
        // In its quotes, so that "Ana" is not found in "Ana María".
        ...names.map(name => JSON.stringify(name)),
      ]);
      device.files.clearCache().catch(() => {});
    }
  }

  private publish(): void {
    const copy = this.stored?.copy;
    this.current = copy?.isWhole ? customerBookOver(copy.index) : null;
    this.listeners.forEach(listener => listener());
  }
}
