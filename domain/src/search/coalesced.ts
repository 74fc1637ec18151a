/**
 * Runs `work` one run at a time. Calls made during a run share the next one,
 * so every caller waits for a run that began after it called.
 */
export function coalesced(work: () => Promise<void>): () => Promise<void> {
  let latest = Promise.resolve();
  let isLatestWaiting = false;

  function begin(): Promise<void> {
    isLatestWaiting = false;
    return work();
  }

  return () => {
    if (!isLatestWaiting) {
      isLatestWaiting = true;
      latest = latest.then(begin, begin);
    }
    return latest;
  };
}
