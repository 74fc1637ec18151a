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

export function tryToMove(staff, order, status) {
  return staff.try('POST', `/orders/${order.id}/status`, { status });
}

export function tryToEdit(staff, order, fields) {
  return staff.try('PUT', `/orders/${order.id}`, { ...order, ...fields });
}

export async function numbersListed(staff, query = '') {
  const { items } = await staff.get(`/orders?${query}`);
  return items.map(order => order.number);
}

export async function bookMileage(staff, customer) {
  const { motorcycles } = await staff.get(`/customers/${customer.id}`);
  return motorcycles[0].currentKm;
}
