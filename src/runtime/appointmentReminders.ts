import { dateFormat } from '@i18n/dates';
import { languageFor } from '@i18n/languages';
import { appointmentCalls } from '@services/appointments.service';
import { z } from 'zod';
import type { NotificationParts } from './notificationParts';
import { withMutex } from './withMutex';

const SCHEDULED = { key: 'appointmentReminders', schema: z.array(z.string()) };
const AN_HOUR_MS = 60 * 60_000;

const visitSchema = z.object({
  id: z.string(),
  start: z.string(),
  workshop: z.object({ name: z.string(), address: z.string() }),
});

type Visit = z.output<typeof visitSchema>;

/** Android forgets an app's alarms when it is force-stopped, and the next start may be offline. */
const EXPECTED = { key: 'expectedVisits', schema: z.array(visitSchema) };

/** Names the time too, so that a move withdraws the old reminder. */
function reminderIdOf({ id, start }: Visit): string {
  return `appointment:${id}:reminder:${Date.parse(start)}`;
}

async function remindOf(
  { device, translator }: NotificationParts,
  appointment: Visit,
): Promise<void> {
  const { start, workshop } = appointment;
  const at = new Date(Date.parse(start) - AN_HOUR_MS);
  // One whose time has passed would show again at every refresh.
  if (at > new Date()) {
    await device.notifier.schedule(
      reminderIdOf(appointment),
      at,
      translator.t('appointments.reminder', {
        time: dateFormat(languageFor(translator.language)).time(start),
      }),
      `${workshop.name}, ${workshop.address}`,
    );
  }
}

/** From the server or, offline, as last read. Undefined when neither is to be had. */
async function readExpected({
  client,
  userData,
}: NotificationParts): Promise<Visit[] | undefined> {
  const upcoming = await client
    .send(appointmentCalls.list({ view: 'upcoming', limit: 100 }))
    .catch(() => null);
  if (!upcoming) {
    return userData.read(EXPECTED);
  }
  const expected = upcoming.items
    .filter(
      ({ status, isClosedThen }) => status === 'confirmed' && !isClosedThen,
    )
    .map(appointment => visitSchema.parse(appointment));
  await userData.write(EXPECTED, expected);
  return expected;
}

async function replaceReminders(parts: NotificationParts): Promise<void> {
  const { device, store, userData } = parts;
  const confirmed = store.getState().preferences.notifications
    ? await readExpected(parts)
    : [];
  if (!confirmed) {
    return;
  }
  const wanted = confirmed.map(reminderIdOf);
  const scheduled = (await userData.read(SCHEDULED)) ?? [];
  for (const id of scheduled.filter(other => !wanted.includes(other))) {
    await device.notifier.cancel(id);
  }
  await userData.write(SCHEDULED, wanted);
  for (const appointment of confirmed) {
    await remindOf(parts, appointment);
  }
}

/**
 * Leaves the owner with one reminder, an hour ahead, for each confirmed
 * appointment. Refreshes take turns, or an old answer could undo a newer one.
 */
export const refreshAppointmentReminders = withMutex(replaceReminders);
