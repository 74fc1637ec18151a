import { formatMileage, RECORD_TYPES, type CareReminder } from '@guaya/domain';
import type { TFunction } from 'i18next';

/** How far off a reminder is, or by how much it has been passed. */
export function careDueLabel(
  t: TFunction,
  { daysToGo, kmToGo }: CareReminder,
): string {
  if (kmToGo !== null && kmToGo < 0) {
    return t('motorcycles.due.kmAgo', { distance: formatMileage(-kmToGo) });
  }
  if (daysToGo < 0) {
    return t('motorcycles.due.daysAgo', { count: -daysToGo });
  }
  if (daysToGo === 0 || kmToGo === 0) {
    return t('motorcycles.due.now');
  }
  return kmToGo === null
    ? t('motorcycles.due.inDays', { count: daysToGo })
    : t('motorcycles.due.inKmOrDays', {
        count: daysToGo,
        distance: formatMileage(kmToGo),
      });
}

/** A type that the app does not offer shows as it was written. */
export function recordTypeLabel(t: TFunction, type: string): string {
  const known = RECORD_TYPES.find(offered => offered === type);
  return known ? t(`motorcycles.types.${known}`) : type;
}

export function mileageLabel(t: TFunction, km: number | null): string {
  return km === null ? t('motorcycles.mileage.unknown') : formatMileage(km);
}
