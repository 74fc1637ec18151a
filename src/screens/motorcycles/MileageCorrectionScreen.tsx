import { Banner, FormPage, FormText, LoadedPage, Panel } from '@components';
import {
  formatMileage,
  mileageCorrectionSchema,
  type Motorcycle,
} from '@guaya/domain';
import { useCloseForm } from '@hooks/common/useCloseForm';
import { useDateFormat } from '@hooks/common/useDateFormat';
import { useMotorcycle } from '@hooks/motorcycles/useMotorcycles';
import { useCommand } from '@hooks/outbox/useCommand';
import type { RouteProps } from '@navigation/types';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

interface CorrectionFormProps {
  motorcycle: Motorcycle;
  typedKm: string;
}

function CorrectionForm({
  motorcycle,
  typedKm,
}: CorrectionFormProps): ReactNode {
  const { t } = useTranslation();
  const dates = useDateFormat();
  const close = useCloseForm();
  const mistypedKm = motorcycle.currentKm ?? 0;
  const correct = useCommand('correctMileage');
  const { lastOilKm, lastOilDate } = motorcycle.stated;
  return (
    <FormPage
      title={t('motorcycles.correction.title')}
      subtitle={motorcycle.plate}
      schema={mileageCorrectionSchema}
      initialValues={{
        mistypedKm,
        currentKm: typedKm,
        lastOilKm: String(lastOilKm ?? ''),
      }}
      // It replaces the reading that the banner names, even one that arrived after the form opened.
      onSubmit={correction =>
        correct(
          {
            motorcycleId: motorcycle.id,
            correction: { ...correction, mistypedKm },
          },
          motorcycle.plate,
        ).then(close)
      }
    >
      <Banner
        tone="attention"
        message={t('motorcycles.correction.replaces', {
          reading: formatMileage(mistypedKm),
        })}
      />
      <Panel>
        <FormText
          name="currentKm"
          kind="whole"
          label={t('motorcycles.correction.km')}
          hint={t('motorcycles.mileage.hint')}
          next="lastOilKm"
        />
        {lastOilDate && (
          <FormText
            name="lastOilKm"
            kind="whole"
            label={t('motorcycles.correction.oilKm')}
            hint={t('motorcycles.correction.oilHint', {
              date: dates.day(lastOilDate),
            })}
          />
        )}
      </Panel>
    </FormPage>
  );
}

export function MileageCorrectionScreen({
  route,
}: RouteProps<'MileageCorrection'>): ReactNode {
  const { t } = useTranslation();
  const { motorcycleId, typedKm } = route.params;
  const read = useMotorcycle(motorcycleId);
  return (
    <LoadedPage title={t('motorcycles.correction.title')} read={read}>
      {motorcycle => (
        <CorrectionForm motorcycle={motorcycle} typedKm={typedKm} />
      )}
    </LoadedPage>
  );
}
