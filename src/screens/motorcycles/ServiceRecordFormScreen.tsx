import { EditFormPage, FormDelete, FormPage, LoadedPage } from '@components';
import {
  bogotaDay,
  careRecordSchema,
  serviceRecordFieldsSchema,
  type Day,
  type Motorcycle,
  type NewServiceRecord,
} from '@guaya/domain';
import { useCloseForm } from '@hooks/common/useCloseForm';
import { useNewId } from '@hooks/common/useNewId';
import { useMotorcycle } from '@hooks/motorcycles/useMotorcycles';
import { useServiceRecord } from '@hooks/motorcycles/useServiceRecords';
import { useCommand } from '@hooks/outbox/useCommand';
import { useRefusedPayload } from '@hooks/outbox/useRefusedChange';
import { recordTypeLabel } from '@i18n/care';
import type { RouteProps } from '@navigation/types';
import { queuedRecordSchema } from '@outbox/commands/serviceRecords';
import { useNavigation } from '@react-navigation/native';
import { useFormikContext } from 'formik';
import type { TFunction } from 'i18next';
import { useEffect, useEffectEvent, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ServiceRecordInputs } from './ServiceRecordInputs';
import { useMileageCheck } from './useMileageCheck';

function formValuesOf({
  km,
  cost,
  ...record
}: Omit<NewServiceRecord, 'km'> & { km: number | null }): object {
  return {
    ...record,
    km: String(km ?? ''),
    cost: cost > 0 ? String(cost) : '',
  };
}

function trayTitle(t: TFunction, { plate }: Motorcycle, type: string): string {
  return `${plate} · ${recordTypeLabel(t, type)}`;
}

/** The form starts with today's mileage, which does not hold for another day. */
function AskMileageOfOtherDays(): null {
  const { values, initialValues, setFieldValue } = useFormikContext<{
    date: Day;
    km: string;
  }>();
  const clearIfUntouched = useEffectEvent(() => {
    if (values.date !== initialValues.date && values.km === initialValues.km) {
      setFieldValue('km', '');
    }
  });
  useEffect(() => clearIfUntouched(), [values.date]);
  return null;
}
function NewRecord({
  motorcycle,
  type = '',
}: {
  motorcycle: Motorcycle;
  type?: string;
}): ReactNode {
  const { t } = useTranslation();
  const id = useNewId();
  const add = useCommand('addServiceRecord');
  const refused = useRefusedPayload('addServiceRecord');
  const close = useCloseForm();
  const check = useMileageCheck(motorcycle);
  const blank = {
    id,
    type,
    date: bogotaDay(new Date()),
    km: motorcycle.currentKm,
    cost: 0,
    notes: '',
  };

  return (
    <FormPage
      title={t('motorcycles.history.add')}
      subtitle={motorcycle.plate}
      schema={queuedRecordSchema}
      initialValues={formValuesOf(refused?.record ?? blank)}
      onSubmit={async record => {
        if (check.letsThrough(record)) {
          close(
            await add(
              { motorcycleId: motorcycle.id, record },
              trayTitle(t, motorcycle, record.type),
            ),
          );
        }
      }}
    >
      <ServiceRecordInputs />
      <AskMileageOfOtherDays />
      {check.question}
    </FormPage>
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
  const edit = useCommand('editServiceRecord');
  const remove = useCommand('deleteServiceRecord');
  const close = useCloseForm();
  const check = useMileageCheck(motorcycle);
  const ids = { motorcycleId: motorcycle.id, recordId };
  const title = t('motorcycles.record.edit');

  return (
    <LoadedPage title={title} read={read}>
      {record => (
        <EditFormPage
          title={title}
          subtitle={motorcycle.plate}
          schema={serviceRecordFieldsSchema}
          record={record}
          valuesOf={formValuesOf}
          onSubmit={async (change, { km, date, type }) => {
            const isReadingUnchanged = km === record.km && date === record.date;
            if (
              isReadingUnchanged ||
              check.letsThrough({ id: recordId, km, date })
            ) {
              const target = { ...ids, known: careRecordSchema.parse(record) };
              close(
                await edit(
                  { ...change, target },
                  trayTitle(t, motorcycle, type),
                ),
              );
            }
          }}
        >
          <ServiceRecordInputs />
          <FormDelete
            label={t('motorcycles.record.delete')}
            consequence={t('motorcycles.record.deleteBody')}
            onDelete={() => remove(ids, trayTitle(t, motorcycle, record.type))}
            onDeleted={navigation.goBack}
          />
          {check.question}
        </EditFormPage>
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
