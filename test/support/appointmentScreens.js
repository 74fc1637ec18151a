import { dateFormat } from '../../src/i18n/dates';
import { fakePhone } from '../fakes/phone';
import { openApp, server, tap } from './app';
import { inTwoDays, newAlwaysOpen } from './appointments';

/** How the screens name the day of `inTwoDays`. */
export const THAT_DAY = dateFormat('en').day(inTwoDays('09:00'), 'withWeekday');

/** Screen tests share one directory, so this workshop gets a name and a place of its own. */
export function newFindableWorkshop() {
  const number = Math.floor(Math.random() * 1_000_000);
  return newAlwaysOpen(server, {
    name: `Motos ${number}`,
    lat: -4 + number / 1_000_000,
    lon: -70,
  });
}

/** Opens the rider's app beside that workshop, and goes to its page. */
export async function openWorkshopPage(
  rider,
  { workshop: { name, lat, lon } },
) {
  const fix = { lat, lon, at: new Date().toISOString() };
  const phone = fakePhone({ lastFix: fix, currentFix: fix });
  await openApp({ as: rider, phone, tab: 'Directory' });
  await tap(new RegExp(name));
  return phone;
}

/** Opens the app on an appointment, as its notification would. */
export async function openAppointment(actor, { id }) {
  const phone = await openApp({ as: actor });
  await phone.notifier.tap(`appointment:${id}`);
  return phone;
}

export async function openInquiry(actor, { id }) {
  const phone = await openApp({ as: actor });
  await phone.notifier.tap(`inquiry:${id}`);
  return phone;
}

export async function tapEach(names) {
  for (const name of names) {
    await tap(name);
  }
}
