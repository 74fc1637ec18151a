import type { Change } from '@store/outbox.slice';

function bodyOf(change: Change): { id?: string; version?: number } {
  return change.call.body ?? {};
}

/** Whether `change` names the record that `creation` makes. */
function dependsOn(change: Change, creation: Change): boolean {
  const { id } = bodyOf(creation);
  return id !== undefined && JSON.stringify(change.call).includes(id);
}

/** The oldest change that no earlier refusal holds back. */
export function nextToSend(changes: Change[]): Change | undefined {
  const held: Change[] = [];
  for (const change of changes) {
    if (!change.refusal && !held.some(earlier => dependsOn(change, earlier))) {
      return change;
    }
    held.push(change);
  }
  return undefined;
}

/**
 * Two offline edits of a record start from the same version. Once the first is
 * applied the others build on it, or the user would conflict with themselves.
 */
export function editsRebasedOn(applied: Change, changes: Change[]): Change[] {
  const { version } = bodyOf(applied);
  if (version === undefined) {
    return [];
  }
  return changes
    .filter(
      change =>
        change.id !== applied.id && change.call.path === applied.call.path,
    )
    .filter(change => bodyOf(change).version === version)
    .map(change => ({
      ...change,
      call: {
        ...change.call,
        body: { ...change.call.body, version: version + 1 },
      },
    }));
}
