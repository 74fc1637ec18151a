import {
  Banner,
  FormCheckbox,
  FormDay,
  FormPhrases,
  FormText,
  Panel,
  SectionHeading,
  useFormField,
} from '@components';
import {
  asksForOilChange,
  bogotaDay,
  formatMileage,
  isDoubtfulKmIn,
  parseNumber,
} from '@guaya/domain';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { LinesField } from './LinesField';

interface WorkFieldsProps {
  /** The reading that the typed mileage is checked against. */
  lastKm: number | null | undefined;
  focusKm?: boolean;
}

function KmField({ lastKm, focusKm }: WorkFieldsProps): ReactNode {
  const { t } = useTranslation();
  const km = parseNumber(useFormField<string>('kmIn').value);
  const [isTyping, setTyping] = useState(false);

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
        autoFocus={focusKm && km === null}
        onFocusChange={setTyping}
      />
      {!isHalfTyped && lastKm && km && isDoubtfulKmIn(lastKm, km) ? (
        <Banner tone="attention" message={t('orders.doubtfulKm')} />
      ) : null}
    </>
  );
}

function ComplaintFields(): ReactNode {
  const { t } = useTranslation();
  const oilChange = useFormField<boolean>('isOilChange');

  function followOilChip(phrase: string, isAdded: boolean): void {
    if (asksForOilChange(phrase)) {
      oilChange.setValue(isAdded);
    }
  }

  return (
    <>
      <FormPhrases
        name="complaint"
        phrases={t('appointments.reasons.visit', { returnObjects: true })}
        label={t('orders.complaint')}
        placeholder={t('orders.examples.complaint')}
        onToggle={followOilChip}
      />
      <FormCheckbox name="isOilChange" label={t('orders.oilChange')} />
    </>
  );
}

/** What a new order and an edited one both ask for. */
export function WorkFields({ lastKm, focusKm }: WorkFieldsProps): ReactNode {
  const { t } = useTranslation();
  return (
    <>
      <Panel>
        {/* An input takes the focus only as it mounts. */}
        <KmField key={String(focusKm)} lastKm={lastKm} focusKm={focusKm} />
        <ComplaintFields />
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
