import type { Block, Day, Timetable, Workshop } from '@guaya/domain';
import { bindInto, type Bind } from '../database/binding';
import type { Db } from '../database/db';

export interface RunOfDays {
  from: Day;
  count: number;
}

/** When a workshop takes appointments. */
export type Schedule = Timetable & { blocks: Block[] };

/** All that decides which slots of a run of days are free. */
export type Calendar = Schedule &
  Pick<Workshop, 'id' | 'capacity' | 'minNoticeMinutes'> & {
    /** How many places are held in each slot, by `YYYY-MM-DD HH:mm`. */
    held: Record<string, number>;
  };

const IN_BOGOTA = `AT TIME ZONE INTERVAL '-05:00'`;

/** A run's first day, and the day after its last, in SQL. */
interface Bounds {
  first: string;
  end: string;
}

function boundsOf({ from, count }: RunOfDays, bind: Bind): Bounds {
  const first = `${bind(from)}::date`;
  return { first, end: `(${first} + ${bind(count)}::int)` };
}

function scheduleColumns({ first, end }: Bounds): string {
  return `hours, opens_on_holidays, closed_dates,
    (SELECT coalesce(json_agg(json_build_object(
       'id', id, 'day', day, 'from', from_time, 'to', to_time, 'note', note)), '[]')
     FROM blocked_hours
     WHERE workshop_id = w.id AND day >= ${first} AND day < ${end}) AS blocks`;
}

/** The `Calendar` of `workshops w`. */
export function calendarColumns(run: RunOfDays, bind: Bind): string {
  const bounds = boundsOf(run, bind);
  return `id, capacity, min_notice_minutes, ${scheduleColumns(bounds)},
    (SELECT coalesce(json_object_agg(left((start ${IN_BOGOTA})::text, 16), count), '{}')
     FROM (
       SELECT start, count(place) FROM appointments
       WHERE workshop_id = w.id AND status IN ('confirmed', 'done')
         AND start >= ${bounds.first}::timestamp ${IN_BOGOTA}
         AND start < ${bounds.end}::timestamp ${IN_BOGOTA}
       GROUP BY start
     ) slots) AS held`;
}

export function readCalendar(
  db: Db,
  workshopId: string,
  run: RunOfDays,
): Promise<Calendar & Pick<Workshop, 'autoConfirm'>> {
  const values: unknown[] = [workshopId];
  return db.one(
    `SELECT auto_confirm, ${calendarColumns(run, bindInto(values))}
     FROM workshops w WHERE id = $1 AND closed_at IS NULL`,
    values,
  );
}

export function readCalendars(
  db: Db,
  workshopIds: string[],
  run: RunOfDays,
): Promise<Calendar[]> {
  const values: unknown[] = [workshopIds];
  return db.all(
    `SELECT ${calendarColumns(run, bindInto(values))} FROM workshops w WHERE id = ANY($1)`,
    values,
  );
}

export async function readSchedules(
  db: Db,
  workshopIds: string[],
  run: RunOfDays,
): Promise<Map<string, Schedule>> {
  const values: unknown[] = [workshopIds];
  const rows = await db.all<Schedule & { id: string }>(
    `SELECT id, ${scheduleColumns(boundsOf(run, bindInto(values)))}
     FROM workshops w WHERE id = ANY($1)`,
    values,
  );
  return new Map(rows.map(row => [row.id, row]));
}
