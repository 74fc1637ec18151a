import { screen, waitFor } from '@testing-library/react-native';
import { fill, openApp, see, server, tap } from '../support/app';
import { newAdmin, newItem } from '../support/builders';

let admin, item, phone;

beforeEach(async () => {
  admin = await newAdmin(server);
  item = await newItem(admin);
  phone = await openApp({ as: admin });
  await tap('Menu');
  await tap(/^Inventory/);
  await tap(/Aceite 20W50/);
  await fill('Name', 'Aceite mineral');
});

const sellTwoElsewhere = () =>
  admin.put(`/inventory/${item.id}`, { ...item, qty: 3 });

async function saveAgainAndFindBothChanges() {
  await waitFor(() => expect(screen.queryByDisplayValue('5')).toBeNull());
  await tap('Save');
  await see('Saved');
  expect(await admin.get(`/inventory/${item.id}`)).toMatchObject({
    name: 'Aceite mineral',
    qty: 3,
  });
}

test("saving again after a conflict keeps the other person's change", async () => {
  await sellTwoElsewhere();
  await tap('Save');
  await see(/Someone else changed this first/);
  await saveAgainAndFindBothChanges();
});

test("correcting a conflict from the tray keeps the other person's change", async () => {
  await phone.network.setOnline(false);
  await tap('Save');
  await see('1 change to send');
  await sellTwoElsewhere();
  await phone.network.setOnline(true);
  await tap('1 change was not applied');
  await tap('Correct');
  await screen.findByDisplayValue('Aceite mineral');
  await saveAgainAndFindBothChanges();
});

test('a conflict does not wipe what was typed', async () => {
  await sellTwoElsewhere();
  await tap('Save');
  await see(/Someone else changed this first/);
  expect(screen.getByLabelText('Name')).toHaveDisplayValue('Aceite mineral');
});
