import { nfcReader } from '../fakes/native/nfcReader';
import { nfc } from '../../src/device/native/nfc';

jest.useFakeTimers();
const settle = () => jest.runAllTimersAsync();

afterEach(async () => {
  Object.assign(nfcReader, { isSupported: true, isEnabled: true });
  nfc.cancel();
  await settle();
});

test('a phone with no reader is unsupported', async () => {
  nfcReader.isSupported = false;
  expect(await nfc.status()).toBe('unsupported');
});

test('a reader switched off in Settings is off', async () => {
  nfcReader.isEnabled = false;
  expect(await nfc.status()).toBe('off');
});

test("a tag's id is read in upper case", async () => {
  const reading = nfc.readTagId('Hold the tag near');
  await settle();
  nfcReader.touch('04a2249b5c6180');
  expect(await reading).toBe('04A2249B5C6180');
});

test('the reader is let go after a read', async () => {
  nfc.readTagId('');
  await settle();
  nfcReader.touch('04A2');
  await settle();
  expect(nfcReader.isHeld()).toBe(false);
});

test('a cancelled read gives null', async () => {
  const reading = nfc.readTagId('');
  await settle();
  nfc.cancel();
  expect(await reading).toBeNull();
});

test('a read cancelled before it has begun never takes the reader', async () => {
  nfc.readTagId('');
  nfc.cancel();
  await settle();
  expect(nfcReader.isHeld()).toBe(false);
});

test('a read begun right after another is still listening seconds later', async () => {
  const first = nfc.readTagId('');
  await settle();
  nfcReader.touch('04A2');
  await first;

  nfc.readTagId('');
  await settle();
  expect(nfcReader.isListening()).toBe(true);
});

describe('a new read while one is still waiting', () => {
  let first, second;

  beforeEach(async () => {
    first = nfc.readTagId('');
    await settle();
    second = nfc.readTagId('');
    await settle();
    nfcReader.touch('04A2');
  });

  afterEach(settle);

  test('ends the first', async () => {
    expect(await first).toBeNull();
  });

  test('gets the tag', async () => {
    expect(await second).toBe('04A2');
  });
});
