import {
  Banner,
  FormDay,
  FormText,
  FormCheckbox,
  Panel,
  SectionHeading,
  useFormField,
} from '@components';
import {
  bogotaDay,
  formatMileage,
  isDoubtfulKmIn,
  parseNumber,
  type CustomerMotorcycle,
} from '@guaya/domain';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { LinesField } from './LinesField';

interface WorkFieldsProps {
  /** Those that the form chooses among. The chosen one's mileage is the hint. */
  motorcycles?: CustomerMotorcycle[];
}

function KmField({ motorcycles }: WorkFieldsProps): ReactNode {
  const { t } = useTranslation();
  const { value: chosenId } = useFormField<string>('motorcycleId');
  const km = parseNumber(useFormField<string>('kmIn').value);
  const [isTyping, setTyping] = useState(false);
  const lastKm = motorcycles?.find(({ id }) => id === chosenId)?.currentKm;
  const isHalfTyped = isTyping && String(km).length < String(lastKm).length;
  return (
    <>
      <FormText
        name="kmIn"
        next="complaint"
        kind="whole"
        label={t('orders.kmIn')}
        hint={
          lastKm ? t('orders.lastKm', { km: formatMileage(lastKm) }) : undefined
        }
        onFocusChange={setTyping}
      />
      {!isHalfTyped && lastKm && km && isDoubtfulKmIn(lastKm, km) ? (
        <Banner tone="attention" message={t('orders.doubtfulKm')} />
      ) : null}
    </>
  );
}

/** What a new order and an edited one both ask for. */
export function WorkFields({ motorcycles }: WorkFieldsProps): ReactNode {
  const { t } = useTranslation();
  return (
    <>
      <Panel>
        <KmField motorcycles={motorcycles} />
        <FormText
          name="complaint"
          kind="paragraph"
          label={t('orders.complaint')}
          placeholder={t('orders.examples.complaint')}
        />
        <FormCheckbox name="isOilChange" label={t('orders.oilChange')} />
      </Panel>
      <LinesField />
      <SectionHeading title={t('orders.agreed')} />
      <Panel>
        <FormText
          name="deposit"
          kind="whole"
          label={t('orders.sums.deposit')}
          optional
        />
        <FormDay
          name="promisedOn"
          label={t('orders.promisedOn')}
          min={bogotaDay(new Date())}
          optional
        />
      </Panel>
    </>
  );
}
