import { randomUUID } from 'node:crypto';
import { fakePhone } from '../fakes/phone';
import { openApp, see, tap } from '../support/app';
import { save } from '../support/commands';
import { enterMileage, newRider, openGarage } from '../support/garage';
import { startRuntime } from '../support/runtime';

describe('a mileage that met no server', () => {
  let network;

  beforeEach(async () => {
    ({ network } = await openGarage(await newRider()));
    network.fault = () => 'dropRequest';
    await enterMileage('12600');
    await tap('1 change to send');
  });

  test('is named by its plate and its reading', async () => {
    expect(await see('HJK21E · 12.600 km')).toBeVisible();
  });

  test('says what it changes', async () => {
    expect(await see('Mileage updated')).toBeVisible();
  });

  test('says why when Send now fails too', async () => {
    await tap('Send now');
    expect(await see(/could not reach the server/i)).toBeVisible();
  });

  test('can be discarded', async () => {
    await tap('Discard');
    await see('Discard this change?');
    await tap('Discard');
    expect(await see('Everything has been sent')).toBeVisible();
  });
});

/** Opens the tray on commands that were saved offline, the first of which is refused. */
async function openTrayOn(rider, commands) {
  const phone = fakePhone();
  await phone.network.setOnline(false);
  const runtime = await startRuntime(phone, rider);
  for (const [type, payload] of commands) {
    await save(runtime, type, payload);
  }
  runtime.outbox.close();
  await phone.network.setOnline(true);
  await openApp({ phone });
  await tap('1 change was not applied');
}

test('a refused change that has no form can be tried again', async () => {
  const rider = await newRider();
  const mileagePath = `${rider.motorcyclePath}/mileage`;
  await openTrayOn(rider, [
    ['undoMileage', { motorcycleId: rider.motorcycle.id, km: 11_000 }],
  ]);
  await rider.post(mileagePath, { km: 11_000 });
  await tap('Try again');
  expect(await see('Everything has been sent')).toBeVisible();
});

test('the tray says when a change waits behind a refused one', async () => {
  const rider = await newRider();
  const twin = { ...rider.motorcycle, id: randomUUID() };
  await openTrayOn(rider, [
    ['addMotorcycle', twin],
    ['updateMileage', { motorcycleId: twin.id, km: 11_000 }],
  ]);
  expect(await see(/depends on a change that was not applied/)).toBeVisible();
});
