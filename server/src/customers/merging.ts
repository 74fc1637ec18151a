import {
  MAX_CUSTOMER_NOTES,
  mergedCustomer,
  type CustomerMerge,
} from '@guaya/domain';
import { HttpError } from '../http/HttpError';
import { checkVersion } from '../http/writes';
import { getCustomer, type WorkshopContext } from './context';
import { blankCustomers } from './erasure';
import { checkFleetSize } from './motorcycleQueries';
import { updateCustomer } from './queries';

const TABLES_THAT_FOLLOW = ['customer_motorcycles', 'orders', 'appointments'];

/** Moves everything of the duplicate to the kept customer, and removes it. */
export async function mergeCustomers(
  context: WorkshopContext,
  keptId: string,
  merge: CustomerMerge,
): Promise<void> {
  const { db, workshopId } = context;
  const kept = await getCustomer(context, keptId);
  const duplicate = await getCustomer(context, merge.duplicateId);
  if (kept.id === duplicate.id) {
    throw new HttpError(422, 'mergeWithItself');
  }
  checkVersion(kept, merge.version);
  checkVersion(duplicate, merge.duplicateVersion);
  const merged = mergedCustomer(kept, duplicate);
  if (merged.notes && merged.notes.length > MAX_CUSTOMER_NOTES) {
    throw new HttpError(422, 'mergedNotesTooLong', {
      details: { limit: MAX_CUSTOMER_NOTES },
    });
  }

  for (const table of TABLES_THAT_FOLLOW) {
    await db.run(
      `UPDATE ${table} SET customer_id = $3 WHERE workshop_id = $1 AND customer_id = $2`,
      [workshopId, duplicate.id, kept.id],
    );
  }
  await checkFleetSize(db, kept.id);

  // The duplicate goes first, since the kept record may take its document.
  await blankCustomers(db, workshopId, [duplicate.id]);
  await db.run(
    'UPDATE customers SET merged_into = $2 WHERE id = $1 OR merged_into = $1',
    [duplicate.id, kept.id],
  );
  await updateCustomer(db, workshopId, kept.id, merged);
  await db.run(
    'UPDATE customers SET last_visit_at = $3 WHERE workshop_id = $1 AND id = $2',
    [workshopId, kept.id, merged.lastVisitAt],
  );
}
