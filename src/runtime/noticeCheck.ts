import { AREAS, isAdmitted, type Activity, type Notice } from '@guaya/domain';
import { dateFormat } from '@i18n/dates';
import { languageFor } from '@i18n/languages';
import type { Hold } from '@services/calls';
import { noticeCalls } from '@services/notices.service';
import { QueryClient } from '@tanstack/react-query';
import { z } from 'zod';
import { refreshAppointmentReminders } from './appointmentReminders';
import { refreshCareAlerts } from './careAlerts';
import type { NotificationParts } from './notificationParts';
import { inAreas } from './queryCache';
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
    // The latest news of a subject takes the place of the earlier.
    `${subjectOf(notice)}:news`,
    new Date(),
    translator.t(`notices.titles.${notice.kind}`),
    `${from}: ${notice.text ?? when}`,
  );
}

/** Of two answers that started from one cursor, only the first notifies. */
const notifyOnce = withMutex(
  async (
    parts: NotificationParts,
    after: number | undefined,
    { notices, cursor }: Activity,
  ) => {
    if (cursor === after || (await parts.userData.read(CURSOR)) !== after) {
      return;
    }
    if (parts.store.getState().preferences.notifications) {
      for (const notice of notices) {
        await notify(parts, notice);
      }
    }
    await parts.userData.write(CURSOR, cursor);
  },
);

/** Asks what is new since the phone last asked, hands that to `show`, and raises the notifications. */
export async function checkActivity(
  parts: NotificationParts,
  show: (activity: Activity) => void,
  hold?: Hold,
): Promise<void> {
  const after = await parts.userData.read(CURSOR);
  const activity = await parts.client.send(noticeCalls.activity(after, hold));
  // The first answer after signing in cannot say what changed while the screens loaded.
  show(after === undefined ? { ...activity, areas: [...AREAS] } : activity);
  await notifyOnce(parts, after, activity);
}

/** For when the system wakes the app in the background. Screens read again once they are looked at. */
export async function checkInBackground(
  parts: NotificationParts & { queryClient: QueryClient },
): Promise<void> {
  const { user } = parts.store.getState().account;
  try {
    if (user && isAdmitted(user, ['owner', 'canManageAppointments'])) {
      await checkActivity(parts, ({ areas }) =>
        parts.queryClient.invalidateQueries({
          ...inAreas(areas),
          refetchType: 'none',
        }),
      );
    }
    if (user?.role === 'owner') {
      await refreshAppointmentReminders(parts);
      await refreshCareAlerts(parts);
    }
  } catch {
    // Without a signal there is nothing to do but wait for the next waking.
  }
}
