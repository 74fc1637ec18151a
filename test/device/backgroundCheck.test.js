import { AppState } from 'react-native';
import { wake } from '../fakes/native/scheduler';
import {
  askForBackgroundTime,
  backgroundCheck,
} from '../../src/device/native/backgroundCheck';

let ran;
const register = name => backgroundCheck.register(async () => ran.push(name));

beforeAll(() => {
  register('entry point');
  askForBackgroundTime();
});

beforeEach(() => {
  ran = [];
  AppState.currentState = 'background';
});

test("a living app's check runs in place of the entry point's", async () => {
  const stop = register('living app');
  await wake();
  stop();
  expect(ran).toEqual(['living app']);
});

test("the entry point's check runs again once the app has closed", async () => {
  const stop = register('living app');
  stop();
  await wake();
  expect(ran).toEqual(['entry point']);
});

test('nothing runs while the app is in front', async () => {
  AppState.currentState = 'active';
  await wake();
  expect(ran).toEqual([]);
});

test('a check that outlasts its time is reported as finished', async () => {
  const stop = backgroundCheck.register(() => new Promise(() => {}));
  wake();
  const finished = await wake({ timeout: true });
  stop();
  expect(finished).toBe('task');
});
