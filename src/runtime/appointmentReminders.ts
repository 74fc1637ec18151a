import type { Appointment } from '@guaya/domain';
import { dateFormat } from '@i18n/dates';
import { languageFor } from '@i18n/languages';
import { appointmentCalls } from '@services/appointments.service';
import { z } from 'zod';
import type { NotificationParts } from './notificationParts';
import { withMutex } from './withMutex';

const SCHEDULED = { key: 'appointmentReminders', schema: z.array(z.string()) };
const AN_HOUR_MS = 60 * 60_000;

/** Names the time too, so that a move withdraws the old reminder. */
function reminderIdOf({ id, start }: Appointment): string {
  return `appointment:${id}:reminder:${Date.parse(start)}`;
}

async function remindOf(
  { device, translator }: NotificationParts,
  appointment: Appointment,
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

async function readConfirmed({
  client,
}: NotificationParts): Promise<Appointment[]> {
  const { items } = await client.send(
    appointmentCalls.list({ view: 'upcoming', limit: 100 }),
  );
  return items.filter(({ status }) => status === 'confirmed');
}

async function replaceReminders(parts: NotificationParts): Promise<void> {
  const { device, store, userData } = parts;
  const confirmed = store.getState().preferences.notifications
    ? await readConfirmed(parts)
    : [];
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
