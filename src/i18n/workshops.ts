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
  separator: string = '\n',
): string {
  const lines = stretches.map(
    ({ from, to }) => `${dates.time(from)} – ${dates.time(to)}`,
  );
  return lines.join(separator) || t('workshops.hours.closed');
}

export function noticeLabel(t: TFunction, minutes: number): string {
  if (minutes === 0) {
    return t('workshops.rules.noNotice');
  }
  return minutes % 60 === 0
    ? t('workshops.rules.hours', { count: minutes / 60 })
    : t('workshops.rules.minutes', { count: minutes });
}
