import { isAdmitted, type Activity, type Notice } from '@guaya/domain';
import { dateFormat } from '@i18n/dates';
import { languageFor } from '@i18n/languages';
import { noticeCalls } from '@services/notices.service';
import { z } from 'zod';
import { refreshAppointmentReminders } from './appointmentReminders';
import { refreshCareAlerts } from './careAlerts';
import type { NotificationParts } from './notificationParts';
import { withMutex } from './withMutex';

const CURSOR = { key: 'noticeCursor', schema: z.number() };

/** What a tap on the notification opens. */
function subjectOf({ inquiryId, motorcycleId, appointmentId }: Notice): string {
  if (inquiryId) {
    return `inquiry:${inquiryId}`;
  }
  return motorcycleId
    ? `motorcycle:${motorcycleId}`
    : `appointment:${appointmentId}`;
}

function notify(
  { device, translator }: NotificationParts,
  notice: Notice,
): Promise<void> {
  const from = notice.from ?? translator.t('notices.someone');
  const when =
    notice.start &&
    dateFormat(languageFor(translator.language)).dayAndTime(notice.start);
  return device.notifier.schedule(
    `${subjectOf(notice)}:${notice.id}`,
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
  const { user } = parts.store.getState().account;
  try {
    if (user && isAdmitted(user, ['owner', 'canManageAppointments'])) {
      await checkNotices(parts);
    }
    if (user?.role === 'owner') {
      await refreshAppointmentReminders(parts);
      await refreshCareAlerts(parts);
    }
  } catch {
    // Without a signal there is nothing to do but wait for the next waking.
  }
}
