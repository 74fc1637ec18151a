import {
  Banner,
  EditFormPage,
  FormText,
  LoadedPage,
  Panel,
  SectionHeading,
} from '@components';
import {
  careIntervalsSchema,
  SOON_DAYS,
  SOON_KM,
  type Motorcycle,
} from '@guaya/domain';
import { useCloseForm } from '@hooks/common/useCloseForm';
import { useMotorcycle } from '@hooks/motorcycles/useMotorcycles';
import { useCommand } from '@hooks/outbox/useCommand';
import type { RouteProps } from '@navigation/types';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

function IntervalsForm({ motorcycle }: { motorcycle: Motorcycle }): ReactNode {
  const { t } = useTranslation();
  const close = useCloseForm();
  const save = useCommand('editIntervals');
  return (
    <EditFormPage
      title={t('motorcycles.intervals.title')}
      subtitle={motorcycle.plate}
      schema={careIntervalsSchema}
      record={motorcycle}
      valuesOf={saved => ({
        oilIntervalKm: String(saved.oilIntervalKm),
        oilIntervalDays: String(saved.oilIntervalDays),
        inspectionIntervalDays: String(saved.inspectionIntervalDays),
      })}
      // Intervals have no version, so they are always merged first.
      onSubmit={({ edit }) =>
        save(
          { edit, version: null, target: motorcycle.id },
          motorcycle.plate,
        ).then(close)
      }
    >
      <SectionHeading title={t('motorcycles.types.oil')} />
      <Panel>
        <FormText
          name="oilIntervalKm"
          kind="whole"
          label={t('motorcycles.intervals.oilKm')}
          next="oilIntervalDays"
        />
        <FormText
          name="oilIntervalDays"
          kind="whole"
          label={t('motorcycles.intervals.oilDays')}
          hint={t('motorcycles.intervals.oilHint')}
          next="inspectionIntervalDays"
        />
      </Panel>
      <SectionHeading title={t('motorcycles.types.inspection')} />
      <Panel>
        <FormText
          name="inspectionIntervalDays"
          kind="whole"
          label={t('motorcycles.intervals.inspectionDays')}
        />
      </Panel>
      <Banner
        message={t('motorcycles.intervals.notice', {
          km: SOON_KM,
          days: SOON_DAYS,
        })}
      />
    </EditFormPage>
  );
}

export function CareIntervalsScreen({
  route,
}: RouteProps<'CareIntervals'>): ReactNode {
  const { t } = useTranslation();
  const read = useMotorcycle(route.params.motorcycleId);
  return (
    <LoadedPage title={t('motorcycles.intervals.title')} read={read}>
      {motorcycle => <IntervalsForm motorcycle={motorcycle} />}
    </LoadedPage>
  );
}
