import {
  appointmentActionError,
  bogotaDay,
  bogotaInstant,
  plusDays,
  type NewOrder,
} from '@guaya/domain';
import type { WorkshopContext } from '../customers/context';
import {
  asViewer,
  getRow,
  ROW_COLUMNS,
  setArrived,
  type AppointmentRow,
} from './queries';
import { ofMotorcycle } from './sqlFragments';

/** Today's appointment for that plate, or for that customer with no motorcycle named. */
function findExpectedToday(
  { db, workshopId, now }: WorkshopContext,
  { customerId, motorcycleId }: NewOrder,
): Promise<AppointmentRow | undefined> {
  const today = bogotaDay(now);
  return db.first(
    `SELECT ${ROW_COLUMNS} FROM appointments a
     WHERE workshop_id = $1 AND start >= $2 AND start < $3
       AND (status IN ('confirmed', 'done') OR cancellation = 'noShow')
       AND coalesce(
         customer_motorcycle_id = $5,
         ${ofMotorcycle('plate')} = (SELECT plate FROM customer_motorcycles WHERE id = $5),
         customer_id = $4)
       AND NOT EXISTS (SELECT FROM orders WHERE appointment_id = a.id AND status <> 'cancelled')
     ORDER BY status = 'confirmed' DESC, start LIMIT 1`,
    [
      workshopId,
      bogotaInstant(today),
      bogotaInstant(plusDays(today, 1)),
      customerId,
      motorcycleId,
    ],
  );
}

/**
 * Opening an order means that its customer has arrived, wherever it was opened
 * from. Answers the appointment that the order belongs to, if there is one.
 */
export async function receiveForOrder(
  context: WorkshopContext,
  order: NewOrder,
): Promise<string | null> {
  const { db, now } = context;
  const appointment = order.appointmentId
    ? await getRow(db, asViewer(context), order.appointmentId)
    : await findExpectedToday(context, order);
  if (appointment && !appointmentActionError('finish', appointment, now)) {
    await setArrived(db, appointment, now);
  }
  return appointment?.id ?? null;
}
