import { ItemRow } from '@components';
import type { Motorcycle } from '@guaya/domain';
import { useDateFormat } from '@hooks/common/useDateFormat';
import { STATUS_LOOKS } from '@screens/orders/statusLooks';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

/** What its owner may know of a motorcycle's open order. */
export function InServiceRow({
  inService,
}: {
  inService: NonNullable<Motorcycle['inService']>;
}): ReactNode {
  const { t } = useTranslation();
  const dates = useDateFormat();
  const { workshopName, status, promisedOn } = inService;
  const expected =
    promisedOn &&
    status !== 'ready' &&
    t('motorcycles.inService.expected', {
      day: dates.day(promisedOn, 'withWeekday'),
    });
  return (
    <ItemRow
      icon={STATUS_LOOKS[status].icon}
      tone={status === 'ready' ? 'success' : 'attention'}
      title={t(`motorcycles.inService.statuses.${status}`)}
      caption={[t('motorcycles.inService.at', { workshopName }), expected]
        .filter(Boolean)
        .join('\n')}
    />
  );
}
