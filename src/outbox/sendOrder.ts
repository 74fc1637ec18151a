import { idsOf, isPending, type Change } from './change';

/**
 * The oldest change that can go. A refused one holds back those that need what
 * it creates. One that the server failed on, which will go again, also holds
 * back later changes to the same records.
 */
export function nextToSend(
  changes: Change[],
  failedIds: string[] = [],
): Change | undefined {
  const blocked = new Set<string>();
  for (const change of changes) {
    const hasFailed = failedIds.includes(change.id);
    const isHeld = idsOf(change, 'needs', 'changes').some(id =>
      blocked.has(id),
    );
    if (isPending(change) && !hasFailed && !isHeld) {
      return change;
    }
    const withheld = hasFailed
      ? idsOf(change, 'creates', 'changes')
      : idsOf(change, 'creates');
    withheld.forEach(id => blocked.add(id));
  }
  return undefined;
}
