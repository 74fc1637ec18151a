import {
  OPEN_STATUSES,
  type Customer,
  type NewOrder,
  type Order,
  type OrderEdit,
  type OrderQuery,
  type OrderStatus,
} from '@guaya/domain';
import { orderCalls } from '@services/orders.service';
import { useTranslation } from 'react-i18next';
import { useListedRecord } from './listedRecord';
import {
  POLL_MS,
  usePages,
  useRemember,
  type PagedRead,
  type Read,
} from './reads';
import { useStoreState } from './runtime';
import { useSave, useSend, type SaveForm } from './writes';

/** Open orders are polled, since the admin and the mechanics move them for each other. */
export function useOrders(query: Partial<OrderQuery>): PagedRead<Order> {
  const isLive = ['open', ...OPEN_STATUSES].includes(query.status ?? '');
  return usePages(orderCalls.list(query), {
    refetchInterval: isLive ? POLL_MS : undefined,
  });
}

export function useOrder(id: string): Read<Order> {
  return useListedRecord(id, {
    one: orderCalls.one(id),
    list: orderCalls.list({}),
  });
}

/** Shows the order that a write answered with, ahead of the next read. */
function useShowAnswer(): <Answer extends Order | null>(
  order: Answer,
) => Answer {
  const remember = useRemember();
  return order => {
    if (order) {
      remember(orderCalls.one(order.id), order);
    }
    return order;
  };
}

export function useOpenOrder(customer: Customer): SaveForm<NewOrder, Order> {
  const save = useSave();
  const show = useShowAnswer();
  return (order, draft) =>
    save({
      kind: 'order',
      title: customer.name,
      call: orderCalls.open(order),
      draft,
    }).then(show);
}

export function useEditOrder(order: Order): SaveForm<OrderEdit, Order> {
  const { t } = useTranslation();
  const save = useSave();
  const show = useShowAnswer();
  return (edit, draft) =>
    save({
      kind: 'order',
      title: `${t('orders.numbered', { number: order.number })} · ${order.plate}`,
      call: orderCalls.edit(order.id, edit),
      draft,
    }).then(show);
}

export function useHasUnsentEdit(id: string): boolean {
  return useStoreState(state =>
    state.outbox.some(
      ({ call, refusal }) => call.path.includes(id) && !refusal,
    ),
  );
}

export function useMoveOrder({
  id,
  version,
}: Order): (status: OrderStatus) => Promise<Order> {
  const send = useSend();
  const show = useShowAnswer();
  return status =>
    send(
      // A delivery charges a total, which has to be the one on the screen.
      orderCalls.move(
        id,
        status === 'delivered' ? { status, version } : { status },
      ),
    ).then(show);
}

export function useAssignOrder(
  id: string,
): (mechanicId: string | null) => Promise<Order> {
  const send = useSend();
  const show = useShowAnswer();
  return mechanicId => send(orderCalls.assign(id, mechanicId)).then(show);
}
