import {
  bookableAfter,
  formatPhone,
  formatPlace,
  freeAfter,
  hoursRuns,
  type Workshop,
} from '@guaya/domain';
import { useDateFormat } from '@hooks/common/useDateFormat';
import { useDevice, useRuntime } from '@hooks/common/useRuntime';
import { stretchesLabel } from '@i18n/workshops';
import { directoryCalls } from '@services/directory.service';
import { useTranslation } from 'react-i18next';
import { useHoursLabels } from './useWorkshopLabels';

const DAYS_SHARED = 3;
const TIMES_A_DAY = 4;

/** The first, and others from across the day. */
function someOf(times: string[]): string[] {
  const step = Math.ceil(times.length / TIMES_A_DAY);
  return times.filter((_, index) => index % step === 0);
}

/** Hands the share sheet a workshop's details as text, for customers without the app. */
export function useShareWorkshop(): (workshop: Workshop) => Promise<void> {
  const { t } = useTranslation();
  const dates = useDateFormat();
  const hoursLabels = useHoursLabels();
  const { client } = useRuntime();
  const { sharing } = useDevice();

  async function freeTimeLines({
    id,
    minNoticeMinutes,
  }: Workshop): Promise<string[]> {
    // Without a signal, the address and hours are still worth sending.
    const days = await client.send(directoryCalls.days(id)).catch(() => null);
    return freeAfter(
      days?.items ?? [],
      bookableAfter('owner', minNoticeMinutes, new Date()),
    )
      .filter(({ freeTimes }) => freeTimes.length > 0)
      .slice(0, DAYS_SHARED)
      .map(
        ({ day, freeTimes }) =>
          `• ${dates.day(day, 'withWeekday')}: ${someOf(freeTimes).map(dates.time).join(', ')}`,
      );
  }

  return async workshop => {
    const hours = hoursRuns(workshop.hours).map(
      run =>
        `• ${hoursLabels.days(run)}: ${stretchesLabel(t, dates, run.stretches, ', ')}`,
    );
    const freeTimes = await freeTimeLines(workshop);
    const paragraphs = [
      [workshop.name, formatPlace(workshop)],
      [t('workshops.share.hours'), ...hours],
      ...(freeTimes.length > 0
        ? [[t('workshops.share.freeTimes'), ...freeTimes]]
        : []),
      [t('workshops.share.contact', { phone: formatPhone(workshop.phone) })],
    ];
    await sharing.shareText(
      paragraphs.map(lines => lines.join('\n')).join('\n\n'),
    );
  };
}
