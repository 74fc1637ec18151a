import type {
  ServicePrice,
  Workshop,
  WorkshopClosures,
  WorkshopSettings,
} from '@guaya/domain';
import type { Db } from '../database/db';
import { indexWorkshop } from './indexing';

const WORKSHOP_COLUMNS = `
  id, name, address, city, lat, lon, phone, services, prices, hours, listed,
  opens_on_holidays, closed_dates, logo_key, signature_key,
  capacity, auto_confirm, min_notice_minutes, version, closures_version`;

/** One for each service that is offered and has one. */
function offeredPrices({ services, prices }: WorkshopSettings): ServicePrice[] {
  return services.flatMap(
    service => prices.find(priced => priced.service === service) ?? [],
  );
}

function profileValues(profile: WorkshopSettings): unknown[] {
  return [
    profile.name,
    profile.address,
    profile.city,
    profile.lat,
    profile.lon,
    profile.phone,
    profile.services,
    profile.hours,
    profile.listed,
    JSON.stringify(offeredPrices(profile)),
    profile.capacity,
    profile.autoConfirm,
    profile.minNoticeMinutes,
  ];
}

export function getWorkshop(db: Db, id: string): Promise<Workshop> {
  return db.one(
    `SELECT ${WORKSHOP_COLUMNS} FROM workshops WHERE id = $1 AND closed_at IS NULL`,
    [id],
  );
}

/** Read through the admin's row, since another request may just have created it. */
export function findWorkshopOfAdmin(
  db: Db,
  adminId: string,
): Promise<Workshop | undefined> {
  return db.first(
    `SELECT ${WORKSHOP_COLUMNS} FROM workshops
     WHERE id = (SELECT workshop_id FROM users WHERE id = $1)`,
    [adminId],
  );
}

export async function insertWorkshop(
  db: Db,
  adminId: string,
  profile: WorkshopSettings,
): Promise<Workshop> {
  const workshop = await db.one<Workshop>(
    `INSERT INTO workshops (name, address, city, lat, lon, phone, services, hours, listed,
       prices, capacity, auto_confirm, min_notice_minutes)
     VALUES ($1, $2, $3, $4, $5, $6, $7, $8, $9, $10, $11, $12, $13)
     RETURNING ${WORKSHOP_COLUMNS}`,
    profileValues(profile),
  );
  await db.run('UPDATE users SET workshop_id = $2 WHERE id = $1', [
    adminId,
    workshop.id,
  ]);
  await indexWorkshop(db, workshop);
  return workshop;
}

export async function updateWorkshop(
  db: Db,
  id: string,
  profile: WorkshopSettings,
): Promise<Workshop> {
  const workshop = await db.one<Workshop>(
    `UPDATE workshops
     SET name = $2, address = $3, city = $4, lat = $5, lon = $6, phone = $7,
         services = $8, hours = $9, listed = $10, prices = $11,
       capacity = $12, auto_confirm = $13, min_notice_minutes = $14, spellings = NULL,
       version = version + 1
     WHERE id = $1 RETURNING ${WORKSHOP_COLUMNS}`,
    [id, ...profileValues(profile)],
  );
  await indexWorkshop(db, workshop);
  return workshop;
}

export function updateClosures(
  db: Db,
  id: string,
  { opensOnHolidays, closedDates }: WorkshopClosures,
): Promise<Workshop> {
  return db.one(
    `UPDATE workshops
     SET opens_on_holidays = $2, closed_dates = $3, closures_version = closures_version + 1
     WHERE id = $1 RETURNING ${WORKSHOP_COLUMNS}`,
    [id, opensOnHolidays, JSON.stringify(closedDates)],
  );
}
