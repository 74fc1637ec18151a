import type { Customer } from '@guaya/domain';
import type { Db } from '../database/db';

const MAX_HELD_LENGTH = 200;
/** No real note can be this, since PostgreSQL cannot store it. */
const LEFT_IN_DATABASE = '\0';

/** Notes are not searched, and long ones would outweigh the rest of a book. */
export function withoutLongNotes(customer: Customer): Customer {
  return customer.notes && customer.notes.length > MAX_HELD_LENGTH
    ? { ...customer, notes: LEFT_IN_DATABASE }
    : customer;
}

/** Makes customers from a copy whole again. Most need no query. */
export async function withLongNotes(
  db: Db,
  customers: Customer[],
): Promise<Customer[]> {
  const ids = customers
    .filter(({ notes }) => notes === LEFT_IN_DATABASE)
    .map(({ id }) => id);
  if (ids.length === 0) {
    return customers;
  }
  const rows = await db.all<Pick<Customer, 'id' | 'notes'>>(
    'SELECT id, notes FROM customers WHERE id = ANY($1)',
    [ids],
  );
  return customers.map(customer => ({
    ...customer,
    ...rows.find(({ id }) => id === customer.id),
  }));
}
