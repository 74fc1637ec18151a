import {
  applyEdit,
  careRecordSchema,
  formatMileage,
  formatPesos,
  idSchema,
  newServiceRecordSchema,
  serviceRecordFieldsSchema,
  type CareRecord,
  type ServiceRecord,
  type ServiceRecordFields,
} from '@guaya/domain';
import { recordTypeLabel } from '@i18n/care';
import { motorcycleCalls } from '@services/motorcycles.service';
import { z } from 'zod';
import { defineCommand } from '../defineCommand';
import { defineEdit } from '../defineEdit';
import {
  detailsOf,
  labelled,
  type DetailsByField,
  type Formatters,
} from '../details';
import { adding, removing, updating } from '../records';
import { updatingMotorcycle } from './motorcycles';

export const queuedRecordSchema = newServiceRecordSchema.required({ id: true });

const recordIdsSchema = z.object({
  motorcycleId: idSchema,
  recordId: idSchema,
});

function recordDetails({
  t,
  dates,
}: Formatters): DetailsByField<ServiceRecordFields> {
  return {
    type: labelled(t('motorcycles.record.type'), type =>
      recordTypeLabel(t, type),
    ),
    date: labelled(t('motorcycles.record.date'), dates.day),
    km: labelled(t('motorcycles.record.km'), formatMileage),
    cost: labelled(t('motorcycles.record.cost'), formatPesos),
    notes: labelled(t('motorcycles.record.notes')),
  };
}

export const serviceRecordCommands = {
  addServiceRecord: defineCommand({
    schema: z.object({ motorcycleId: idSchema, record: queuedRecordSchema }),
    request: ({ motorcycleId, record }) =>
      motorcycleCalls.addRecord(motorcycleId, record),
    ids: ({ motorcycleId, record }) => ({
      creates: [record.id],
      changes: [motorcycleId],
    }),
    pending: ({ motorcycleId, record }) => ({
      serviceRecords: adding<ServiceRecord>({
        ...record,
        motorcycleId,
        source: 'manual',
        workshopId: null,
        workshopName: null,
        orderId: null,
        version: 1,
      }),
      motorcycles: updatingMotorcycle(motorcycleId, motorcycle => ({
        careRecords: adding<CareRecord>({ ...record, countsAsMileage: true })(
          motorcycle.careRecords,
        ),
      })),
    }),
    details: ({ record }, formatters) =>
      detailsOf(recordDetails(formatters), record),
    form: ({ motorcycleId }) => ['ServiceRecordForm', { motorcycleId }],
  }),

  editServiceRecord: defineEdit({
    // What reminders need of it, in case the edit turns it into an oil change.
    target: recordIdsSchema.extend({ known: careRecordSchema }),
    fields: serviceRecordFieldsSchema,
    current: ({ motorcycleId, recordId }, read) =>
      read(motorcycleCalls.record(motorcycleId, recordId)),
    request: ({ motorcycleId, recordId }, body) =>
      motorcycleCalls.editRecord(motorcycleId, recordId, body),
    ids: ({ motorcycleId, recordId }) => ({
      changes: [motorcycleId, recordId],
    }),
    pending({ motorcycleId, recordId, known }, edit) {
      const edited = applyEdit(known, edit);
      return {
        serviceRecords: updating(recordId, record => applyEdit(record, edit)),
        motorcycles: updatingMotorcycle(motorcycleId, motorcycle => ({
          careRecords: [
            edited,
            ...removing<CareRecord>(recordId)(motorcycle.careRecords),
          ],
        })),
      };
    },
    details: recordDetails,
    form: ({ motorcycleId, recordId }) => [
      'ServiceRecordForm',
      { motorcycleId, recordId },
    ],
  }),

  deleteServiceRecord: defineCommand({
    schema: recordIdsSchema,
    request: ({ motorcycleId, recordId }) =>
      motorcycleCalls.removeRecord(motorcycleId, recordId),
    ids: ({ motorcycleId, recordId }) => ({
      changes: [motorcycleId, recordId],
    }),
    pending: ({ motorcycleId, recordId }) => ({
      serviceRecords: removing(recordId),
      motorcycles: updatingMotorcycle(motorcycleId, ({ careRecords }) => ({
        careRecords: removing<CareRecord>(recordId)(careRecords),
      })),
    }),
    details: () => [],
  }),
};
