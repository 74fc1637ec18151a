import type { Activity, Notice } from '@guaya/domain';
import { dateFormat } from '@i18n/dates';
import { languageFor } from '@i18n/languages';
import { noticeCalls } from '@services/notices.service';
import { z } from 'zod';
import { refreshAppointmentReminders } from './appointmentReminders';
import { refreshCareAlerts } from './careAlerts';
import type { NotificationParts } from './notificationParts';
import { withMutex } from './withMutex';

const CURSOR = { key: 'noticeCursor', schema: z.number() };

function notify(
  { device, translator }: NotificationParts,
  notice: Notice,
): Promise<void> {
  const subject = notice.inquiryId
    ? `inquiry:${notice.inquiryId}`
    : `appointment:${notice.appointmentId}`;
  const from = notice.from ?? translator.t('notices.someone');
  const when =
    notice.start &&
    dateFormat(languageFor(translator.language)).dayAndTime(notice.start);
  return device.notifier.schedule(
    `${subject}:${notice.id}`,
    new Date(),
    translator.t(`notices.titles.${notice.kind}`),
    `${from}: ${notice.text ?? when}`,
  );
}

async function notifyOfNews(parts: NotificationParts): Promise<Activity> {
  const after = await parts.userData.read(CURSOR);
  const activity = await parts.client.send(noticeCalls.activity(after));
  if (parts.store.getState().preferences.notifications) {
    for (const notice of activity.notices) {
      await notify(parts, notice);
    }
  }
  if (activity.cursor !== after) {
    await parts.userData.write(CURSOR, activity.cursor);
  }
  return activity;
}

/**
 * Asks the server what is new, and raises one notification for each thing.
 * Checks take turns: two that started from one cursor would both notify.
 */
export const checkNotices = withMutex(notifyOfNews);

/** The same check, when the system wakes the app in the background. */
export async function checkInBackground(
  parts: NotificationParts,
): Promise<void> {
  const role = parts.store.getState().account.user?.role;
  try {
    if (role === 'owner' || role === 'admin') {
      await checkNotices(parts);
    }
    if (role === 'owner') {
      await refreshAppointmentReminders(parts);
      await refreshCareAlerts(parts);
    }
  } catch {
    // Without a signal there is nothing to do but wait for the next waking.
  }
}
