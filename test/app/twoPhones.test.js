import { isConflict } from '@outbox/change';
import fc from 'fast-check';
import { newAdmin, newCustomer, newOrder } from '../support/builders';
import { withId } from '../support/commands';
import { CounterPhone } from '../support/CounterPhone';
import { labor } from '../support/orders';
import { server } from '../support/runtime';

const editCustomerField = field => async (counter, text) => {
  const replaced = counter.customer[field];
  await counter.editCustomer({ [field]: text });
  return replaced;
};

/** Each saves a text that is used nowhere else, and answers the text that it was typed over. */
const WRITES = {
  name: editCustomerField('name'),
  address: editCustomerField('address'),
  notes: editCustomerField('notes'),
  async colour(counter, color) {
    const replaced = counter.customer.motorcycles[0].color;
    await counter.editMotorcycle({ color });
    return replaced;
  },
  async addLine(counter, description) {
    const line = withId({ ...labor(1_000), itemId: null, description });
    await counter.editOrder(({ lines }) => ({ lines: [...lines, line] }));
  },
  async renameLine(counter, description) {
    const last = counter.order.lines.at(-1);
    await counter.editOrder(({ lines }) => ({
      lines: lines.map(line =>
        line.id === last.id ? { ...line, description } : line,
      ),
    }));
    return last.description;
  },
  async openOrder(counter, complaint, number) {
    await counter.openOrder({ complaint, kmIn: 12_001 + number });
  },
};

const setError = fault => counter => {
  counter.phone.network.fault = fault;
};

const EVENTS = {
  cut: setError(() => 'dropRequest'),
  loseAnswers: setError(request => !request.startsWith('GET') && 'loseReply'),
  loseReads: setError(request => request.startsWith('GET') && 'dropRequest'),
  reconnect: setError(() => undefined),
  sync: counter => counter.sync(),
  restart: counter => counter.start(),
};

const textsIn = value => JSON.stringify(value).match(/text \d+\./g) ?? [];

/** Plays the steps, reconnects everyone, and answers how things ended. */
async function play(steps, phoneCount) {
  const admin = await newAdmin(server);
  const customer = await newCustomer(admin);
  const order = await newOrder(admin, customer);
  const counters = Array.from(
    { length: phoneCount },
    () => new CounterPhone(customer.id, order.id),
  );
  for (const counter of counters) {
    await counter.start(admin);
    await counter.sync();
  }

  const wanted = new Set();
  for (const [number, { who, action }] of steps.entries()) {
    const counter = counters[who % phoneCount];
    if (action in WRITES) {
      const text = `text ${number}.`;
      wanted.add(text);
      wanted.delete(await WRITES[action](counter, text, number));
    } else if (action in EVENTS) {
      await EVENTS[action](counter);
    } else if (counter.tray.length > 0) {
      const change = counter.tray[number % counter.tray.length];
      const { from = {}, to = change.payload } = change.payload.edit ?? {};
      textsIn(to)
        .filter(text => !textsIn(from).includes(text))
        .forEach(text => wanted.delete(text));
      await counter.runtime.outbox.discard(change);
    }
  }

  for (const counter of [...counters, ...counters]) {
    EVENTS.reconnect(counter);
    await counter.sync();
  }
  const phones = counters.map(counter => ({
    customer: counter.customer,
    order: counter.order,
    tray: counter.tray,
  }));
  counters.forEach(counter => counter.stop());
  const saved = {
    customer: await admin.get(`/customers/${customer.id}`),
    orders: (await admin.get('/orders?limit=100')).items,
  };
  return { wanted: [...wanted], phones, saved };
}

function playMany(phoneCount) {
  const step = fc.record({
    who: fc.nat(1),
    action: fc.constantFrom(
      ...Object.keys({ ...WRITES, ...EVENTS }),
      'discard',
    ),
  });
  const plans = fc.sample(fc.array(step, { minLength: 40, maxLength: 40 }), {
    seed: 11,
    numRuns: 25,
    unbiased: true,
  });
  return plans.reduce(
    async (before, steps) => [...(await before), await play(steps, phoneCount)],
    [],
  );
}

describe('two phones, through edits, cuts, lost answers, discards and restarts', () => {
  let endings;

  beforeAll(async () => {
    endings = await playMany(2);
  });

  test('every saved value ends on the server, or in a tray with its reason', () => {
    for (const { wanted, phones, saved } of endings) {
      const explained = phones
        .flatMap(({ tray }) => tray)
        .filter(({ error }) => error);
      expect(textsIn([saved, explained])).toEqual(
        expect.arrayContaining(wanted),
      );
    }
  });

  test('both end equal to the server', () => {
    for (const { phones, saved } of endings) {
      for (const { customer, order } of phones) {
        expect({
          customer: saved.customer,
          order: saved.orders.at(-1),
        }).toMatchObject({ customer, order });
      }
    }
  });

  test('the runs include real conflicts', () => {
    const trays = endings
      .flatMap(({ phones }) => phones)
      .flatMap(({ tray }) => tray);

    expect(trays.filter(isConflict).length).toBeGreaterThan(10);
  });
});

test('one phone alone never conflicts', async () => {
  const endings = await playMany(1);

  expect(endings.flatMap(({ phones: [{ tray }] }) => tray)).toEqual([]);
});
