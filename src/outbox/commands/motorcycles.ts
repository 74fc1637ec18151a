import {
  applyEdit,
  bogotaDay,
  careIntervalsSchema,
  formatMileage,
  formatNumber,
  idParamsSchema,
  idSchema,
  motorcycleFieldsOf,
  motorcycleFieldsSchema,
  newMotorcycleSchema,
  USUAL_INTERVALS,
  withCare,
  type Motorcycle,
  type MotorcycleFields,
  type MotorcycleIdentity,
  type StoredMotorcycle,
} from '@guaya/domain';
import { motorcycleCalls } from '@services/motorcycles.service';
import { defineCommand } from '../defineCommand';
import { defineEdit } from '../defineEdit';
import {
  detailsOf,
  labelled,
  type DetailsByField,
  type Formatters,
} from '../details';
import { adding, removing, updating, type Effects } from '../records';

export const queuedMotorcycleSchema = newMotorcycleSchema.safeExtend({
  id: idSchema,
});

/** Changes an owner's motorcycle, and works its reminders out again. */
export function updatingMotorcycle(
  id: string,
  changesTo: (motorcycle: Motorcycle) => Partial<StoredMotorcycle>,
): Effects['motorcycles'] {
  return updating(id, motorcycle =>
    withCare(
      { ...motorcycle, ...changesTo(motorcycle) },
      bogotaDay(new Date()),
    ),
  );
}

function asStored({
  plate,
  brand,
  model,
  year,
  lastOilKm,
  lastOilDate,
  lastInspectionDate,
}: MotorcycleFields): Pick<
  Motorcycle,
  keyof MotorcycleIdentity | 'year' | 'stated'
> {
  return {
    plate,
    brand,
    model,
    year,
    stated: { lastOilKm, lastOilDate, lastInspectionDate },
  };
}

function motorcycleDetails({
  t,
  dates,
}: Formatters): DetailsByField<MotorcycleFields> {
  return {
    plate: labelled(t('customers.fields.plate')),
    brand: labelled(t('customers.fields.brand')),
    model: labelled(t('customers.fields.model')),
    year: labelled(t('motorcycles.form.year')),
    lastOilKm: labelled(t('motorcycles.correction.oilKm'), formatMileage),
    lastOilDate: labelled(t('motorcycles.form.lastOil'), dates.day),
    lastInspectionDate: labelled(
      t('motorcycles.form.lastInspection'),
      dates.day,
    ),
  };
}

export const motorcycleCommands = {
  addMotorcycle: defineCommand({
    schema: queuedMotorcycleSchema,
    request: motorcycle => motorcycleCalls.add(motorcycle),
    ids: ({ id }) => ({ creates: [id] }),
    pending({ id, currentKm, ...fields }) {
      const stored = {
        ...asStored(fields),
        ...USUAL_INTERVALS,
        id,
        odometer: { currentKm, previousKm: null },
        inService: null,
        careRecords: [],
        version: 1,
      };
      return { motorcycles: adding(withCare(stored, bogotaDay(new Date()))) };
    },
    details: (motorcycle, formatters) => [
      ...detailsOf(motorcycleDetails(formatters), motorcycle),
      ...labelled(
        formatters.t('motorcycles.mileage.current'),
        formatMileage,
      )(motorcycle.currentKm),
    ],
    form: () => ['MotorcycleForm', {}],
  }),

  editMotorcycle: defineEdit({
    target: idSchema,
    fields: motorcycleFieldsSchema,
    current: (id, read) =>
      read(motorcycleCalls.one(id)).then(motorcycleFieldsOf),
    request: motorcycleCalls.edit,
    ids: id => ({ changes: [id] }),
    pending: (id, edit) => ({
      motorcycles: updatingMotorcycle(id, motorcycle =>
        asStored(applyEdit(motorcycleFieldsOf(motorcycle), edit)),
      ),
    }),
    details: motorcycleDetails,
    form: motorcycleId => ['MotorcycleForm', { motorcycleId }],
  }),

  editIntervals: defineEdit({
    target: idSchema,
    fields: careIntervalsSchema,
    current: (id, read) => read(motorcycleCalls.one(id)),
    request: motorcycleCalls.setIntervals,
    ids: id => ({ changes: [id] }),
    pending: (id, edit) => ({
      motorcycles: updatingMotorcycle(id, () => edit.to),
    }),
    details: ({ t }) => ({
      oilIntervalKm: labelled(t('motorcycles.intervals.oilKm'), formatNumber),
      oilIntervalDays: labelled(t('motorcycles.intervals.oilDays')),
      inspectionIntervalDays: labelled(
        t('motorcycles.intervals.inspectionDays'),
      ),
    }),
    form: motorcycleId => ['CareIntervals', { motorcycleId }],
  }),

  deleteMotorcycle: defineCommand({
    schema: idParamsSchema,
    request: ({ id }) => motorcycleCalls.remove(id),
    ids: ({ id }) => ({ changes: [id] }),
    pending: ({ id }) => ({ motorcycles: removing(id) }),
    details: () => [],
  }),
};
