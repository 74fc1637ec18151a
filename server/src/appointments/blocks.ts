import { bogotaInstant, type Block, type NewBlock } from '@guaya/domain';
import type { WorkshopContext } from '../customers/context';
import { HttpError } from '../http/HttpError';
import { createOnce } from '../http/writes';
import { checkNotTooFarAhead } from '../workshops/calendar';
import { readCalendar } from '../workshops/calendarQueries';
import { announceClosures } from './closures';

export function blockHours(
  context: WorkshopContext,
  { id, day, from, to, note }: NewBlock,
): Promise<Block> {
  const { db, workshopId, now } = context;
  return createOnce(db, {
    id,
    find: blockId =>
      db.first<Block>(
        `SELECT id, day, from_time AS "from", to_time AS "to", note
         FROM blocked_hours WHERE workshop_id = $1 AND id = $2`,
        [workshopId, blockId],
      ),
    async insert(blockId) {
      if (new Date(bogotaInstant(day, to)) <= now) {
        throw HttpError.ofField(422, 'to', 'slotPassed');
      }
      checkNotTooFarAhead('day', day, now);
      const { blocks } = await readCalendar(db, workshopId, {
        from: day,
        count: 1,
      });
      if (blocks.some(other => other.from < to && from < other.to)) {
        throw HttpError.ofField(409, 'to', 'alreadyBlocked');
      }
      await db.run(
        `INSERT INTO blocked_hours (id, workshop_id, day, from_time, to_time, note)
         VALUES ($1, $2, $3, $4, $5, $6)`,
        [blockId, workshopId, day, from, to, note],
      );
      await announceClosures(context);
    },
  });
}

export async function unblockHours(
  context: WorkshopContext,
  id: string,
): Promise<void> {
  await context.db.one(
    'DELETE FROM blocked_hours WHERE workshop_id = $1 AND id = $2 RETURNING id',
    [context.workshopId, id],
  );
  await announceClosures(context);
}
