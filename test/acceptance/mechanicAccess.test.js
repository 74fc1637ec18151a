import { screen } from '@testing-library/react-native';
import { fill, openApp, see, server, tap } from '../support/app';
import {
  newAdmin,
  newCustomer,
  newMechanic,
  newOrder,
  PASSWORD,
} from '../support/builders';

describe('check 11: a mechanic without income permission who signs in', () => {
  beforeEach(async () => {
    const admin = await newAdmin(server);
    const { user } = await newMechanic(admin, { canSeeIncome: false });
    const customer = await newCustomer(admin);
    await newOrder(admin, customer, { mechanicId: user.id });
    await newOrder(admin, customer);

    await openApp();
    await tap('Sign in');
    await fill('E-mail', user.email);
    await fill('Password', PASSWORD);
    await tap('Sign in');
  });

  test('sees no income tiles', async () => {
    await see('Open orders');
    expect(screen.queryAllByText(/income/i)).toHaveLength(0);
  });

  test('is listed only the orders assigned to them', async () => {
    await tap('Orders', 'tab');
    await see(/Order #1/);
    expect(screen.getAllByText(/Order #/)).toHaveLength(1);
  });
});
