import type { Order, OrderQuery, OrderStatus } from '@guaya/domain';
import { useIsOnline } from '@hooks/common/useIsOnline';
import { useRuntime } from '@hooks/common/useRuntime';
import { useCachedList } from '@hooks/data/useCachedList';
import { useListedRecord } from '@hooks/data/useListedRecord';
import {
  usePages,
  useSetQueryData,
  type PagedRead,
  type Read,
} from '@hooks/data/useRead';
import { useSearchPages } from '@hooks/data/useSearchPages';
import { useSend } from '@hooks/data/useSend';
import { useCommand, type Save } from '@hooks/outbox/useCommand';
import { toApiError } from '@services/ApiError';
import { orderCalls } from '@services/orders.service';

export function useOrders(query: Partial<OrderQuery>): PagedRead<Order> {
  return usePages(orderCalls.list(query), {
    shows: {
      kind: 'orders',
      status: query.status,
      parentId: query.motorcycleId ?? query.customerId,
    },
  });
}

export function useOrderSearch(q: string): PagedRead<Order> {
  const read = useSearchPages(orderCalls.list({ q }), { kind: 'orders', q });
  // What the cache finds comes from several lists, each in its own order.
  const data = read.data
    ?.slice()
    .sort(
      (one, other) => Date.parse(other.createdAt) - Date.parse(one.createdAt),
    );
  return { ...read, data };
}

/** Undefined while it loads, and for a mechanic to whom it is not assigned. */
export function useOpenOrderOf(motorcycleId: string): Order | undefined {
  const filter = { motorcycleId, status: 'open' } as const;
  const read = useOrders(filter);
  const cached = useCachedList(orderCalls.list(filter), {
    kind: 'orders',
    status: 'open',
    parentId: motorcycleId,
  });
  return (read.data ?? cached)?.[0];
}

export function useOrder(id: string): Read<Order> {
  return useListedRecord(id, {
    kind: 'orders',
    one: orderCalls.one(id),
    list: orderCalls.list({}),
  });
}

/** Shows the order that a write answered with, ahead of the next read. */
function useShowAnswer(): <Answer extends Order | undefined>(
  order: Answer,
) => Answer {
  const setQueryData = useSetQueryData();
  return order => {
    if (order) {
      setQueryData(orderCalls.one(order.id), order);
    }
    return order;
  };
}

/** Reads the order again, since a colleague may have changed it. With no answer, `shown` stands. */
export function useLatestOrder(shown: Order): () => Promise<Order> {
  const { client } = useRuntime();
  const isOnline = useIsOnline();
  const show = useShowAnswer();
  return async () => {
    try {
      return isOnline
        ? show(await client.send(orderCalls.one(shown.id)))
        : shown;
    } catch (error) {
      if (toApiError(error).isRefusal) {
        throw error;
      }
      return shown;
    }
  };
}

/** The answer brings the order's number and version, which only the server knows. */
export function useOrderCommand<Type extends 'openOrder' | 'editOrder'>(
  type: Type,
): Save<Type> {
  const save = useCommand(type);
  const show = useShowAnswer();
  return async (payload, title) => {
    const result = await save(payload, title);
    show(result.answer);
    return result;
  };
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
