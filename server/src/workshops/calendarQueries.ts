import type { Block, Day, Timetable, Workshop } from '@guaya/domain';
import type { Db } from '../database/db';

export interface RunOfDays {
  from: Day;
  count: number;
}

/** A workshop's own columns that decide what can be booked. */
export type BookingSettings = Timetable &
  Pick<Workshop, 'id' | 'capacity' | 'minNoticeMinutes'>;

/** When a workshop takes appointments. */
export type Schedule = Timetable & { blocks: Block[] };

interface Occupancy {
  blocks: Block[];
  /** How many places are held in each slot, by `YYYY-MM-DD HH:mm`. */
  held: Record<string, number>;
}

/** All that decides which slots of a run of days are free. */
export type Calendar = BookingSettings & Occupancy;

// In the SQL below, `w` is the workshop, $2 the first day and $3 the number of days.
const TIMETABLE = 'hours, opens_on_holidays, closed_dates';

const BLOCKS = `
  (SELECT coalesce(json_agg(json_build_object(
     'id', id, 'day', day, 'from', from_time, 'to', to_time, 'note', note)), '[]')
   FROM blocked_hours
   WHERE workshop_id = w.id AND day >= $2::date AND day < $2::date + $3::int) AS blocks`;

const IN_BOGOTA = `AT TIME ZONE INTERVAL '-05:00'`;

const HELD = `
  (SELECT coalesce(json_object_agg(left((start ${IN_BOGOTA})::text, 16), count), '{}')
   FROM (
     SELECT start, count(place) FROM appointments
     WHERE workshop_id = w.id AND status IN ('confirmed', 'done')
       AND start >= $2::date::timestamp ${IN_BOGOTA}
       AND start < ($2::date + $3::int)::timestamp ${IN_BOGOTA}
     GROUP BY start
   ) slots) AS held`;

export function readCalendar(
  db: Db,
  workshopId: string,
  { from, count }: RunOfDays,
): Promise<Calendar & Pick<Workshop, 'autoConfirm'>> {
  return db.one(
    `SELECT id, capacity, min_notice_minutes, auto_confirm, ${TIMETABLE}, ${BLOCKS}, ${HELD}
     FROM workshops w WHERE id = $1 AND closed_at IS NULL`,
    [workshopId, from, count],
  );
}

/** The calendars of workshops whose settings have been read already, in their order. */
export async function readCalendarsOf(
  db: Db,
  workshops: BookingSettings[],
  { from, count }: RunOfDays,
): Promise<Calendar[]> {
  const rows = await db.all<Occupancy>(
    `SELECT ${BLOCKS}, ${HELD}
     FROM unnest($1::uuid[]) WITH ORDINALITY w (id, position) ORDER BY position`,
    [workshops.map(({ id }) => id), from, count],
  );
  return workshops.map((workshop, index) => ({
    ...workshop,
    ...(rows[index] as Occupancy),
  }));
}

export async function readSchedules(
  db: Db,
  workshopIds: string[],
  { from, count }: RunOfDays,
): Promise<Map<string, Schedule>> {
  const rows = await db.all<Schedule & { id: string }>(
    `SELECT id, ${TIMETABLE}, ${BLOCKS} FROM workshops w WHERE id = ANY($1)`,
    [workshopIds, from, count],
  );
  return new Map(rows.map(row => [row.id, row]));
}
