import { idsOf, isPending, type Change } from '@outbox/change';
import type { CommandType, PayloadOf } from '@outbox/commands';
import { withChanges, type RecordView } from '@outbox/pending';
import type { RecordKind, Records } from '@outbox/records';
import { useRoute } from '@react-navigation/native';
import { useMemo, useState, useSyncExternalStore } from 'react';
import { useRuntime, useStoreState } from './runtime';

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

/** The refused change that the tray opened this screen to correct, by adding its `changeId` to the params. */
export function useRefusedChange(): Change | undefined {
  const { changeId } = (useRoute().params ?? {}) as { changeId?: string };
  return useStoreState(state =>
    state.outbox.find(({ id, error }) => id === changeId && error),
  );
}

/** What was typed for that change, as it was when the screen opened. */
export function useRefusedPayload<Type extends CommandType>(
  type: Type,
): PayloadOf<Type> | undefined {
  const [change] = useState(useRefusedChange());
  return change?.type === type
    ? (change.payload as PayloadOf<Type>)
    : undefined;
}
