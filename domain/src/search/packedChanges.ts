import { z } from 'zod';
import {
  customerMotorcycleSchema,
  customerSchema,
  type Customer,
  type CustomerMotorcycle,
} from '../customers';
import { bookChangesSchema, type BookChanges } from './schemas';

const ID_DIGITS = 32;

/** Records laid out by field. Like values compress better side by side. */
const tableSchema = z.object({
  /** Each id's 32 digits, run together. Being random, ids are half of the weight. */
  ids: z.string(),
  columns: z.record(z.string(), z.array(z.unknown())),
});
type Table = z.output<typeof tableSchema>;

export const packedChangesSchema = bookChangesSchema.extend({
  /** Its `motorcycles` column says how many each has. */
  customers: tableSchema,
  /** In the order of their customers. */
  motorcycles: tableSchema,
});
export type PackedChanges = z.output<typeof packedChangesSchema>;

type CountedCustomer = Omit<Customer, 'motorcycles'> & { motorcycles: number };

function toTable<Item extends { id: string }>(
  records: Item[],
  schema: z.ZodObject,
): Table {
  const fields = Object.keys(schema.shape).filter(field => field !== 'id');
  return {
    ids: records.map(({ id }) => id.replace(/-/g, '')).join(''),
    columns: Object.fromEntries(
      fields.map(field => [
        field,
        records.map(record => record[field as keyof Item]),
      ]),
    ),
  };
}

function fromTable<Item>({ ids, columns }: Table): Item[] {
  const fields = Object.entries(columns);
  return Array.from({ length: ids.length / ID_DIGITS }, (_, row) => {
    const digits = ids.slice(row * ID_DIGITS, (row + 1) * ID_DIGITS);
    const record: Record<string, unknown> = {
      id: digits.replace(/(.{8})(.{4})(.{4})(.{4})/, '$1-$2-$3-$4-'),
    };
    fields.forEach(([field, values]) => (record[field] = values[row]));
    return record as Item;
  });
}

/** The same changes, in about two thirds of the bytes once compressed. */
export function packChanges(changes: BookChanges): PackedChanges {
  const counted = changes.customers.map(customer => ({
    ...customer,
    motorcycles: customer.motorcycles.length,
  }));
  const motorcycles = changes.customers.flatMap(
    customer => customer.motorcycles,
  );
  return {
    ...changes,
    customers: toTable(counted, customerSchema),
    motorcycles: toTable(motorcycles, customerMotorcycleSchema),
  };
}

export function unpackChanges({
  customers,
  motorcycles,
  ...changes
}: PackedChanges): BookChanges {
  const unclaimed = fromTable<CustomerMotorcycle>(motorcycles);
  return {
    ...changes,
    customers: fromTable<CountedCustomer>(customers).map(customer => ({
      ...customer,
      motorcycles: unclaimed.splice(0, customer.motorcycles),
    })),
  };
}
