import { FormDelete, LoadedPage } from '@components';
import {
  bogotaDay,
  newServiceRecordSchema,
  serviceRecordEditSchema,
  type CareType,
  type Motorcycle,
} from '@guaya/domain';
import { useOdometer } from '@hooks/mileage';
import { useMotorcycle } from '@hooks/motorcycles';
import { useNewId } from '@hooks/runtime';
import {
  useAddServiceRecord,
  useServiceRecord,
  useServiceRecordChanges,
} from '@hooks/serviceRecords';
import type { RouteProps } from '@navigation/types';
import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ServiceRecordForm } from './ServiceRecordForm';

function NewRecord({
  motorcycle,
  type,
}: {
  motorcycle: Motorcycle;
  type: CareType | undefined;
}): ReactNode {
  const { t } = useTranslation();
  const id = useNewId();
  const { currentKm } = useOdometer(motorcycle);
  const add = useAddServiceRecord(motorcycle);
  return (
    <ServiceRecordForm
      title={t('motorcycles.history.add')}
      motorcycle={motorcycle}
      schema={newServiceRecordSchema}
      initialValues={{
        id,
        type: type ?? '',
        date: bogotaDay(new Date()),
        km: String(currentKm),
        cost: '',
        notes: '',
      }}
      save={add}
    />
  );
}

function SavedRecord({
  motorcycle,
  recordId,
}: {
  motorcycle: Motorcycle;
  recordId: string;
}): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const read = useServiceRecord(motorcycle.id, recordId);
  const { edit, remove } = useServiceRecordChanges(motorcycle, recordId);
  const title = t('motorcycles.record.edit');
  return (
    <LoadedPage title={title} read={read}>
      {({ type, date, km, cost, notes, version }) => (
        <ServiceRecordForm
          title={title}
          motorcycle={motorcycle}
          schema={serviceRecordEditSchema}
          initialValues={{
            type,
            date,
            km: String(km),
            cost: cost > 0 ? String(cost) : '',
            notes,
            version,
          }}
          save={edit}
        >
          <FormDelete
            label={t('motorcycles.record.delete')}
            consequence={t('motorcycles.record.deleteBody')}
            onDelete={() => remove(type)}
            onDeleted={navigation.goBack}
          />
        </ServiceRecordForm>
      )}
    </LoadedPage>
  );
}

export function ServiceRecordFormScreen({
  route,
}: RouteProps<'ServiceRecordForm'>): ReactNode {
  const { t } = useTranslation();
  const { motorcycleId, recordId, type } = route.params;
  const read = useMotorcycle(motorcycleId);
  return (
    <LoadedPage title={t('motorcycles.history.title')} read={read}>
      {motorcycle =>
        recordId ? (
          <SavedRecord motorcycle={motorcycle} recordId={recordId} />
        ) : (
          <NewRecord motorcycle={motorcycle} type={type} />
        )
      }
    </LoadedPage>
  );
}
