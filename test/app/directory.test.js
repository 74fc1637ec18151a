import { bogotaDay, plusDays } from '@guaya/domain';
import { act, screen, waitFor } from '@testing-library/react-native';
import { dateFormat } from '../../src/i18n/dates';
import { fakePhone } from '../fakes/phone';
import { fill, openApp, see, server, tap, waitUntilGone } from '../support/app';
import {
  WORKSHOP,
  newAdmin,
  newMotorcycle,
  newOwner,
} from '../support/builders';

const SEARCH = 'Workshop, place or service';

// The server is shared, so these workshops are far from every other test's.
const IN_PASTO = { lat: 1.2, lon: -77.27, at: new Date().toISOString() };
const CLOSED_DAY = plusDays(bogotaDay(new Date()), 10);

const everyDay = stretches =>
  Object.fromEntries(Object.keys(WORKSHOP.hours).map(day => [day, stretches]));

let owner;

beforeAll(async () => {
  owner = await newOwner(server);
  await newMotorcycle(owner);
  const alwaysOpen = await newAdmin(server, {
    name: 'Galeras Centro',
    address: 'Calle 18 # 25-10',
    city: 'Pasto',
    lat: 1.21,
    lon: -77.27,
    phone: '315 555 0118',
    services: ['brakes', 'Tapicería'],
    prices: [{ service: 'brakes', price: 25_000 }],
    hours: everyDay([{ from: '00:00', to: '24:00' }]),
  });
  await alwaysOpen.put('/workshop/closures', {
    opensOnHolidays: true,
    closedDates: [{ from: CLOSED_DAY, to: CLOSED_DAY, note: 'Carnaval' }],
  });
  await newAdmin(server, {
    name: 'Galeras Norte',
    city: 'Pasto',
    lat: 1.23,
    lon: -77.27,
    services: ['tyres'],
    hours: everyDay([]),
  });
  await newAdmin(server, {
    name: 'Galeras Frontera',
    address: 'Carrera 6 # 12-40',
    city: 'Ipiales',
    lat: 0.825,
    lon: -77.641,
  });
});

async function openDirectory(
  phone = fakePhone({ lastFix: IN_PASTO, currentFix: IN_PASTO }),
) {
  await openApp({ as: owner, phone, tab: 'Directory' });
  return phone;
}

async function openListing() {
  const phone = await openDirectory();
  await tap(/Galeras Centro/);
  await see('Next free time');
  return phone;
}

async function namesShown() {
  return (await screen.findAllByText(/^Galeras/)).map(
    name => name.props.children,
  );
}

test('workshops are listed nearest first, with their distance', async () => {
  await openDirectory();

  expect(await namesShown()).toEqual([
    'Galeras Centro',
    'Galeras Norte',
    'Galeras Frontera',
  ]);
  expect(screen.getByText('1,1 km from you')).toBeOnTheScreen();
});

test.each([
  ['Tyres', 'Galeras Norte', 'Galeras Centro'],
  ['Open now', 'Galeras Centro', 'Galeras Norte'],
])('the %s filter keeps %s and drops %s', async (filter, kept, dropped) => {
  await openDirectory();
  await see(dropped);

  await tap(new RegExp(`^${filter}$`));

  await waitUntilGone(dropped);
  expect(await see(kept)).toBeOnTheScreen();
});

test('a filter on a slow connection shows a spinner, not the last list', async () => {
  const phone = await openDirectory();
  await see('Galeras Centro');
  phone.network.fault = () => 'hang';

  await tap(/^Tyres$/);

  expect(await screen.findByLabelText(/^Loading/)).toBeOnTheScreen();
  expect(screen.queryByText('Galeras Centro')).toBeNull();
});

test('a card gives the next free time, and the price of the service typed', async () => {
  await openDirectory();

  await fill(SEARCH, 'pastillas pasto');

  await see('From $ 25.000');
  expect(
    screen.getByRole('button', { name: /Galeras Centro/ }),
  ).toHaveTextContent(/Free time: (today|tomorrow)/);
});

test('the list says which word it had to leave out', async () => {
  await openDirectory();

  await fill(SEARCH, 'anganoy pasto');

  expect(await see(/No results with “anganoy”/)).toBeOnTheScreen();
});

test('typing part of a name narrows the list', async () => {
  await openDirectory();
  await see('Galeras Centro');

  await fill(SEARCH, 'galeras fron');

  await waitUntilGone('Galeras Centro');
  expect(await namesShown()).toEqual(['Galeras Frontera']);
});

test('coming back to the tab measures from where the rider is now', async () => {
  const phone = await openDirectory();
  await see('1,1 km from you');
  await tap('Menu');
  phone.lastFix = phone.currentFix = { ...IN_PASTO, lat: 1.23 };

  await tap('Workshops');

  await see('50 m from you');
  expect(
    screen.getByRole('button', { name: /Galeras Norte/ }),
  ).toHaveTextContent(/50 m/);
});

test('offline and somewhere else, the last list is still there', async () => {
  const phone = await openDirectory();
  await see('Galeras Centro');
  await waitFor(() =>
    expect([...phone.stored.values()].join()).toContain('Galeras'),
  );
  await phone.network.setOnline(false);
  phone.lastFix = phone.currentFix = { ...IN_PASTO, lat: 1.3 };

  await openApp({ phone });
  await tap('Workshops');

  expect(await see('315 555 0118')).toBeOnTheScreen();
});

test('a slow GPS fix does not undo the area that was chosen meanwhile', async () => {
  let deliverFix;
  const currentFix = new Promise(resolve => (deliverFix = resolve));
  await openDirectory(fakePhone({ lastFix: null, currentFix }));
  await fill(SEARCH, 'ipiales');
  await tap(/See workshops in this area/);

  await act(async () => deliverFix(IN_PASTO));

  expect(await see('Near Ipiales')).toBeOnTheScreen();
});

describe('with location denied', () => {
  test('searching for an area takes over', async () => {
    await openDirectory(fakePhone({ locationPermission: 'denied' }));
    await see(/search by city or address/);

    await fill(SEARCH, 'kr 6 ipiales');
    await tap(/See workshops in this area/);

    await see('50 m from Carrera 6 # 12-40');
    expect((await namesShown())[0]).toBe('Galeras Frontera');
  });

  test('a lasting refusal leads to Settings', async () => {
    const phone = await openDirectory(
      fakePhone({ locationPermission: 'blocked' }),
    );

    await tap('Allow location in settings');

    await waitFor(() => expect(phone.opened).toEqual(['app settings']));
  });
});

describe('the map', () => {
  test("a pin brings up its workshop's card", async () => {
    await openDirectory();
    await tap('Show map');

    await tap('Pin Galeras Norte');

    expect(await namesShown()).toEqual(['Galeras Norte']);
  });

  test('it leaves out the workshops of other cities', async () => {
    await openDirectory();

    await tap('Show map');

    expect(await screen.findAllByLabelText(/^Pin /)).toHaveLength(2);
  });

  test('it shows the workshops of a typed city', async () => {
    await openDirectory();
    await fill(SEARCH, 'ipiales');
    await see('See workshops in this area');

    await tap('Show map');

    await screen.findByLabelText('Pin Galeras Frontera');
    expect(screen.getAllByLabelText(/^Pin /)).toHaveLength(1);
  });

  test('a build without one offers the list only', async () => {
    const phone = fakePhone({ lastFix: IN_PASTO, currentFix: IN_PASTO });
    phone.device.PinMap = null;

    await openDirectory(phone);

    await see('Galeras Centro');
    expect(screen.queryByLabelText('Show map')).toBeNull();
  });
});

describe("a workshop's page", () => {
  test('Call dials the workshop', async () => {
    const phone = await openListing();

    await tap('Call');

    await waitFor(() => expect(phone.opened).toEqual(['tel:+573155550118']));
  });

  test('Send inquiry opens the inquiry form', async () => {
    await openListing();

    await tap('Send inquiry');

    expect(await see('What would you like to ask?')).toBeOnTheScreen();
  });

  test('booking on a closed date gives the reason in place of slots', async () => {
    await openListing();
    await tap('Book appointment');

    await tap(
      `${dateFormat('en').day(CLOSED_DAY, 'withWeekday')}, no free times`,
    );

    expect(
      await screen.findByRole('alert', { name: 'Closed: Carnaval' }),
    ).toBeOnTheScreen();
    expect(screen.queryByText('Morning')).toBeNull();
  });
});
