import { screen } from '@testing-library/react-native';
import { openApp, see, tap, waitUntilGone } from '../support/app';
import {
  decide,
  inTwoDays,
  newAlwaysOpen,
  newConfirmed,
  newRequest,
  newRider,
  reread,
} from '../support/appointments';
import { openAppointment } from '../support/appointmentScreens';
import { newItem, newMechanic, newOrder } from '../support/builders';
import { newLuz } from '../support/customers';
import { server } from '../support/runtime';

const NINE = inTwoDays('09:00');

let admin, rider, appointment;

beforeEach(async () => {
  [admin, rider] = await Promise.all([newAlwaysOpen(server), newRider(server)]);
  appointment = await newConfirmed(rider, admin, NINE);
});

test('someone who comes early for an oil change gets an order with it ticked', async () => {
  await openAppointment(admin, appointment);

  await tap('Came early');

  expect(
    await screen.findByRole(/checkbox|switch/, {
      name: /Includes an oil change/,
    }),
  ).toBeChecked();
});

test('a motorcycle that has changed hands since is named with its new owner', async () => {
  const luz = await newLuz(admin);
  const { customerId, customerMotorcycleId } = appointment;
  await admin.post(
    `/customers/${customerId}/motorcycles/${customerMotorcycleId}/transfer`,
    { toCustomerId: luz.id },
  );
  await openAppointment(admin, appointment);

  await tap('Came early');

  expect(await see(/HJK21E is now registered to Luz/)).toBeVisible();
});

test('"done" can be undone', async () => {
  await decide(admin, appointment, 'done');
  await openAppointment(admin, appointment);

  await tap('Undo');

  await waitUntilGone('Undo');
  expect((await reread(admin, appointment)).status).toBe('confirmed');
});

describe('someone at the counter who may not create orders', () => {
  let counter;

  beforeEach(async () => {
    counter = await newMechanic(admin, { canManageAppointments: true });
  });

  test('has five tabs, the agenda among them', async () => {
    await openApp({ as: counter });

    await screen.findByRole('tab', { name: 'Agenda' });

    expect(screen.getAllByRole('tab')).toHaveLength(5);
  });

  test('opens the inventory from the menu', async () => {
    const { name } = await newItem(admin);
    await openApp({ as: counter, tab: 'More' });

    await tap(/Inventory/);

    expect(await see(name)).toBeVisible();
  });

  test('sees a request leave the inbox when a colleague answers it', async () => {
    const request = await newRequest(rider, admin, inTwoDays('15:00'));
    await openApp({ as: counter });
    await tap('1 request to confirm');
    await see('Accept');

    await decide(admin, request, 'confirm');

    expect(await see('You are up to date')).toBeVisible();
  });

  test('notes an arrival without an order', async () => {
    await openAppointment(counter, appointment);

    await tap('Came early');

    expect(await see(/No order is open for it/)).toBeVisible();
  });

  test("is not led to an order that is someone else's", async () => {
    const customer = await admin.get(`/customers/${appointment.customerId}`);
    await newOrder(admin, customer, { appointmentId: appointment.id });

    await openAppointment(counter, appointment);

    await see(/their order was opened/);
    expect(screen.queryByText('See the order')).toBeNull();
  });
});
