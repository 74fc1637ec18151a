import type { Read } from '@hooks/data/useRead';

/** Two reads as one, which has its data once both have theirs. */
export function combineReads<First, Second>(
  first: Read<First>,
  second: Read<Second>,
): Read<[First, Second]> {
  return {
    data: first.data && second.data ? [first.data, second.data] : undefined,
    error: first.error ?? second.error,
    refetch: () => Promise.all([first.refetch(), second.refetch()]),
  };
}
