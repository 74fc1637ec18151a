import { isCommonService, type OpenStretch } from '@guaya/domain';
import type { TFunction } from 'i18next';
import type { DateFormat } from './dates';

export function serviceLabel(t: TFunction, service: string): string {
  return isCommonService(service)
    ? t(`workshops.services.${service}`)
    : service;
}

/** A line for each stretch, or `Closed`. */
export function stretchesLabel(
  t: TFunction,
  dates: DateFormat,
  stretches: OpenStretch[],
): string {
  const lines = stretches.map(
    ({ from, to }) => `${dates.time(from)} – ${dates.time(to)}`,
  );
  return lines.join('\n') || t('workshops.hours.closed');
}
