import {
  applyEdit,
  formatNumber,
  formatPesos,
  idParamsSchema,
  idSchema,
  itemFieldsSchema,
  newItemSchema,
  type InventoryItem,
  type ItemFields,
} from '@guaya/domain';
import { inventoryCalls } from '@services/inventory.service';
import { defineCommand } from '../defineCommand';
import { defineEdit } from '../defineEdit';
import {
  detailsOf,
  labelled,
  type DetailsByField,
  type Formatters,
} from '../details';
import { adding, removing, updating } from '../records';

export const queuedItemSchema = newItemSchema.required({ id: true });

function itemDetails({ t }: Formatters): DetailsByField<ItemFields> {
  return {
    name: labelled(t('inventory.fields.name')),
    sku: labelled(t('inventory.fields.sku')),
    qty: labelled(t('inventory.fields.qty'), formatNumber),
    minQty: labelled(t('inventory.fields.minQty'), formatNumber),
    cost: labelled(t('inventory.fields.cost'), formatPesos),
    price: labelled(t('inventory.fields.price'), formatPesos),
    supplierId: (id, before) =>
      id || before
        ? labelled(t('inventory.fields.supplier'))(
            t(id ? 'outbox.chosen' : 'inventory.suppliers.none'),
          )
        : [],
  };
}

function withLowFlag(item: Omit<InventoryItem, 'low'>): InventoryItem {
  return { ...item, low: item.qty <= item.minQty };
}

export const itemCommands = {
  addItem: defineCommand({
    schema: queuedItemSchema,
    request: item => inventoryCalls.add(item),
    ids: ({ id, supplierId }) => ({ creates: [id], needs: [supplierId] }),
    pending: (item, { user }) => ({
      items: adding(
        withLowFlag({
          ...item,
          workshopId: user.workshopId ?? '',
          supplierName: null,
          version: 1,
        }),
      ),
    }),
    details: (item, formatters) => detailsOf(itemDetails(formatters), item),
    form: () => ['NewItem', undefined],
  }),

  editItem: defineEdit({
    target: idSchema,
    fields: itemFieldsSchema,
    current: (id, read) => read(inventoryCalls.item(id)),
    request: inventoryCalls.edit,
    ids: (id, { supplierId }) => ({ changes: [id], needs: [supplierId] }),
    pending: (id, edit) => ({
      items: updating(id, item => withLowFlag(applyEdit(item, edit))),
    }),
    details: itemDetails,
    form: itemId => ['EditItem', { itemId }],
  }),

  deleteItem: defineCommand({
    schema: idParamsSchema,
    request: ({ id }) => inventoryCalls.remove(id),
    ids: ({ id }) => ({ changes: [id] }),
    pending: ({ id }) => ({ items: removing(id) }),
    details: () => [],
  }),
};
