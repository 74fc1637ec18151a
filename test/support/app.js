import {
  fireEvent,
  render,
  screen,
  userEvent,
  waitFor,
} from '@testing-library/react-native';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import { App } from '../../App';
import { Runtime } from '../../src/runtime/Runtime';
import { fakePhone } from '../fakes/phone';

/** The real server that every screen test shares, on the real clock. */
export const server = { url: process.env.SHARED_SERVER_URL };

const METRICS = {
  frame: { x: 0, y: 0, width: 360, height: 640 },
  insets: { top: 24, bottom: 16, left: 0, right: 0 },
};

/**
 * Opens the app, closing it first if it was open. Pass `as` to be signed in
 * already, or the `phone` of an earlier opening to restart on it.
 */
export async function openApp({ as, phone = fakePhone(), settings } = {}) {
  const buildSettings = { apiUrl: server.url, ...settings };
  if (!screen.isDetached) {
    await screen.unmountAsync();
  }
  if (as) {
    await new Runtime(phone.device, buildSettings).account.begin(
      JSON.parse(JSON.stringify(as.signedIn)),
    );
  }
  render(
    <SafeAreaProvider initialMetrics={METRICS}>
      <App device={phone.device} settings={buildSettings} />
    </SafeAreaProvider>,
  );
  await screen.findAllByRole('heading');
  return phone;
}

/** Presses the frontmost control with this name, once it is there and enabled. */
export async function tap(name, role = /^(button|tab|checkbox|switch)$/) {
  const controls = await screen.findAllByRole(role, { name, disabled: false });
  await fireEvent.press(controls.at(-1));
}

export async function fill(label, text) {
  const inputs = await screen.findAllByLabelText(label);
  await userEvent.paste(inputs.at(-1), text);
}

export async function see(text) {
  return (await screen.findAllByText(text))[0];
}

export function waitUntilGone(text) {
  return waitFor(() => expect(screen.queryAllByText(text).length).toBe(0));
}
