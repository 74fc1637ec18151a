import { useRuntime, useStoreState } from '@hooks/common/useRuntime';
import { idsOf, isPending, type Change } from '@outbox/change';
import { withChanges, type RecordView } from '@outbox/pending';
import type { RecordKind, Records } from '@outbox/records';
import { useMemo, useSyncExternalStore } from 'react';

/** The changes that screens show over the server's data. */
export function usePendingChanges(): Change[] {
  const changes = useStoreState(state => state.outbox);
  return useMemo(() => changes.filter(isPending), [changes]);
}

/** Whether a waiting change creates or changes this record. */
export function useIsUnsent(id: string): boolean {
  return usePendingChanges().some(change =>
    idsOf(change, 'creates', 'changes').includes(id),
  );
}

/** Whether the server has yet to hear of this record. */
export function useIsOnlyOnPhone(id: string = ''): boolean {
  return usePendingChanges().some(change =>
    idsOf(change, 'creates').includes(id),
  );
}

/** Undefined while there is neither an answer nor anything unsent to show. */
export function useWithPending<Item>(
  view: RecordView | undefined,
  saved: Item[] | undefined,
): Item[] | undefined {
  const changes = usePendingChanges();
  const user = useStoreState(state => state.account.user);
  const { book } = useRuntime();
  // Only an order that waits is drawn from the book.
  const customers = useSyncExternalStore(book.subscribe, () =>
    changes.length > 0 ? book.known : null,
  );
  if (!view || !user || !customers) {
    return saved;
  }
  const records = (saved ?? []) as Records[RecordKind][];
  const shown = withChanges(view, records, changes, {
    user,
    customerById: customers.byId,
  });
  return saved || shown.length > 0 ? (shown as Item[]) : undefined;
}
