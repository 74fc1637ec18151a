import {
  foldText,
  isOpenStatus,
  newestFirst,
  orderMatches,
} from '@guaya/domain';
import type { Change } from './change';
import { definitionOf } from './commands';
import type { PendingContext } from './defineCommand';
import type { RecordKind, Records } from './records';

export type Viewpoint = Omit<PendingContext, 'savedAt'>;

export interface ListFilter {
  q?: string;
  low?: boolean;
  status?: string;
  /** The customer or the motorcycle whose orders or history are listed. */
  parentId?: string;
}

/** What a read shows: one record, or a list. It is plain data, and is stored with the answer. */
export interface RecordView<
  Kind extends RecordKind = RecordKind,
> extends ListFilter {
  kind: Kind;
  id?: string;
}

interface ListRules<Item> {
  includes?(record: Item, filter: ListFilter): boolean;
  /** Without it, what is new comes first. */
  compare?(one: Item, other: Item): number;
}

function hasEveryWord(text: string, query: string = ''): boolean {
  return foldText(query)
    .split(/\s+/)
    .every(word => foldText(text).includes(word));
}

function byName(one: { name: string }, other: { name: string }): number {
  return foldText(one.name) < foldText(other.name) ? -1 : 1;
}

/** Where a record that a change made or altered belongs in a list that the server filtered. */
const LIST_RULES: { [Kind in RecordKind]?: ListRules<Records[Kind]> } = {
  inquiries: {
    includes: (inquiry, { status = inquiry.status }) =>
      inquiry.status === status,
  },
  items: {
    includes: (item, { q, low }) =>
      (item.low || !low) && hasEveryWord(`${item.name} ${item.sku ?? ''}`, q),
    compare: byName,
  },
  motorcycles: { compare: (one, other) => (one.plate < other.plate ? -1 : 1) },
  orders: {
    includes: (
      order,
      { status = order.status, parentId = order.customerId, q },
    ) =>
      [order.customerId, order.motorcycleId].includes(parentId) &&
      (!q || orderMatches(order, q)) &&
      (status === 'open'
        ? isOpenStatus(order.status)
        : order.status === status),
  },
  serviceRecords: {
    includes: (record, { parentId }) => record.motorcycleId === parentId,
    compare: newestFirst,
  },
  suppliers: {
    includes: ({ name }, { q }) => hasEveryWord(name, q),
    compare: byName,
  },
};

/** Those of the records that the server would list under this view. */
export function listedUnder<Kind extends RecordKind>(
  view: RecordView<Kind>,
  records: Records[Kind][],
): Records[Kind][] {
  const { includes, compare }: ListRules<Records[Kind]> =
    LIST_RULES[view.kind] ?? {};
  const listed = records.filter(record => includes?.(record, view) ?? true);
  return compare ? listed.sort(compare) : listed;
}

/** The server's records with the changes applied over them. The same array if none applies. */
export function withChanges<Kind extends RecordKind>(
  view: RecordView<Kind>,
  saved: Records[Kind][],
  changes: Change[],
  viewpoint: Viewpoint,
): Records[Kind][] {
  const shown = changes.reduce((records, change) => {
    const effects = definitionOf(change).pending(change.payload, {
      ...viewpoint,
      savedAt: change.savedAt,
    });
    return effects[view.kind]?.(records) ?? records;
  }, saved);

  const untouched = new Set(saved);
  if (
    shown.length === saved.length &&
    shown.every(record => untouched.has(record))
  ) {
    return saved;
  }
  const { includes, compare }: ListRules<Records[Kind]> =
    LIST_RULES[view.kind] ?? {};
  const listed = shown.filter(
    record => untouched.has(record) || (includes?.(record, view) ?? true),
  );
  return compare ? listed.sort(compare) : listed;
}
