export function labor(unitPrice, qty = 1) {
  return { kind: 'labor', description: 'Mano de obra', qty, unitPrice };
}

export function part(item, qty) {
  return {
    kind: 'part',
    itemId: item.id,
    description: item.name,
    qty,
    unitPrice: item.price,
  };
}

export function moveTo(staff, order, status) {
  return staff.post(`/orders/${order.id}/status`, { status });
}
