import type { Customer, MotorcycleIdentity, User } from '@guaya/domain';
import type { Db } from '../database/db';
import type { AppointmentRow } from './queries';

export type OwnersMotorcycle = MotorcycleIdentity & {
  id: string;
  year: number;
};

/** What an owner lets a workshop have by booking, and where they are in its book. */
export interface BookingOwner extends Pick<User, 'id' | 'name' | 'phone'> {
  /** Null once they have deleted it. */
  motorcycle: OwnersMotorcycle | null;
  /**
   * The customer linked to this motorcycle or to another of theirs, or else the
   * one that they were filed as when there was no motorcycle to link.
   */
  linkedCustomerId: string | null;
}

export function findBookingOwner(
  db: Db,
  { workshopId, ownerUserId, motorcycleId }: AppointmentRow,
): Promise<BookingOwner | undefined> {
  return db.first(
    `SELECT id, name, phone,
       (SELECT json_build_object('id', id, 'plate', plate, 'brand', brand, 'model', model, 'year', year)
        FROM motorcycles WHERE id = $3) AS motorcycle,
       coalesce(
         (SELECT filed.customer_id
          FROM motorcycles m JOIN customer_motorcycles filed ON filed.linked_motorcycle_id = m.id
          WHERE filed.workshop_id = $1 AND m.owner_user_id = $2
          ORDER BY m.id = $3 DESC, filed.created_at LIMIT 1),
         (SELECT a.customer_id
          FROM appointments a JOIN customers c ON c.id = a.customer_id
          WHERE a.workshop_id = $1 AND a.owner_user_id = $2
            AND a.customer_motorcycle_id IS NULL AND c.removed_at IS NULL
          ORDER BY a.created_at DESC LIMIT 1)
       ) AS linked_customer_id
     FROM users WHERE id = $2`,
    [workshopId, ownerUserId, motorcycleId],
  );
}

/** The owner whose app follows a motorcycle of the book, and their own record of it. */
export function findLinkedOwner(
  db: Db,
  customerMotorcycleId: string,
): Promise<{ ownerUserId: string; motorcycleId: string } | undefined> {
  return db.first(
    `SELECT m.owner_user_id, m.id AS motorcycle_id
     FROM customer_motorcycles filed JOIN motorcycles m ON m.id = filed.linked_motorcycle_id
     WHERE filed.id = $1`,
    [customerMotorcycleId],
  );
}

/**
 * The one owner linked to a customer's motorcycles. A customer with none is
 * known by their earlier appointments. Of two owners, neither is meant.
 */
export async function findOwnerOfCustomer(
  db: Db,
  { id, motorcycles }: Pick<Customer, 'id' | 'motorcycles'>,
): Promise<{ ownerUserId: string } | undefined> {
  const owners = await db.all<{ ownerUserId: string }>(
    motorcycles.length > 0
      ? `SELECT DISTINCT m.owner_user_id
         FROM customer_motorcycles filed JOIN motorcycles m ON m.id = filed.linked_motorcycle_id
         WHERE filed.customer_id = $1`
      : `SELECT DISTINCT owner_user_id FROM appointments
         WHERE customer_id = $1 AND customer_motorcycle_id IS NULL AND owner_user_id IS NOT NULL`,
    [id],
  );
  return owners.length === 1 ? owners[0] : undefined;
}

/** Covers the owner's other unfiled visits with that motorcycle, so the admin is asked once. */
export async function setAppointmentCustomer(
  db: Db,
  { workshopId, ownerUserId, motorcycleId }: AppointmentRow,
  customerId: string,
  customerMotorcycleId: string | null,
): Promise<void> {
  await db.run(
    `UPDATE appointments SET customer_id = $4, customer_motorcycle_id = $5
     WHERE workshop_id = $1 AND owner_user_id = $2 AND motorcycle_id IS NOT DISTINCT FROM $3
       AND customer_id IS NULL AND status IN ('confirmed', 'done')`,
    [workshopId, ownerUserId, motorcycleId, customerId, customerMotorcycleId],
  );
}
