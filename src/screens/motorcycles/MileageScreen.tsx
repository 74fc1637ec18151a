import {
  ActionButton,
  AppText,
  FormPage,
  FormText,
  ItemRow,
  LoadedPage,
  Panel,
  PlateBadge,
} from '@components';
import {
  formatMileage,
  mileageSchemaFrom,
  type Mileage,
  type Motorcycle,
} from '@guaya/domain';
import { useCloseForm } from '@hooks/closeForm';
import { useAnnounce } from '@hooks/announcements';
import {
  useMotorcycle,
  useMotorcycleChanges,
  useOdometer,
} from '@hooks/motorcycles';
import type { RouteProps } from '@navigation/types';
import type { Draft } from '@store/outbox.slice';
import Undo2 from 'lucide-react-native/icons/undo-2';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useJumpCheck } from './useJumpCheck';

function UndoPanel({ motorcycle }: { motorcycle: Motorcycle }): ReactNode {
  const { t } = useTranslation();
  const announce = useAnnounce();
  const { currentKm, previousKm } = useOdometer(motorcycle);
  const { undoMileage } = useMotorcycleChanges(motorcycle);
  if (previousKm === null) {
    return null;
  }

  async function undo(): Promise<void> {
    if (await undoMileage({ km: currentKm })) {
      announce(t('motorcycles.mileage.undone'));
    }
  }

  return (
    <Panel>
      <AppText>
        {t('motorcycles.mileage.undoBody', {
          from: formatMileage(previousKm),
          to: formatMileage(currentKm),
        })}
      </AppText>
      <ActionButton
        look="outline"
        icon={Undo2}
        label={t('motorcycles.mileage.undo')}
        onPress={undo}
      />
    </Panel>
  );
}

function MileageForm({ motorcycle }: { motorcycle: Motorcycle }): ReactNode {
  const { t } = useTranslation();
  const close = useCloseForm();
  const { currentKm } = useOdometer(motorcycle);
  const { updateMileage } = useMotorcycleChanges(motorcycle);
  const jump = useJumpCheck(motorcycle);

  async function submit(mileage: Mileage, draft: Draft): Promise<void> {
    if (jump.letsThrough(mileage.km)) {
      close(await updateMileage(mileage, draft));
    }
  }

  return (
    <FormPage
      title={t('motorcycles.mileage.update')}
      schema={mileageSchemaFrom(currentKm)}
      initialValues={{ km: '' }}
      onSubmit={submit}
    >
      <Panel>
        <ItemRow
          leading={<PlateBadge plate={motorcycle.plate} />}
          title={`${motorcycle.brand} ${motorcycle.model}`}
          caption={t('motorcycles.mileage.last', {
            reading: formatMileage(currentKm),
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
      <UndoPanel motorcycle={motorcycle} />
      {jump.question}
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
