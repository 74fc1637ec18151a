import type { Device } from '@device/types';
import { bogotaDay, daySchema, daysFrom, type Day } from '@guaya/domain';
import { JsonStore } from '@storage/JsonStore';
import { z } from 'zod';
import { ChangeQueue } from './ChangeQueue';

export const DAYS_UNSENT_CHANGES_WAIT = 30;

/** For each user who left changes behind, the day from which they have been away. */
const ABSENCES = { key: 'absences', schema: z.record(z.string(), daySchema) };

/** Removes the changes of those who have not been back in time. The signed-in user's never expire. */
export async function expireUnsentChanges(
  device: Pick<Device, 'storage' | 'files'>,
  phoneData: JsonStore,
  signedInId: string | undefined,
): Promise<void> {
  const today = bogotaDay(new Date());
  const keys = await new JsonStore(device.storage, 'outbox/').keys();
  const userIds = new Set(keys.map(key => key.slice(0, key.indexOf('/'))));
  const known = await phoneData.read(ABSENCES);
  const absences: Record<string, Day> = {};

  for (const userId of [...userIds].filter(id => id !== signedInId)) {
    const since = known?.[userId] ?? today;
    if (daysFrom(since, today) > DAYS_UNSENT_CHANGES_WAIT) {
      const queue = new ChangeQueue(device, userId);
      await queue.load();
      await queue.clear();
    } else {
      absences[userId] = since;
    }
  }
  await (Object.keys(absences).length > 0
    ? phoneData.write(ABSENCES, absences)
    : phoneData.remove(ABSENCES.key));
}
