import { bogotaDay, plusDays } from '@guaya/domain';
import { fireEvent, screen } from '@testing-library/react-native';
import { fill, openApp, see, server, tap } from './app';
import { newMotorcycle, newOwner } from './builders';

export function daysAgo(days) {
  return plusDays(bogotaDay(new Date()), -days);
}

/** Unless `fields` differ: 10,000 km, with the oil changed today at 9,800. */
export async function newRider(fields) {
  const owner = await newOwner(server);
  const motorcycle = await newMotorcycle(owner, {
    lastOilDate: daysAgo(0),
    ...fields,
  });
  return Object.assign(owner, {
    motorcycle,
    motorcyclePath: `/motorcycles/${motorcycle.id}`,
  });
}

/** Opens Home, and waits for the motorcycle's card. */
export async function openGarage(rider, phone) {
  const opened = await openApp({ as: rider, phone });
  await see('Yamaha FZ 150');
  return opened;
}

export async function enterMileage(km) {
  await tap('Update mileage');
  await fill('Current mileage', km);
  await tap('Save');
}

export async function pickDay(label, day) {
  await tap(label);
  fireEvent.changeText(await screen.findByLabelText('Day picker'), day);
}
