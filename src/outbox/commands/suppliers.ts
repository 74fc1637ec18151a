import {
  applyEdit,
  formatPhone,
  idParamsSchema,
  idSchema,
  newSupplierSchema,
  supplierFieldsSchema,
  type SupplierFields,
} from '@guaya/domain';
import { supplierCalls } from '@services/suppliers.service';
import { defineCommand } from '../defineCommand';
import { defineEdit } from '../defineEdit';
import {
  detailsOf,
  labelled,
  type DetailsByField,
  type Formatters,
} from '../details';
import { adding, removing, updating } from '../records';

export const queuedSupplierSchema = newSupplierSchema.required({ id: true });

function supplierDetails({ t }: Formatters): DetailsByField<SupplierFields> {
  return {
    name: labelled(t('inventory.fields.name')),
    contact: labelled(t('inventory.suppliers.contact')),
    phone: labelled(t('inventory.suppliers.phone'), formatPhone),
  };
}

export const supplierCommands = {
  addSupplier: defineCommand({
    schema: queuedSupplierSchema,
    request: supplier => supplierCalls.add(supplier),
    ids: ({ id }) => ({ creates: [id] }),
    pending: (supplier, { user }) => ({
      suppliers: adding({
        ...supplier,
        workshopId: user.workshopId ?? '',
        version: 1,
      }),
    }),
    details: (supplier, formatters) =>
      detailsOf(supplierDetails(formatters), supplier),
    form: () => ['NewSupplier', undefined],
  }),

  editSupplier: defineEdit({
    target: idSchema,
    fields: supplierFieldsSchema,
    current: (id, read) => read(supplierCalls.one(id)),
    request: supplierCalls.edit,
    ids: id => ({ changes: [id] }),
    pending: (id, edit) => ({
      suppliers: updating(id, supplier => applyEdit(supplier, edit)),
    }),
    details: supplierDetails,
    form: supplierId => ['EditSupplier', { supplierId }],
  }),

  deleteSupplier: defineCommand({
    schema: idParamsSchema,
    request: ({ id }) => supplierCalls.remove(id),
    ids: ({ id }) => ({ changes: [id] }),
    pending: ({ id }) => ({ suppliers: removing(id) }),
    details: () => [],
  }),
};
