import type { Appointment } from '@guaya/domain';
import { dateWords } from '@i18n/dates';
import { languageFor } from '@i18n/languages';
import { appointmentCalls } from '@services/appointments.service';
import { oneAtATime } from './oneAtATime';
import type { Runtime } from './Runtime';

const SCHEDULED_KEY = 'appointmentReminders';
const AN_HOUR_MS = 60 * 60_000;

/** Names the time too, so that a move withdraws the old reminder. */
function reminderIdOf({ id, start }: Appointment): string {
  return `appointment:${id}:reminder:${Date.parse(start)}`;
}

async function remindOf(
  { device, translator }: Runtime,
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
        time: dateWords(languageFor(translator.language)).time(start),
      }),
      `${workshop.name}, ${workshop.address}`,
    );
  }
}

async function readConfirmed({ client }: Runtime): Promise<Appointment[]> {
  const { items } = await client.send(
    appointmentCalls.list({ view: 'upcoming', limit: 100 }),
  );
  return items.filter(({ status }) => status === 'confirmed');
}

async function replaceReminders(runtime: Runtime): Promise<void> {
  const { device, store, userData } = runtime;
  const confirmed = store.getState().preferences.notifications
    ? await readConfirmed(runtime)
    : [];
  const wanted = confirmed.map(reminderIdOf);
  const scheduled = (await userData.read<string[]>(SCHEDULED_KEY)) ?? [];
  for (const id of scheduled.filter(other => !wanted.includes(other))) {
    await device.notifier.cancel(id);
  }
  await userData.write(SCHEDULED_KEY, wanted);
  for (const appointment of confirmed) {
    await remindOf(runtime, appointment);
  }
}

/**
 * Leaves the owner with one reminder, an hour ahead, for each confirmed
 * appointment. Refreshes take turns, or an old answer could undo a newer one.
 */
export const refreshAppointmentReminders = oneAtATime(replaceReminders);
