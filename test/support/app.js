import { focusManager } from '@tanstack/react-query';
import {
  act,
  fireEvent,
  render,
  screen,
  userEvent,
  waitFor,
} from '@testing-library/react-native';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import { App } from '../../App';
import { fakePhone } from '../fakes/phone';
import { server, startRuntime } from './runtime';

export { server };

const METRICS = {
  frame: { x: 0, y: 0, width: 360, height: 640 },
  insets: { top: 24, bottom: 16, left: 0, right: 0 },
};

/** `tab` is the route of the tab to open on, which saves drawing Home first. */
export function appOn(phone, { settings, tab } = {}) {
  const initialState = tab && {
    routes: [{ name: 'Tabs', state: { routes: [{ name: tab }] } }],
  };
  return (
    <SafeAreaProvider initialMetrics={METRICS}>
      <App
        device={phone.device}
        settings={{ apiUrl: server.url, ...settings }}
        initialState={initialState}
      />
    </SafeAreaProvider>
  );
}

/**
 * Opens the app, closing it first if it was open. Pass `as` to be signed in
 * already, or the `phone` of an earlier opening to restart on it.
 */
export async function openApp({ as, phone = fakePhone(), ...options } = {}) {
  if (!screen.isDetached) {
    await screen.unmountAsync();
  }
  if (as) {
    await startRuntime(phone, as);
  }
  render(appOn(phone, options));
  // With an empty cache, a file's first screen waits for the app to be compiled.
  await screen.findAllByRole('heading', {}, { timeout: 120_000 });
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

export async function returnToForeground() {
  await act(async () => focusManager.setFocused(false));
  await act(async () => focusManager.setFocused(true));
}

/** Brings the signal back, and waits until the server has answered every change. */
export async function reconnect(phone) {
  await phone.network.setOnline(true);
  await waitUntilGone(/\d changes? to send/);
}
