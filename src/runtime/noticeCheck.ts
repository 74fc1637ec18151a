import type { Activity, Notice } from '@guaya/domain';
import { dateWords } from '@i18n/dates';
import { languageFor } from '@i18n/languages';
import { noticeCalls } from '@services/notices.service';
import { refreshAppointmentReminders } from './appointmentReminders';
import { refreshCareAlerts } from './careAlerts';
import { oneAtATime } from './oneAtATime';
import type { Runtime } from './Runtime';

const CURSOR_KEY = 'noticeCursor';

function notify(
  { device, translator }: Runtime,
  notice: Notice,
): Promise<void> {
  const subject = notice.inquiryId
    ? `inquiry:${notice.inquiryId}`
    : `appointment:${notice.appointmentId}`;
  const from = notice.from ?? translator.t('notices.someone');
  const when =
    notice.start &&
    dateWords(languageFor(translator.language)).dayAndTime(notice.start);
  return device.notifier.schedule(
    `${subject}:${notice.id}`,
    new Date(),
    translator.t(`notices.titles.${notice.kind}`),
    `${from}: ${notice.text ?? when}`,
  );
}

async function notifyOfNews(runtime: Runtime): Promise<Activity> {
  const after = await runtime.userData.read<number>(CURSOR_KEY);
  const activity = await runtime.client.send(noticeCalls.activity(after));
  if (runtime.store.getState().preferences.notifications) {
    for (const notice of activity.notices) {
      await notify(runtime, notice);
    }
  }
  if (activity.cursor !== after) {
    await runtime.userData.write(CURSOR_KEY, activity.cursor);
  }
  return activity;
}

/**
 * Asks the server what is new, and raises one notification for each thing.
 * Checks take turns: two that started from one cursor would both notify.
 */
export const checkNotices = oneAtATime(notifyOfNews);

/** The same check, when the system wakes the app in the background. */
export async function checkInBackground(runtime: Runtime): Promise<void> {
  const role = runtime.account.user?.role;
  try {
    if (role === 'owner' || role === 'admin') {
      await checkNotices(runtime);
    }
    if (role === 'owner') {
      await refreshAppointmentReminders(runtime);
      await refreshCareAlerts(runtime);
    }
  } catch {
    // Without a signal there is nothing to do but wait for the next waking.
  }
}

export async function checkWhileClosed(runtime: Runtime): Promise<void> {
  await runtime.restore();
  await checkInBackground(runtime);
}
