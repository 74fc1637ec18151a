import { screen } from '@testing-library/react-native';
import { fakePhone } from '../fakes/phone';
import { fill, openApp, see } from './app';

/** Opens the Customers tab, and waits until the phone has its copy of the book. */
export async function openCustomers(staff, phoneState) {
  const phone = await openApp({
    as: staff,
    phone: fakePhone(phoneState),
    tab: 'CustomerBook',
  });
  await see(/\d+ registered/);
  return phone;
}

export async function restartOffline(phone) {
  await phone.network.setOnline(false);
  await openApp({ phone, tab: 'CustomerBook' });
}

export function searchFor(query) {
  return fill('Name, phone, ID or plate', query);
}

export async function seeProfileOf({ name }) {
  await screen.findByRole('button', { name: 'Edit customer' });
  return see(name);
}

function textOf(node) {
  return typeof node === 'string' ? node : node.children.map(textOf).join('');
}

/** The list reuses its rows, so their order in the tree is not their order on screen. */
export function listed(pattern) {
  const rowOf = node => node.props.index ?? rowOf(node.parent);
  return screen
    .getAllByText(pattern)
    .sort((a, b) => rowOf(a) - rowOf(b))
    .map(textOf);
}
