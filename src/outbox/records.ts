import type {
  AgendaEntry,
  AppointmentDetail,
  AppointmentState,
  Conversation,
  Customer,
  Inquiry,
  InventoryItem,
  Motorcycle,
  Order,
  SavedReply,
  ServiceRecord,
  Supplier,
  User,
  Workshop,
} from '@guaya/domain';

/** The kinds of record that a command can change. */
export interface Records {
  /** Lists and the agenda hold only some of the detail. */
  appointments: AppointmentState &
    Partial<AppointmentDetail & AgendaEntry> & { id: string };
  customers: Customer;
  /** A list holds them without their messages. */
  inquiries: Inquiry & Partial<Conversation>;
  items: InventoryItem;
  motorcycles: Motorcycle;
  orders: Order;
  savedReplies: SavedReply;
  serviceRecords: ServiceRecord;
  suppliers: Supplier;
  users: User;
  workshops: Workshop;
}
export type RecordKind = keyof Records;

/**
 * What a command does to each kind. Doing it twice must equal doing it once,
 * because after a lost answer the server's data holds it already.
 */
export type Effects = {
  [Kind in RecordKind]?: (records: Records[Kind][]) => Records[Kind][];
};

type Effect<Item> = (records: Item[]) => Item[];

export function adding<Item extends { id: string }>(
  record: Item,
): Effect<Item> {
  return records =>
    records.some(({ id }) => id === record.id) ? records : [record, ...records];
}

export function updating<Item extends { id: string }>(
  id: string | null,
  update: (record: Item) => NoInfer<Item>,
): Effect<Item> {
  return records =>
    records.map(record => (record.id === id ? update(record) : record));
}

export function removing<Item extends { id: string }>(
  id: string,
): Effect<Item> {
  return records => records.filter(record => record.id !== id);
}
