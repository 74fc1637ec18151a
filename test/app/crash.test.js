import { toApiError } from '@services/ApiError';
import { render } from '@testing-library/react-native';
import { fakePhone } from '../fakes/phone';
import { appOn, see, tap } from '../support/app';

let phone, log;

beforeEach(async () => {
  log = jest.spyOn(console, 'error').mockImplementation(() => {});
  phone = fakePhone();
  phone.device.locale.languageCode = () => {
    throw new Error('No locale');
  };
  render(appOn(phone));
  await see('Algo salió mal');
});

afterEach(() => log.mockRestore());

test('the crash screen shares the error that caused it', async () => {
  await tap('Compartir detalles del error');

  expect(phone.shared).toEqual([expect.stringContaining('Error: No locale')]);
});

test('a crash is logged', () => {
  expect(log).toHaveBeenCalledWith(expect.stringContaining('Error: No locale'));
});

test('the client’s error keeps its cause', () => {
  const cause = new Error('Disk full');

  expect(toApiError(cause).cause).toBe(cause);
});
