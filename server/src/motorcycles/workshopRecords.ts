import type { Day, RecordType } from '@guaya/domain';
import type { Db } from '../database/db';
import { raiseMileageIfHigher } from './queries';

interface DeliveredWork {
  /** The owner's motorcycle, not the workshop's record of it. */
  motorcycleId: string;
  workshopId: string;
  orderId: string;
  date: Day;
  km: number;
  notes: string;
  cost: number;
  /** Resets the oil reminder. */
  isOilChange: boolean;
}

/** Puts a delivered order in the owner's history, where it is read-only. */
export async function addWorkshopRecord(
  db: Db,
  work: DeliveredWork,
): Promise<void> {
  const { motorcycleId, workshopId, orderId, date, km, notes, cost } = work;
  const type: RecordType = work.isOilChange ? 'oil' : 'service';
  await db.run(
    `INSERT INTO service_records
       (motorcycle_id, workshop_id, order_id, date, km, type, notes, cost, source)
     VALUES ($1, $2, $3, $4, $5, $6, $7, $8, 'workshop')`,
    [motorcycleId, workshopId, orderId, date, km, type, notes, cost],
  );
  await raiseMileageIfHigher(db, motorcycleId, km);
}
