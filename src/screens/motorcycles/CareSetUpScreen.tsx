import { FormPage, FormText, LoadedPage, Panel } from '@components';
import { editBetween, isMileageLower, type Motorcycle } from '@guaya/domain';
import { useCloseForm } from '@hooks/common/useCloseForm';
import { useMotorcycle } from '@hooks/motorcycles/useMotorcycles';
import { useCommand } from '@hooks/outbox/useCommand';
import type { RouteProps } from '@navigation/types';
import { ApiError } from '@services/ApiError';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { LastOilSection } from './LastCareFields';
import { careSetUpFormSchema, ownMotorcycleValues } from './motorcycleForms';

function CareSetUpForm({ motorcycle }: { motorcycle: Motorcycle }): ReactNode {
  const { t } = useTranslation();
  const updateMileage = useCommand('updateMileage');
  const editMotorcycle = useCommand('editMotorcycle');
  const close = useCloseForm();
  const { id, plate, stated, version } = motorcycle;

  return (
    <FormPage
      title={t('motorcycles.care.setUp')}
      subtitle={plate}
      schema={careSetUpFormSchema}
      initialValues={{
        ...ownMotorcycleValues(motorcycle),
        isOilUnknown: false,
      }}
      onSubmit={async ({ currentKm, ...oil }) => {
        if (isMileageLower(motorcycle.currentKm, currentKm)) {
          throw new ApiError({ code: 'mileageLower' });
        }
        await updateMileage({ motorcycleId: id, km: currentKm }, plate);
        close(
          await editMotorcycle(
            { target: id, edit: editBetween(stated, oil), version },
            plate,
          ),
        );
      }}
    >
      <Panel>
        <FormText
          autoFocus
          name="currentKm"
          kind="whole"
          label={t('motorcycles.mileage.current')}
          hint={t('motorcycles.mileage.hint')}
          next="lastOilKm"
        />
      </Panel>
      <LastOilSection />
    </FormPage>
  );
}

/** Asks for what a motorcycle lacks before it can have a state. */
export function CareSetUpScreen({ route }: RouteProps<'CareSetUp'>): ReactNode {
  const { t } = useTranslation();
  return (
    <LoadedPage
      title={t('motorcycles.care.setUp')}
      read={useMotorcycle(route.params.motorcycleId)}
    >
      {motorcycle => <CareSetUpForm motorcycle={motorcycle} />}
    </LoadedPage>
  );
}
