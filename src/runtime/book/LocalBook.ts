import type { Unsubscribe } from '@device/types';
import {
  coalesced,
  CustomerIndex,
  isAdmitted,
  unpackChanges,
} from '@guaya/domain';
import { idsOf, isPending, staleAfter, type Change } from '@outbox/change';
import { withChanges } from '@outbox/pending';
import { changeSchema } from '@outbox/storage/entry';
import { ServerClient } from '@services/client';
import { searchCalls } from '@services/search.service';
import { JsonStore } from '@storage/JsonStore';
import type { AppStore } from '@store/index';
import { z } from 'zod';
import { customerBookOver, type CustomerBook } from './customerBook';
import { StoredBook } from './StoredBook';

const APPLIED = { key: 'appliedToBook', schema: z.array(changeSchema) };

interface LocalBookParts {
  client: ServerClient;
  store: AppStore;
  userData: JsonStore;
  onCustomersRemoved(): void;
}

/** The phone's one source of customers: the server's book, with the unsent changes over it. */
export class LocalBook {
  /** As much as the phone has so far. */
  known: CustomerBook = customerBookOver(new CustomerIndex());
  /** The same, but null until the phone has all of it. */
  current: CustomerBook | null = null;
  /** Resolves once the opened copy has every change made before the call. */
  readonly catchUp = coalesced(() => this.pull());

  private stored: StoredBook | null = null;
  private loading = Promise.resolve();
  /** Accepted by the server, and shown over the copy until it has caught up with them. */
  private applied: Change[] = [];
  /** Those whom the index holds otherwise than the server gave them. */
  private overlaidIds: string[] = [];
  private readonly listeners = new Set<() => void>();

  constructor(private readonly parts: LocalBookParts) {}

  readonly subscribe = (listener: () => void): Unsubscribe => {
    this.listeners.add(listener);
    return () => this.listeners.delete(listener);
  };

  /** Reads what the phone has stored, once. Needs no network. */
  open(): Promise<void> {
    if (!this.stored) {
      this.stored = new StoredBook(this.parts.userData.under('book/'));
      this.loading = this.load(this.stored);
    }
    return this.loading;
  }

  /** Drops the copy, from memory and from storage. */
  async forget(): Promise<void> {
    this.stored?.close();
    this.stored = null;
    this.showPending();
    await this.storeApplied([]);
    await this.parts.userData.under('book/').clear();
  }

  async keepApplied(change: Change): Promise<void> {
    const { user } = this.parts.store.getState().account;
    if (
      user &&
      isAdmitted(user, 'book') &&
      staleAfter(change).includes('customers')
    ) {
      await this.open();
      await this.storeApplied([...this.applied, change]);
      this.showPending();
    }
  }

  /** Puts the changed customers into the index itself, so that every search and scan sees them. */
  showPending(): void {
    const { stored } = this;
    const index = stored?.copy.index ?? new CustomerIndex();
    const {
      account: { user },
      outbox,
    } = this.parts.store.getState();

    if (stored && user) {
      const changes = [...this.applied, ...outbox.filter(isPending)];
      const named = changes.flatMap(change =>
        idsOf(change, 'creates', 'changes', 'needs'),
      );
      const ids = [...new Set([...this.overlaidIds, ...named])];
      const saved = ids.flatMap(id => stored.saved(id) ?? []);
      const shown = withChanges({ kind: 'customers' }, saved, changes, {
        user,
        customerById: this.known.byId,
      });
      ids.forEach(id => index.remove(id));
      shown.forEach(customer => index.put(customer));
      this.overlaidIds = named;
    }
    this.known = customerBookOver(index);
    this.current = stored?.copy.isWhole ? this.known : null;
    this.listeners.forEach(listener => listener());
  }

  private async load(stored: StoredBook): Promise<void> {
    this.applied = (await this.parts.userData.read(APPLIED)) ?? [];
    await stored.load();
    this.showPending();
  }

  private async pull(): Promise<void> {
    const { stored } = this;
    await this.loading;
    const arriving = this.applied;
    let hasMore = true;
    while (hasMore && stored && stored === this.stored) {
      hasMore = await this.pullPage(stored);
    }
    if (arriving.length > 0) {
      await this.storeApplied(
        this.applied.filter(change => !arriving.includes(change)),
      );
      this.showPending();
    }
  }

  /** Answers whether more follow. */
  private async pullPage(stored: StoredBook): Promise<boolean> {
    const { revision, isWhole } = stored.copy;
    const changes = unpackChanges(
      await this.parts.client.send(searchCalls.changesSince(revision)),
    );
    if (changes.revision !== revision || !isWhole) {
      const hasRemovals = changes.removedIds.some(id => stored.saved(id));
      stored.apply(changes);
      this.showPending();
      if (hasRemovals) {
        this.parts.onCustomersRemoved();
      }
    }
    // A full phone still searches from memory, and saves when it has room.
    await stored.save().catch(() => {});
    return changes.hasMore;
  }

  private async storeApplied(applied: Change[]): Promise<void> {
    const { userData } = this.parts;
    this.applied = applied;
    const storing =
      applied.length > 0
        ? userData.write(APPLIED, applied)
        : userData.remove(APPLIED.key);
    await storing.catch(() => {});
  }
}
