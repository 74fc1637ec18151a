import { useState } from 'react';

interface Progress {
  /** From 0 to 1, and null while nothing is under way. */
  share: number | null;
  track<Result>(
    work: (onProgress: (share: number) => void) => Promise<Result>,
  ): Promise<Result>;
}

export function useProgress(): Progress {
  const [share, setShare] = useState<number | null>(null);
  return {
    share,
    track(work) {
      setShare(0);
      return work(reached =>
        setShare(last => (last === null ? null : reached)),
      ).finally(() => setShare(null));
    },
  };
}
