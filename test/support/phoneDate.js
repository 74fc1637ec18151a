/**
 * Lets a file's tests set the phone's date with `jest.setSystemTime`. Move it
 * only forward: the cache's writer sleeps until the clock is past its last write.
 */
export function fakePhoneDate() {
  beforeAll(() => {
    jest.useFakeTimers({
      advanceTimers: true,
      doNotFake: [
        'cancelAnimationFrame',
        'clearImmediate',
        'clearInterval',
        'clearTimeout',
        'hrtime',
        'nextTick',
        'performance',
        'queueMicrotask',
        'requestAnimationFrame',
        'setImmediate',
        'setInterval',
        'setTimeout',
      ],
    });
  });
  afterAll(() => jest.useRealTimers());
}
