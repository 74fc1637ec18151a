import {
  Banner,
  FormPage,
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
import { useCloseForm } from '@hooks/closeForm';
import { useMotorcycle, useMotorcycleChanges } from '@hooks/motorcycles';
import type { RouteProps } from '@navigation/types';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

function IntervalsForm({ motorcycle }: { motorcycle: Motorcycle }): ReactNode {
  const { t } = useTranslation();
  const close = useCloseForm();
  const { setIntervals } = useMotorcycleChanges(motorcycle);
  return (
    <FormPage
      title={t('motorcycles.intervals.title')}
      subtitle={motorcycle.plate}
      schema={careIntervalsSchema}
      initialValues={{
        oilIntervalKm: String(motorcycle.oilIntervalKm),
        oilIntervalDays: String(motorcycle.oilIntervalDays),
        inspectionIntervalDays: String(motorcycle.inspectionIntervalDays),
      }}
      onSubmit={(intervals, draft) =>
        setIntervals(intervals, draft).then(close)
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
    </FormPage>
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
