import {
  FormDelete,
  FormPage,
  FormText,
  ItemRow,
  LoadedPage,
  Panel,
} from '@components';
import {
  formatMileage,
  motorcycleEditSchema,
  newMotorcycleSchema,
  type Motorcycle,
} from '@guaya/domain';
import { useCloseForm } from '@hooks/closeForm';
import {
  useAddMotorcycle,
  useMotorcycle,
  useMotorcycleChanges,
} from '@hooks/motorcycles';
import { useNewId } from '@hooks/runtime';
import type { RouteProps } from '@navigation/types';
import { StackActions, useNavigation } from '@react-navigation/native';
import { MotorcycleIdentityFields } from '@screens/customers/MotorcycleIdentityFields';
import Gauge from 'lucide-react-native/icons/gauge';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { LastCareFields } from './LastCareFields';

const BLANK_MOTORCYCLE = {
  plate: '',
  brand: '',
  model: '',
  year: '',
  currentKm: '',
  lastOilKm: '',
  lastOilDate: '',
  lastInspectionDate: '',
};

function formValuesOf({
  plate,
  brand,
  model,
  year,
  stated,
  version,
}: Motorcycle): object {
  return {
    plate,
    brand,
    model,
    year: String(year),
    lastOilKm: String(stated.lastOilKm),
    lastOilDate: stated.lastOilDate,
    lastInspectionDate: stated.lastInspectionDate ?? '',
    version,
  };
}

function NewMotorcycleForm(): ReactNode {
  const { t } = useTranslation();
  const id = useNewId();
  const add = useAddMotorcycle();
  const close = useCloseForm();
  return (
    <FormPage
      title={t('motorcycles.add')}
      schema={newMotorcycleSchema}
      initialValues={{ ...BLANK_MOTORCYCLE, id }}
      onSubmit={(motorcycle, draft) => add(motorcycle, draft).then(close)}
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
  const { edit, remove } = useMotorcycleChanges(motorcycle);
  const close = useCloseForm();
  return (
    <FormPage
      title={t('motorcycles.edit')}
      schema={motorcycleEditSchema}
      initialValues={formValuesOf(motorcycle)}
      onSubmit={(fields, draft) => edit(fields, draft).then(close)}
    >
      <Panel>
        <MotorcycleIdentityFields next="year" />
        <FormText name="year" kind="whole" label={t('motorcycles.form.year')} />
        <ItemRow
          icon={Gauge}
          title={formatMileage(motorcycle.currentKm)}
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
        onDelete={remove}
        onDeleted={() => navigation.dispatch(StackActions.popToTop())}
      />
    </FormPage>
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
