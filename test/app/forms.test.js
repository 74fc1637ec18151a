import { screen } from '@testing-library/react-native';
import { fill, openApp, reconnect, see, server, tap } from '../support/app';
import { newAdmin, newItem } from '../support/builders';

let admin, item, phone;

beforeEach(async () => {
  admin = await newAdmin(server);
  item = await newItem(admin);
  phone = await openApp({ as: admin, tab: 'More' });
  await tap(/^Inventory/);
  await tap(/Aceite 20W50/);
  await fill('Name', 'Aceite mineral');
});

const sellTwoElsewhere = () =>
  admin.put(`/inventory/${item.id}`, { ...item, qty: 3 });

const savedItem = () => admin.get(`/inventory/${item.id}`);

test("saving keeps the other person's change to another field", async () => {
  await sellTwoElsewhere();

  await tap('Save');

  await see('Saved');
  expect(await savedItem()).toMatchObject({ name: 'Aceite mineral', qty: 3 });
});

test("an edit sent from the tray keeps the other person's change", async () => {
  await phone.network.setOnline(false);
  await tap('Save');
  await see('1 change to send');
  await sellTwoElsewhere();

  await reconnect(phone);

  expect(await savedItem()).toMatchObject({ name: 'Aceite mineral', qty: 3 });
});

test('an edit that waits shows in its list, marked', async () => {
  await phone.network.setOnline(false);

  await tap('Save');

  await see('Aceite mineral');
  expect(await see('Not sent yet')).toBeVisible();
});

describe('when the other person changed the same field', () => {
  beforeEach(async () => {
    await admin.put(`/inventory/${item.id}`, {
      ...item,
      name: 'Aceite sintético',
    });
    await fill('Price', '35000');
    await tap('Save');
    await see(/Someone else changed this first/);
  });

  test('theirs stays, and the rest is saved', async () => {
    expect(await savedItem()).toMatchObject({
      name: 'Aceite sintético',
      price: 35_000,
    });
  });

  test.each(['You typed: Aceite mineral', 'Saved now: Aceite sintético'])(
    'the notice shows "%s"',
    async value => {
      expect(await see(value)).toBeVisible();
    },
  );

  test('what was typed can be saved over theirs', async () => {
    await tap('Use mine');

    await see('Everything has been sent');
    expect((await savedItem()).name).toBe('Aceite mineral');
  });

  test('the form opens again with what was typed', async () => {
    await tap('Correct');

    expect(await screen.findByLabelText('Name')).toHaveDisplayValue(
      'Aceite mineral',
    );
  });
});
