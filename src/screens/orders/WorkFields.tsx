import { FormText, FormTick, Panel } from '@components';
import { formatMileage } from '@guaya/domain';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { LinesField } from './LinesField';

/** What a new order and an edited one both ask for. */
export function WorkFields({ lastKm }: { lastKm?: number | null }): ReactNode {
  const { t } = useTranslation();
  return (
    <>
      <Panel>
        <FormText
          name="kmIn"
          next="complaint"
          kind="whole"
          label={t('orders.kmIn')}
          hint={
            lastKm
              ? t('orders.lastKm', { km: formatMileage(lastKm) })
              : undefined
          }
        />
        <FormText
          name="complaint"
          kind="paragraph"
          label={t('orders.complaint')}
          placeholder={t('orders.examples.complaint')}
        />
        <FormTick name="isOilChange" label={t('orders.oilChange')} />
      </Panel>
      <LinesField />
    </>
  );
}
