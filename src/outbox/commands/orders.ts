import {
  applyEdit,
  bookMileageAfter,
  formatMileage,
  formatNumber,
  formatPesos,
  idSchema,
  newOrderSchema,
  orderFieldsOf,
  orderFieldsSchema,
  orderTotal,
  UNNUMBERED,
  withKnownStock,
  type Customer,
  type LineFields,
  type Order,
  type OrderFields,
  type OrderLine,
} from '@guaya/domain';
import { orderCalls } from '@services/orders.service';
import { z } from 'zod';
import { defineCommand, type PendingContext } from '../defineCommand';
import { defineEdit } from '../defineEdit';
import {
  detailsOf,
  labelled,
  yesOrNo,
  type DetailsByField,
  type Formatters,
} from '../details';
import { adding, updating } from '../records';
import { arrivingFor } from './appointments';
import { updatingCustomerMotorcycle } from './customerMotorcycles';

export const queuedOrderSchema = newOrderSchema.required({ id: true });

/** The name is only for showing the order while it waits. */
const openingSchema = queuedOrderSchema.extend({
  mechanicName: z.string().nullable(),
});
type Opening = z.output<typeof openingSchema>;

function lineText({ description, qty, unitPrice }: LineFields): string {
  return `${description} · ${formatNumber(qty)} × ${formatPesos(unitPrice)}`;
}

function orderDetails({ t, dates }: Formatters): DetailsByField<OrderFields> {
  return {
    kmIn: labelled(t('orders.kmIn'), formatMileage),
    complaint: labelled(t('orders.complaint')),
    isOilChange: labelled(t('orders.oilChange'), yesOrNo(t)),
    lines(lines, before = []) {
      const everyLine = new Map(
        [...before, ...lines].map(line => [line.id, line]),
      );
      return [...everyLine.values()].flatMap(({ id, kind }) =>
        labelled(t(`orders.kinds.${kind}`), lineText)(
          lines.find(line => line.id === id),
          before.find(line => line.id === id),
        ),
      );
    },
    deposit: labelled(t('orders.sums.deposit'), formatPesos),
    promisedOn: labelled(t('orders.promisedOn'), dates.day),
  };
}

function pricedLines(
  lines: LineFields[],
  known: OrderLine[],
): Pick<Order, 'lines' | 'total'> {
  return { total: orderTotal(lines), lines: withKnownStock(lines, known) };
}

function expectedOrder(
  opening: Opening,
  { user, savedAt, customerById }: PendingContext,
): Order | undefined {
  const customer = customerById(opening.customerId);
  const motorcycle = customer?.motorcycles.find(
    ({ id }) => id === opening.motorcycleId,
  );
  return (
    customer &&
    motorcycle && {
      ...opening,
      ...pricedLines(opening.lines, []),
      ...(user.role === 'mechanic' && {
        mechanicId: user.id,
        mechanicName: user.name,
      }),
      workshopId: user.workshopId ?? '',
      number: UNNUMBERED,
      status: 'received',
      customerName: customer.name,
      customerPhone: customer.phone,
      customerOtherPhones: customer.otherPhones,
      customerAddress: customer.address,
      plate: motorcycle.plate,
      brand: motorcycle.brand,
      model: motorcycle.model,
      link: motorcycle.linked ? 'linked' : 'unlinked',
      createdAt: savedAt,
      deliveredAt: null,
      isMechanicDeactivated: false,
      receiptKey: null,
      receiptIsCurrent: false,
      version: 1,
    }
  );
}

function withVisit(
  customers: Customer[],
  opening: Opening,
  lastVisitAt: string,
): Customer[] {
  const noteVisit = updating<Customer>(opening.customerId, customer => ({
    ...customer,
    lastVisitAt,
  }));
  const noteArrival = updatingCustomerMotorcycle(opening, motorcycle => ({
    ...motorcycle,
    orderStatus: 'received',
    currentKm: bookMileageAfter(motorcycle.currentKm, opening.kmIn),
  }));
  return noteArrival(noteVisit(customers));
}

export const orderCommands = {
  openOrder: defineCommand({
    schema: openingSchema,
    request: opening => orderCalls.open(opening),
    ids: ({ id, appointmentId, customerId, motorcycleId, lines }) => ({
      creates: [id],
      changes: [appointmentId],
      needs: [customerId, motorcycleId, ...lines.map(({ itemId }) => itemId)],
    }),
    pending: (opening, context) => ({
      orders(orders) {
        const order = expectedOrder(opening, context);
        return order ? adding(order)(orders) : orders;
      },
      customers: customers => withVisit(customers, opening, context.savedAt),
      appointments: arrivingFor(
        { ...opening, plate: expectedOrder(opening, context)?.plate },
        context,
      ),
    }),
    details: (opening, formatters) =>
      detailsOf(orderDetails(formatters), opening),
    form: ({ customerId }) => ['NewOrder', { customerId }],
  }),

  editOrder: defineEdit({
    target: idSchema,
    fields: orderFieldsSchema,
    current: (id, read) => read(orderCalls.one(id)).then(orderFieldsOf),
    request: orderCalls.edit,
    ids: (id, { lines = [] }) => ({
      changes: [id],
      needs: lines.map(({ itemId }) => itemId),
    }),
    pending: (id, edit) => ({
      orders: updating(id, order => {
        const fields = applyEdit(orderFieldsOf(order), edit);
        return {
          ...order,
          ...fields,
          ...pricedLines(fields.lines, order.lines),
        };
      }),
    }),
    details: orderDetails,
    form: orderId => ['EditOrder', { orderId }],
  }),
};
