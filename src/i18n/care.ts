import { formatMileage, type CareReminder } from '@guaya/domain';
import type { TFunction } from 'i18next';

/** How far off a reminder is, or by how much it has been passed. */
export function careDueWords(
  t: TFunction,
  { daysLeft, kmLeft }: CareReminder,
): string {
  if (kmLeft !== null && kmLeft < 0) {
    return t('motorcycles.due.kmAgo', { distance: formatMileage(-kmLeft) });
  }
  if (daysLeft < 0) {
    return t('motorcycles.due.daysAgo', { count: -daysLeft });
  }
  if (daysLeft === 0 || kmLeft === 0) {
    return t('motorcycles.due.now');
  }
  return kmLeft === null
    ? t('motorcycles.due.inDays', { count: daysLeft })
    : t('motorcycles.due.inKmOrDays', {
        count: daysLeft,
        distance: formatMileage(kmLeft),
      });
}
