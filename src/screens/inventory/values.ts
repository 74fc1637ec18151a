import {
  formatNumber,
  formatPhone,
  type InventoryItem,
  type Supplier,
} from '@guaya/domain';

/** What a form shows for an item. What is not known is blank. */
export function itemValues({
  qty,
  minQty = 0,
  cost = 0,
  price,
  ...item
}: Partial<InventoryItem>): object {
  return {
    id: item.id,
    name: item.name ?? '',
    sku: item.sku ?? '',
    qty: qty === undefined ? '' : formatNumber(qty),
    minQty: formatNumber(minQty),
    cost: formatNumber(cost),
    price: price === undefined ? '' : formatNumber(price),
    supplierId: item.supplierId ?? null,
    supplierName: item.supplierName ?? null,
  };
}

export function supplierValues({
  id,
  name = '',
  contact,
  phone,
}: Partial<Supplier>): object {
  return { id, name, contact: contact ?? '', phone: formatPhone(phone) };
}
