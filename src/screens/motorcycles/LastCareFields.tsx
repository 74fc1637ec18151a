import {
  FormCheckbox,
  FormDay,
  FormText,
  ItemRow,
  Panel,
  SectionHeading,
  useFormField,
} from '@components';
import { bogotaDay, type Motorcycle } from '@guaya/domain';
import { useDateFormat } from '@hooks/common/useDateFormat';
import { mileageLabel } from '@i18n/care';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

interface LastCareProps {
  /** The one being edited. */
  motorcycle?: Motorcycle;
}

function FromHistory({ value }: { value: string }): ReactNode {
  const { t } = useTranslation();
  return <ItemRow title={value} caption={t('motorcycles.form.fromHistory')} />;
}

function LastOilFields({ motorcycle }: LastCareProps): ReactNode {
  const { t } = useTranslation();
  const dates = useDateFormat();
  const isUnknown = useFormField<boolean>('isOilUnknown').value;
  const { lastOilDate, lastOilKm = null, stated } = motorcycle ?? {};
  if (
    lastOilDate &&
    (lastOilDate !== stated?.lastOilDate || lastOilKm !== stated.lastOilKm)
  ) {
    return (
      <FromHistory
        value={`${dates.day(lastOilDate)} · ${mileageLabel(t, lastOilKm)}`}
      />
    );
  }
  return (
    <>
      {!isUnknown && (
        <>
          <FormText
            name="lastOilKm"
            kind="whole"
            label={t('motorcycles.form.lastOilKm')}
          />
          <FormDay
            name="lastOilDate"
            max={bogotaDay(new Date())}
            label={t('motorcycles.form.lastOilDate')}
            hint={t('motorcycles.form.lastOilHint')}
          />
        </>
      )}
      <FormCheckbox
        name="isOilUnknown"
        label={t('motorcycles.form.oilUnknown')}
      />
    </>
  );
}

export function LastOilSection({ motorcycle }: LastCareProps): ReactNode {
  const { t } = useTranslation();
  return (
    <>
      <SectionHeading title={t('motorcycles.form.lastOil')} />
      <Panel>
        <LastOilFields motorcycle={motorcycle} />
      </Panel>
    </>
  );
}

function LastInspectionField({ motorcycle }: LastCareProps): ReactNode {
  const { t } = useTranslation();
  const dates = useDateFormat();
  const last = motorcycle?.lastInspectionDate;
  if (last && last !== motorcycle.stated.lastInspectionDate) {
    return <FromHistory value={dates.day(last)} />;
  }
  return (
    <FormDay
      optional
      name="lastInspectionDate"
      max={bogotaDay(new Date())}
      label={t('motorcycles.form.lastInspectionDate')}
      hint={t('motorcycles.form.lastInspectionHint')}
    />
  );
}

/** What the reminders count from. Once the history holds something newer, that rules. */
export function LastCareFields({ motorcycle }: LastCareProps): ReactNode {
  const { t } = useTranslation();
  return (
    <>
      <LastOilSection motorcycle={motorcycle} />
      <SectionHeading title={t('motorcycles.form.lastInspection')} />
      <Panel>
        <LastInspectionField motorcycle={motorcycle} />
      </Panel>
    </>
  );
}
