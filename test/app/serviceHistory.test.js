import { screen, waitFor } from '@testing-library/react-native';
import { fill, openApp, see, server, tap } from '../support/app';
import { newAdmin, newCustomer, newOrder } from '../support/builders';
import { linkByCode } from '../support/customers';
import { daysAgo, newRider, openGarage, pickDay } from '../support/garage';
import { moveTo } from '../support/orders';

async function openHistory(rider) {
  const phone = await openGarage(rider);
  await tap(/Yamaha FZ 150/);
  return phone;
}

async function newRiderWithRecord() {
  const rider = await newRider();
  await rider.post(`${rider.motorcyclePath}/records`, {
    type: 'brakes',
    date: '2026-11-20',
    km: 8_000,
    cost: 85_000,
    notes: 'Pastillas nuevas',
  });
  return rider;
}

async function deliverOrderTo(rider) {
  const admin = await newAdmin(server);
  const customer = await newCustomer(admin);
  await linkByCode(admin, customer, rider, rider.motorcycle);
  await moveTo(admin, await newOrder(admin, customer), 'delivered');
}

describe('adding a service', () => {
  test('from last year, at 8,000 km, leaves the mileage at 12,600', async () => {
    const rider = await newRider({ currentKm: 12_600 });
    await openHistory(rider);
    await tap('Add service');
    await tap('Tyres');
    await pickDay('Date', daysAgo(365));
    await fill('Mileage that day', '8000');
    await tap('Save');
    await see(/· 8\.000 km$/);
    expect((await rider.get(rider.motorcyclePath)).currentKm).toBe(12_600);
  });

  test('that is an oil change resets the reminder', async () => {
    await openHistory(await newRider({ currentKm: 13_000 }));
    await tap('Add an oil change');
    await tap('Save');
    expect(await see('In 3.000 km or 90 days')).toBeVisible();
  });

  test('on another day asks for the mileage of that day', async () => {
    await openHistory(await newRider({ currentKm: 30_000 }));
    await tap('Add an oil change');

    await pickDay('Date', daysAgo(60));

    await waitFor(() =>
      expect(screen.getByLabelText('Mileage that day')).toHaveDisplayValue(''),
    );
  });

  test('at a mileage out of order with another record asks first', async () => {
    await openHistory(await newRiderWithRecord());
    await see('Pastillas nuevas');
    await tap('Add an oil change');
    await fill('Mileage that day', '7000');

    await tap('Save');

    expect(
      await see(/The service of 20 November 2026 has 8.000/),
    ).toBeVisible();
  });

  test('at a far higher mileage asks first', async () => {
    await openHistory(await newRider());
    await tap('Add an oil change');
    await fill('Mileage that day', '100000');
    await tap('Save');
    expect(await see('Does the odometer read 100.000 km?')).toBeVisible();
  });

  test('offline puts it in the history when the signal returns', async () => {
    const phone = await openHistory(await newRider());
    await phone.network.setOnline(false);
    await tap('Add an inspection');
    await fill('Notes', 'CDA del Sur');
    await tap('Save');
    await see('Reminders');
    await phone.network.setOnline(true);
    expect(await see('CDA del Sur')).toBeVisible();
  });
});

describe("the owner's own record", () => {
  test('can be edited', async () => {
    await openHistory(await newRiderWithRecord());
    await tap(/Pastillas nuevas/);
    await fill('Cost in pesos', '90.000');
    await tap('Save');
    expect(await see('$ 90.000')).toBeVisible();
  });

  test('can be deleted', async () => {
    await openHistory(await newRiderWithRecord());
    await tap(/Pastillas nuevas/);
    await tap('Delete service');
    await tap('Delete');
    expect(await see('No services yet')).toBeVisible();
  });
});

test("a workshop's record names the workshop and does not open for editing", async () => {
  const rider = await newRider({ plate: 'KDT40F' });
  await deliverOrderTo(rider);
  await openHistory(rider);
  await see('Recorded by Motos La 70');
  expect(screen.queryByRole('button', { name: /Motos La 70/ })).toBeNull();
});

test('a history that was never opened is readable offline after a restart', async () => {
  const phone = await openGarage(await newRiderWithRecord());
  await waitFor(() =>
    expect([...phone.stored.values()].join()).toContain('Pastillas'),
  );
  await phone.network.setOnline(false);
  await openApp({ phone });
  await tap(/Yamaha FZ 150/);
  expect(await see('Pastillas nuevas')).toBeVisible();
});
