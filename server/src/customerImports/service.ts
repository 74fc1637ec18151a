import {
  bogotaDay,
  planCustomerImport,
  type CustomerRow,
  type Day,
  type UndoneImport,
} from '@guaya/domain';
import { randomUUID } from 'node:crypto';
import type { WorkshopContext } from '../customers/context';
import { eraseCustomers } from '../customers/erasure';
import {
  analyzeIfGrown,
  completeCustomers,
  completeMotorcycles,
  insertCustomers,
  insertMotorcycles,
  listCustomersNamedIn,
  type CustomerToSave,
  type MotorcycleToSave,
} from './bookQueries';
import { listUse, markUndone, recordImport } from './queries';

/** A day ahead would keep a customer first among the recent ones until it came. */
function withoutFutureDays(row: CustomerRow, today: Day): CustomerRow {
  const past = (day: Day | null): Day | null =>
    day && day > today ? today : day;
  return { ...row, lastVisit: past(row.lastVisit), since: past(row.since) };
}

/** Takes the same few statements however many rows there are. */
export async function importCustomers(
  context: WorkshopContext,
  {
    id,
    recordedBy,
    rows,
  }: { id: string; recordedBy: string; rows: CustomerRow[] },
): Promise<void> {
  const { db, workshopId, now } = context;
  const today = bogotaDay(now);
  const known = await listCustomersNamedIn(db, workshopId, rows);
  const plan = planCustomerImport(
    rows.map(row => withoutFutureDays(row, today)),
    known,
  );

  const customers: Record<'created' | 'updated', CustomerToSave[]> = {
    created: [],
    updated: [],
  };
  const fleet: MotorcycleToSave[] = [];
  for (const { outcome, before, after } of plan) {
    if (outcome === 'created' || outcome === 'updated') {
      const { motorcycles, ...person } = after;
      const customerId = before?.id ?? randomUUID();
      customers[outcome].push({ id: customerId, ...person });
      fleet.push(
        ...motorcycles.map(motorcycle => ({ customerId, ...motorcycle })),
      );
    }
  }

  const { created, updated } = customers;
  await completeCustomers(db, workshopId, updated);
  await completeMotorcycles(
    db,
    workshopId,
    fleet.filter(motorcycle => motorcycle.id),
  );
  await insertCustomers(db, workshopId, recordedBy, created);
  await insertMotorcycles(
    db,
    workshopId,
    fleet.filter(motorcycle => !motorcycle.id),
  );
  await analyzeIfGrown(db, created.length);
  await recordImport(
    context,
    id,
    created.map(customer => customer.id),
    updated.length,
  );
}

/** Undoing it again changes nothing, and gives the same answer. */
export async function undoImport(
  context: WorkshopContext,
  id: string,
): Promise<UndoneImport> {
  const { db, workshopId } = context;
  const { createdIds, revision } = await markUndone(context, id);
  const remaining = await listUse(db, createdIds, revision);
  const unused = remaining.filter(customer => !customer.isUsed);
  await eraseCustomers(
    db,
    workshopId,
    unused.map(customer => customer.id),
  );
  const kept = remaining.length - unused.length;
  return { removed: createdIds.length - kept, kept };
}
