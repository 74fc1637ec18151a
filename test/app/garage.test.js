import { screen } from '@testing-library/react-native';
import { fakePhone } from '../fakes/phone';
import { fill, openApp, see, tap } from '../support/app';
import { daysAgo, newRider, openGarage, pickDay } from '../support/garage';

async function addMotorcycle(plate) {
  await tap('Add motorcycle');
  await fill('Plate', plate);
  await fill('Brand', 'AKT');
  await fill('Model', 'NKD 125');
  await fill('Year', '2024');
  await fill('Current mileage', '500');
  await fill('Mileage at the change', '0');
  await pickDay('Date of the change', daysAgo(5));
  await tap('Save');
}

async function openEditForm(rider) {
  await openGarage(rider);
  await tap(/Yamaha FZ 150/);
  await tap('Edit motorcycle');
}

describe('Home', () => {
  test('shows the most pressing item on the card', async () => {
    await openGarage(await newRider({ lastInspectionDate: daysAgo(400) }));
    expect(
      screen.getByRole('button', { name: /Yamaha FZ 150/ }),
    ).toHaveTextContent(/Overdue.*Inspection.*Was due 35 days ago/);
  });

  test('leads to Emergency even when the motorcycles fail to load', async () => {
    const phone = fakePhone();
    phone.network.fault = () => 'dropRequest';
    await openApp({ as: await newRider(), phone });
    await see('It could not be loaded');
    await tap('Emergency');
    expect(await see('Call 123')).toBeVisible();
  });
});

describe('adding a motorcycle', () => {
  test('with a plate that the owner already has is refused on the form', async () => {
    await openGarage(await newRider());
    await addMotorcycle('HJK21E');
    expect(await see(/already have a motorcycle/)).toBeVisible();
  });

  test('offline waits in the outbox until the signal returns', async () => {
    const phone = await openGarage(await newRider());
    await phone.network.setOnline(false);
    await addMotorcycle('ABC12D');
    await see(/^1 change/);
    await phone.network.setOnline(true);
    expect(await see('AKT NKD 125')).toBeVisible();
  });
});

describe('the edit form', () => {
  test('saves a change', async () => {
    await openEditForm(await newRider());
    await fill('Model', 'FZ 250');
    await tap('Save');
    expect(await see('Yamaha FZ 250')).toBeVisible();
  });

  test('leaves the oil change to the history once that holds a newer one', async () => {
    const rider = await newRider({ lastOilDate: daysAgo(30) });
    await rider.post(`${rider.motorcyclePath}/records`, {
      type: 'oil',
      date: daysAgo(1),
      km: 10_000,
    });
    await openEditForm(rider);
    await see("Taken from the motorcycle's history.");
    expect(screen.queryByLabelText('Mileage at the change')).toBeNull();
  });

  test('deletes the motorcycle, even with an edit half typed', async () => {
    await openEditForm(await newRider());
    await fill('Year', '20');
    await tap('Delete motorcycle');
    await tap('Delete');
    expect(await see('Add your first motorcycle')).toBeVisible();
  });
});

describe("the motorcycle's screen", () => {
  test('calls an inspection that was never given unknown, not overdue', async () => {
    await openGarage(await newRider());
    await tap(/Yamaha FZ 150/);
    await see(/^Date unknown/);
    expect(screen.queryByText('Overdue')).toBeNull();
  });

  test('follows edited intervals', async () => {
    await openGarage(await newRider({ currentKm: 12_000 }));
    await tap(/Yamaha FZ 150/);
    await tap(/^Intervals/);
    await fill('Kilometres between changes', '2.000');
    await tap('Save');
    expect(await see('Was due 200 km ago')).toBeVisible();
  });

  test('opens the code that links it to a workshop', async () => {
    await openGarage(await newRider());
    await tap(/Yamaha FZ 150/);
    await tap(/^Link to a workshop/);
    expect(await see(/^Show this code/)).toBeVisible();
  });

  test('leads to the directory when something is due', async () => {
    await openGarage(await newRider({ currentKm: 13_000 }));
    await tap(/Yamaha FZ 150/);
    await tap('Find a workshop');
    expect(
      await screen.findByRole('tab', { name: 'Workshops' }),
    ).toBeSelected();
  });
});
