import { addDemoDataOnce } from '../../dev/demo';
import { DEMO_LOGINS, DEMO_PASSWORD } from '../../dev/demo/logins';
import { devSettings } from '../../dev/server/settings';
import { stranger } from '../support/builders';
import { setUpServer } from '../support/testServer';

const server = setUpServer();
const addDemoData = () =>
  addDemoDataOnce(devSettings({ DATABASE_URL: server.databaseUrl }));

beforeAll(addDemoData);

test.each(Object.entries(DEMO_LOGINS))(
  'the test login of the %s works',
  async (role, email) => {
    const { user } = await stranger(server).post('/auth/login', {
      email,
      password: DEMO_PASSWORD,
    });
    expect(user.role).toBe(role);
  },
);

test('a second start adds nothing', async () => {
  await addDemoData();
  expect(await server.db.one('SELECT count(*) FROM workshops')).toEqual({
    count: 8,
  });
});
