import {
  EditFormPage,
  FormDelete,
  FormPage,
  FormText,
  ItemRow,
  LoadedPage,
  Panel,
} from '@components';
import { motorcycleFieldsOf, type Motorcycle } from '@guaya/domain';
import { useCloseForm } from '@hooks/common/useCloseForm';
import { useNewId } from '@hooks/common/useNewId';
import { useMotorcycle } from '@hooks/motorcycles/useMotorcycles';
import { useCommand } from '@hooks/outbox/useCommand';
import { useRefusedPayload } from '@hooks/outbox/useRefusedChange';
import { mileageLabel } from '@i18n/care';
import type { RouteProps } from '@navigation/types';
import { StackActions, useNavigation } from '@react-navigation/native';
import { MotorcycleIdentityFields } from '@screens/customers/MotorcycleIdentityFields';
import Gauge from 'lucide-react-native/icons/gauge';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { LastCareFields } from './LastCareFields';
import {
  fullMotorcycleFormSchema,
  motorcycleEditFormSchema,
  ownMotorcycleValues,
} from './motorcycleForms';

function NewMotorcycleForm(): ReactNode {
  const { t } = useTranslation();
  const id = useNewId();
  const add = useCommand('addMotorcycle');
  const refused = useRefusedPayload('addMotorcycle');
  const close = useCloseForm();
  return (
    <FormPage
      title={t('motorcycles.add')}
      schema={fullMotorcycleFormSchema}
      initialValues={ownMotorcycleValues(refused ?? { id })}
      onSubmit={motorcycle => add(motorcycle, motorcycle.plate).then(close)}
    >
      <Panel>
        <MotorcycleIdentityFields next="year" />
        <FormText
          name="year"
          kind="whole"
          label={t('motorcycles.form.year')}
          next="currentKm"
        />
        <FormText
          name="currentKm"
          kind="whole"
          label={t('motorcycles.mileage.current')}
          hint={t('motorcycles.mileage.hint')}
          next="lastOilKm"
        />
      </Panel>
      <LastCareFields />
    </FormPage>
  );
}

function MotorcycleEditForm({
  motorcycle,
}: {
  motorcycle: Motorcycle;
}): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const edit = useCommand('editMotorcycle');
  const remove = useCommand('deleteMotorcycle');
  const close = useCloseForm();
  return (
    <EditFormPage
      title={t('motorcycles.edit')}
      schema={motorcycleEditFormSchema}
      record={motorcycleFieldsOf(motorcycle)}
      valuesOf={ownMotorcycleValues}
      onSubmit={(change, { plate }) =>
        edit({ ...change, target: motorcycle.id }, plate).then(close)
      }
    >
      <Panel>
        <MotorcycleIdentityFields next="year" />
        <FormText
          name="year"
          kind="whole"
          optional
          label={t('motorcycles.form.year')}
        />
        <ItemRow
          icon={Gauge}
          title={mileageLabel(t, motorcycle.currentKm)}
          caption={t('motorcycles.mileage.update')}
          onPress={() =>
            navigation.navigate('Mileage', { motorcycleId: motorcycle.id })
          }
        />
      </Panel>
      <LastCareFields motorcycle={motorcycle} />
      <FormDelete
        label={t('motorcycles.form.delete')}
        consequence={t('motorcycles.form.deleteBody', {
          plate: motorcycle.plate,
        })}
        onDelete={() => remove({ id: motorcycle.id }, motorcycle.plate)}
        onDeleted={() => navigation.dispatch(StackActions.popToTop())}
      />
    </EditFormPage>
  );
}

function SavedMotorcycleForm({
  motorcycleId,
}: {
  motorcycleId: string;
}): ReactNode {
  const { t } = useTranslation();
  const read = useMotorcycle(motorcycleId);
  return (
    <LoadedPage title={t('motorcycles.edit')} read={read}>
      {motorcycle => <MotorcycleEditForm motorcycle={motorcycle} />}
    </LoadedPage>
  );
}

export function MotorcycleFormScreen({
  route,
}: RouteProps<'MotorcycleForm'>): ReactNode {
  const { motorcycleId } = route.params;
  return motorcycleId ? (
    <SavedMotorcycleForm motorcycleId={motorcycleId} />
  ) : (
    <NewMotorcycleForm />
  );
}
