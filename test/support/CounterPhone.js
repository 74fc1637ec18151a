import { orderFieldsOf } from '@guaya/domain';
import { isPending } from '@outbox/change';
import { withChanges } from '@outbox/pending';
import { persistCache } from '@runtime/queryCache';
import { orderCalls } from '@services/orders.service';
import { fakePhone } from '../fakes/phone';
import { save, saveEdit, trayOf, withId } from './commands';
import { motorcycleRefOf } from './customers';
import { startRuntime } from './runtime';

/** A workshop's phone without its screens, which edits one customer and one order as its forms would. */
export class CounterPhone {
  phone = fakePhone();

  constructor(customerId, orderId) {
    Object.assign(this, { customerId, orderId });
  }

  get tray() {
    return trayOf(this.runtime);
  }

  get customer() {
    return this.runtime.book.current.byId(this.customerId);
  }

  get order() {
    const { queryClient, account, book } = this.runtime;
    const saved = queryClient.getQueryData(['orders']);
    const viewpoint = { user: account.user, customerById: book.known.byId };
    return withChanges(
      { kind: 'orders' },
      [saved],
      this.tray.filter(isPending),
      viewpoint,
    ).find(({ id }) => id === this.orderId);
  }

  /** Signs in, or restarts without `as`. */
  async start(as) {
    await this.runtime?.outbox.flush();
    this.stop();
    this.runtime = await startRuntime(this.phone, as);
    this.stopPersisting = await persistCache(
      this.runtime.queryClient,
      this.runtime.userData,
    );
    await this.runtime.book.open();
  }

  stop() {
    this.stopPersisting?.();
    this.runtime?.outbox.close();
  }

  /** Sends what waits and reads again, as far as the network allows. */
  async sync() {
    const { outbox, book, queryClient, client } = this.runtime;
    await outbox.flush();
    await book.catchUp().catch(() => {});
    await queryClient.prefetchQuery({
      queryKey: ['orders'],
      queryFn: () => client.send(orderCalls.one(this.orderId)),
      staleTime: 0,
      networkMode: 'always',
      meta: { shows: { kind: 'orders', id: this.orderId } },
    });
  }

  editCustomer(changes) {
    return saveEdit(this.runtime, 'editCustomer', this.customer, changes);
  }

  editMotorcycle(changes) {
    const { customer } = this;
    return saveEdit(
      this.runtime,
      'editCustomerMotorcycle',
      customer.motorcycles[0],
      changes,
      motorcycleRefOf(customer),
    );
  }

  editOrder(changesTo) {
    const fields = orderFieldsOf(this.order);
    return saveEdit(
      this.runtime,
      'editOrder',
      fields,
      changesTo(fields),
      this.orderId,
    );
  }

  openOrder(fields) {
    return save(
      this.runtime,
      'openOrder',
      withId({
        ...motorcycleRefOf(this.customer),
        lines: [],
        mechanicName: null,
        ...fields,
      }),
    );
  }
}
