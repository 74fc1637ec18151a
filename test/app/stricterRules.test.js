import { waitFor } from '@testing-library/react-native';
import { fakePhone } from '../fakes/phone';
import adminPhone from '../fixtures/release1/adminPhone.json';
import { fill, openApp, server, tap } from '../support/app';
import { newAdmin } from '../support/builders';

// 1.0.0 took this NIT, which has too many digits.
const OLD_NIT = { documentType: 'NIT', nationalId: '90012345678' };

function phoneWithOldRegistration({ user }) {
  const entry = Object.values(adminPhone.stored)
    .map(text => JSON.parse(text))
    .find(({ value }) => value?.change?.call.path === '/customers');
  const { id, call } = entry.value.change;
  Object.assign(call.body, OLD_NIT);
  return fakePhone({
    stored: new Map([[`outbox/${user.id}/${id}`, JSON.stringify(entry)]]),
  });
}

test('an unsent change that breaks a newer rule can be corrected from the tray', async () => {
  const admin = await newAdmin(server);
  await openApp({ as: admin, phone: phoneWithOldRegistration(admin) });

  await tap(/1 change/);
  await tap('Correct');
  await fill('National ID', '900123456');
  await tap('Register');

  await waitFor(async () =>
    expect((await admin.get('/customers')).items).toMatchObject([
      { name: 'Luz Peña', nationalId: '900123456' },
    ]),
  );
});
