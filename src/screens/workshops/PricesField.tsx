import {
  AppText,
  FormText,
  Panel,
  SectionHeading,
  useFormField,
} from '@components';
import { priceOf } from '@guaya/domain';
import { useServiceLabel } from '@hooks/workshops/useWorkshopLabels';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

export interface PriceRow {
  service: string;
  /** As typed. */
  price: string;
}

/** The form holds a row for each service that is offered, priced or not. */
export function priceRows(services: string[], rows: PriceRow[]): PriceRow[] {
  return services.map(service => ({
    service,
    price: priceOf(rows, service) ?? '',
  }));
}

export function PricesField(): ReactNode {
  const { t } = useTranslation();
  const serviceLabel = useServiceLabel();
  const { value: rows } = useFormField<PriceRow[]>('prices');

  if (rows.length === 0) {
    return null;
  }
  return (
    <>
      <SectionHeading title={t('workshops.prices.title')} />
      <Panel>
        <AppText variant="caption">{t('workshops.prices.hint')}</AppText>
        {rows.map(({ service }, index) => (
          <FormText
            key={service}
            name={`prices.${index}.price`}
            next={rows[index + 1] && `prices.${index + 1}.price`}
            kind="whole"
            label={t('workshops.prices.field', {
              service: serviceLabel(service),
            })}
            placeholder={t('workshops.prices.none')}
          />
        ))}
      </Panel>
    </>
  );
}
