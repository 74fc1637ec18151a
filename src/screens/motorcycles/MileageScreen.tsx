import {
  FormPage,
  FormText,
  ItemRow,
  LoadedPage,
  Panel,
  PlateBadge,
} from '@components';
import {
  bogotaDay,
  formatMileage,
  mileageSchemaFrom,
  motorcycleName,
  type Mileage,
  type Motorcycle,
} from '@guaya/domain';
import { useCloseForm } from '@hooks/common/useCloseForm';
import { useMotorcycle } from '@hooks/motorcycles/useMotorcycles';
import { useCommand } from '@hooks/outbox/useCommand';
import { useRefusedPayload } from '@hooks/outbox/useRefusedChange';
import { mileageLabel } from '@i18n/care';
import type { RouteProps } from '@navigation/types';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { MileageMistakePanel } from './MileageMistakePanel';
import { useMileageCheck } from './useMileageCheck';

function MileageForm({ motorcycle }: { motorcycle: Motorcycle }): ReactNode {
  const { t } = useTranslation();
  const close = useCloseForm();
  const { id: motorcycleId, plate, currentKm } = motorcycle;
  const update = useCommand('updateMileage');
  const refused = useRefusedPayload('updateMileage');
  const check = useMileageCheck(motorcycle);

  async function submit({ km }: Mileage): Promise<void> {
    if (check.letsThrough({ km, date: bogotaDay(new Date()) })) {
      close(
        await update({ motorcycleId, km }, `${plate} · ${formatMileage(km)}`),
      );
    }
  }

  return (
    <FormPage
      title={t('motorcycles.mileage.update')}
      schema={mileageSchemaFrom(currentKm)}
      initialValues={{ km: String(refused?.km ?? '') }}
      onSubmit={submit}
    >
      <Panel>
        <ItemRow
          leading={<PlateBadge plate={motorcycle.plate} />}
          title={motorcycleName(motorcycle)}
          caption={t('motorcycles.mileage.last', {
            reading: mileageLabel(t, currentKm),
          })}
        />
        <FormText
          autoFocus
          name="km"
          kind="whole"
          label={t('motorcycles.mileage.current')}
          hint={t('motorcycles.mileage.hint')}
        />
      </Panel>
      {currentKm !== null && (
        <MileageMistakePanel motorcycle={motorcycle} currentKm={currentKm} />
      )}
      {check.question}
    </FormPage>
  );
}

export function MileageScreen({ route }: RouteProps<'Mileage'>): ReactNode {
  const { t } = useTranslation();
  const read = useMotorcycle(route.params.motorcycleId);
  return (
    <LoadedPage title={t('motorcycles.mileage.update')} read={read}>
      {motorcycle => <MileageForm motorcycle={motorcycle} />}
    </LoadedPage>
  );
}
