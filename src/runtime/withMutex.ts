/** Makes each call of `work` wait until the one before has ended, well or not. */
export function withMutex<Args extends unknown[], Result>(
  work: (...args: Args) => Promise<Result>,
): (...args: Args) => Promise<Result> {
  let lastCall: Promise<unknown> = Promise.resolve();
  return (...args) => {
    const call = lastCall.then(() => work(...args));
    lastCall = call.catch(() => {});
    return call;
  };
}
