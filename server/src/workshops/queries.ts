import type {
  Workshop,
  WorkshopClosures,
  WorkshopSettings,
} from '@guaya/domain';
import type { Db } from '../database/db';
import { tagsOf } from './tags';
import { addressIndexWords } from './words';

const WORKSHOP_COLUMNS = `
  id, name, address, city, lat, lon, phone, services, hours, listed,
  opens_on_holidays, closed_dates, logo_key, signature_key,
  capacity, auto_confirm, min_notice_minutes, version, closures_version`;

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
    tagsOf(profile),
    addressIndexWords(profile.city),
    addressIndexWords(`${profile.address} ${profile.city}`),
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

/** Locks the admin too, so that two first saves at once make one workshop. */
export async function lockWorkshopOfAdmin(
  db: Db,
  adminId: string,
): Promise<Workshop | undefined> {
  const { workshopId } = await db.one<{ workshopId: string | null }>(
    'SELECT workshop_id FROM users WHERE id = $1 FOR NO KEY UPDATE',
    [adminId],
  );
  return db.first(
    `SELECT ${WORKSHOP_COLUMNS} FROM workshops WHERE id = $1 FOR NO KEY UPDATE`,
    [workshopId],
  );
}

export async function insertWorkshop(
  db: Db,
  adminId: string,
  profile: WorkshopSettings,
): Promise<Workshop> {
  const workshop = await db.one<Workshop>(
    `INSERT INTO workshops (name, address, city, lat, lon, phone, services, hours, listed,
       tags, city_words, address_words, capacity, auto_confirm, min_notice_minutes)
     VALUES ($1, $2, $3, $4, $5, $6, $7, $8, $9,
       array_to_tsvector($10), array_to_tsvector($11), array_to_tsvector($12),
       $13, $14, $15)
     RETURNING ${WORKSHOP_COLUMNS}`,
    profileValues(profile),
  );
  await db.run('UPDATE users SET workshop_id = $2 WHERE id = $1', [
    adminId,
    workshop.id,
  ]);
  return workshop;
}

export function updateWorkshop(
  db: Db,
  id: string,
  profile: WorkshopSettings,
): Promise<Workshop> {
  return db.one(
    `UPDATE workshops
     SET name = $2, address = $3, city = $4, lat = $5, lon = $6, phone = $7,
         services = $8, hours = $9, listed = $10, tags = array_to_tsvector($11),
         city_words = array_to_tsvector($12), address_words = array_to_tsvector($13),
       capacity = $14, auto_confirm = $15, min_notice_minutes = $16,
       version = version + 1
     WHERE id = $1 RETURNING ${WORKSHOP_COLUMNS}`,
    [id, ...profileValues(profile)],
  );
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
