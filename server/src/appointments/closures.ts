import {
  appointmentStage,
  isStillToCome,
  type Appointment,
  type AppointmentState,
} from '@guaya/domain';
import type { WorkshopContext } from '../customers/context';
import type { Db } from '../database/db';
import { bookableDays, hasSlotAt } from '../workshops/calendar';
import { readSchedules } from '../workshops/calendarQueries';
import { notifyOwner } from './notifications';
import { ROW_COLUMNS, type AppointmentRow } from './queries';
import { STILL_TO_COME } from './sqlFragments';

type Closures = Pick<Appointment, 'isClosedThen' | 'isProposalClosed'>;

/**
 * Adds whether the workshop is now shut at each one's time. Worked out on each
 * read, so it holds until the appointment moves or the workshop opens again.
 */
export async function withClosures<
  Row extends AppointmentState & { workshopId: string },
>(db: Db, rows: Row[], now: Date): Promise<(Row & Closures)[]> {
  const toCome = rows.filter(row => isStillToCome(row, now));
  const schedules =
    toCome.length > 0
      ? await readSchedules(
          db,
          toCome.map(({ workshopId }) => workshopId),
          bookableDays(now),
        )
      : undefined;

  return rows.map(row => {
    const schedule = isStillToCome(row, now) && schedules?.get(row.workshopId);
    const isClosedAt = (start: string | null): boolean =>
      Boolean(
        schedule &&
        start &&
        new Date(start) > now &&
        !hasSlotAt(schedule, start),
      );
    return {
      ...row,
      isClosedThen: isClosedAt(row.start),
      isProposalClosed: isClosedAt(row.proposedStart),
    };
  });
}

/** The closed time that matters most to the owner: a confirmed one, then one on offer. */
function closedStartOf(
  row: AppointmentRow & Closures,
  now: Date,
): string | null {
  if (row.isClosedThen && appointmentStage(row, now) !== 'proposed') {
    return row.start;
  }
  return row.isProposalClosed ? row.proposedStart : null;
}

/**
 * Follows any change to when a workshop is open. Each owner is told once that
 * their time is closed, and again if a confirmed one is back.
 */
export async function announceClosures({
  db,
  workshopId,
  now,
}: WorkshopContext): Promise<void> {
  const followed = await db.all<
    AppointmentRow & { toldClosedStart: string | null }
  >(
    `SELECT ${ROW_COLUMNS}, told_closed_start FROM appointments a
     WHERE workshop_id = $1 AND owner_user_id IS NOT NULL AND ${STILL_TO_COME}`,
    [workshopId, now],
  );
  for (const row of await withClosures(db, followed, now)) {
    const closedStart = closedStartOf(row, now);
    if (closedStart === row.toldClosedStart) {
      continue;
    }
    await db.run(
      'UPDATE appointments SET told_closed_start = $2 WHERE id = $1',
      [row.id, closedStart],
    );
    if (closedStart) {
      await notifyOwner(db, row, 'workshopClosed', closedStart);
    } else if (
      row.status === 'confirmed' &&
      row.start === row.toldClosedStart
    ) {
      await notifyOwner(db, row, 'appointmentConfirmed');
    }
  }
}
