import * as the from '../records';
import { picked } from '../bodies';
import {
  ADMIN,
  ofAnyWorkshop,
  ON_THE_ORDER,
  ORDER_TAKERS,
  route,
  STAFF,
} from '../route';

const work = async id => ({
  kmIn: 12_000,
  complaint: 'No prende',
  lines: [
    {
      kind: 'part',
      itemId: await id(the.item),
      description: 'Aceite',
      qty: 1,
      unitPrice: 32_000,
    },
  ],
});

// prettier-ignore
export const ordersRows = [
  route('GET /orders', ofAnyWorkshop(STAFF)),
  route('GET /orders?customerId=:id', ofAnyWorkshop(STAFF), async id => ({ ids: [await id(the.customer)] })),
  route('POST /orders', ORDER_TAKERS, async id => ({ body: { ...await picked(id), ...await work(id), mechanicId: await id(the.member), appointmentId: await id(the.pastAppointment) } })),
  route('GET /orders/:id', ON_THE_ORDER, async id => ({ ids: [await id(the.order)] })),
  route('PUT /orders/:id', ON_THE_ORDER, async id => ({ ids: [await id(the.order)], body: { ...await work(id), version: 1 } })),
  route('POST /orders/:id/status', ON_THE_ORDER, async id => ({ ids: [await id(the.order)], body: { status: 'delivered' } })),
  route('PUT /orders/:id/mechanic', ADMIN, async id => ({ ids: [await id(the.order)], body: { mechanicId: await id(the.member) } })),
];
