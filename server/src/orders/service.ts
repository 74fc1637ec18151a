import {
  isOpenStatus,
  statusesAfter,
  type NewOrder,
  type Order,
  type OrderEdit,
  type StatusChange,
} from '@guaya/domain';
import { receiveForOrder } from '../appointments/arrivals';
import type { WorkshopContext } from '../customers/context';
import type { Db } from '../database/db';
import { HttpError } from '../http/HttpError';
import { checkVersion } from '../http/writes';
import { settleDelivery } from './delivery';
import { tellOwnerItIsReady } from './linkedOwner';
import {
  getOrder,
  insertOrder,
  noteMileage,
  noteVisit,
  setMechanic,
  setStatus,
  updateOrder,
} from './queries';
import { checkItems, checkMechanic, checkMotorcycle } from './references';
import type { OrderScope } from './scope';

function checkOpen(order: Order): void {
  if (!isOpenStatus(order.status)) {
    throw new HttpError(409, 'orderClosed');
  }
}

export async function openOrder(
  context: WorkshopContext,
  id: string,
  order: NewOrder,
): Promise<void> {
  const { db, workshopId } = context;
  await checkMotorcycle(context, order);
  await checkMechanic(db, workshopId, order.mechanicId);
  await checkItems(context, order.lines);
  const appointmentId = await receiveForOrder(context, order);
  await insertOrder(context, id, { ...order, appointmentId });
  await noteVisit(context, order.customerId);
  await noteMileage(context, order.motorcycleId, order.kmIn);
}

export async function editOrder(
  context: WorkshopContext,
  scope: OrderScope,
  id: string,
  edit: OrderEdit,
): Promise<Order> {
  const order = await getOrder(context.db, scope, id);
  checkOpen(order);
  checkVersion(order, edit.version);
  const fields = { ...order, ...edit };
  await checkItems(context, fields.lines);
  await updateOrder(context.db, id, fields);
  if (fields.kmIn !== order.kmIn) {
    await noteMileage(context, order.motorcycleId, fields.kmIn, order.kmIn);
  }
  return getOrder(context.db, scope, id);
}

export async function moveOrder(
  db: Db,
  scope: OrderScope,
  id: string,
  { status, version }: StatusChange,
  now: Date,
): Promise<Order> {
  const order = await getOrder(db, scope, id);
  if (order.status === status) {
    return order;
  }
  checkOpen(order);
  checkVersion(order, version);
  if (!statusesAfter(order.status).includes(status)) {
    throw new HttpError(422, 'statusMovesForward');
  }
  await setStatus(db, id, status, now);
  if (status === 'ready') {
    await tellOwnerItIsReady(db, order);
  }
  if (status === 'delivered') {
    await settleDelivery(db, scope.workshopId, order, now);
  }
  return getOrder(db, scope, id);
}

export async function assignOrder(
  db: Db,
  scope: OrderScope,
  id: string,
  mechanicId: string | null,
): Promise<Order> {
  await checkMechanic(db, scope.workshopId, mechanicId);
  checkOpen(await getOrder(db, scope, id));
  await setMechanic(db, id, mechanicId);
  return getOrder(db, scope, id);
}
