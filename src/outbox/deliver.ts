import { ApiError, toApiError } from '@services/ApiError';
import { ServerClient } from '@services/client';
import { v4 as uuid } from 'uuid';
import { isConflict, isPending, withPayload, type Change } from './change';
import { definitionOf } from './commands';
import { ChangeQueue } from './storage/ChangeQueue';

const MAX_MERGES = 5;

export interface Delivery {
  /** As the server accepted it. Null if nothing of it was left to send. */
  applied: Change | null;
  /** Absent when an earlier try had arrived. */
  answer?: unknown;
  hasConflict: boolean;
}

type Client = Pick<ServerClient, 'send'>;

/** Splits an edit in the queue: what conflicts becomes a notice, and the rest is left to send. */
async function rebase(
  client: Client,
  queue: ChangeQueue,
  change: Change,
): Promise<Delivery> {
  const abandoned = [
    ...queue.discarded,
    ...queue.changes.filter(other => !isPending(other) && !isConflict(other)),
  ]
    .filter(({ type }) => type === change.type)
    .map(({ payload }) => payload);
  const { accepted, conflict } =
    (await definitionOf(change).rebase?.(
      change.payload,
      call => client.send(call),
      abandoned,
    )) ?? {};

  if (conflict && queue.has(change.id)) {
    await queue.put({
      ...withPayload(change, conflict),
      id: uuid(),
      error: { code: 'staleVersion' },
    });
  }
  const applied = accepted ? withPayload(change, accepted) : null;
  if (applied) {
    await queue.update(applied);
  }
  return { applied, hasConflict: Boolean(conflict) };
}

/** Sends one change, merging an edit with whatever was saved ahead of it. Rejects as the client does. */
export async function deliver(
  client: Client,
  queue: ChangeQueue,
  original: Change,
): Promise<Delivery> {
  let change = original;
  let hasConflict = false;
  let isStale = 'edit' in change.payload && change.payload.version === null;

  for (let merges = 0; merges <= MAX_MERGES; merges++) {
    if (isStale) {
      const rebased = await rebase(client, queue, change);
      hasConflict ||= rebased.hasConflict;
      if (!rebased.applied || !queue.has(change.id)) {
        return { applied: null, hasConflict };
      }
      change = rebased.applied;
    }
    try {
      const answer = await client.send(
        definitionOf(change).request(change.payload),
        change.id,
      );
      return { applied: change, answer, hasConflict };
    } catch (error) {
      const { code } = toApiError(error);
      if (code === 'alreadyApplied') {
        return { applied: change, hasConflict };
      }
      if (code !== 'staleVersion' || !('edit' in change.payload)) {
        throw error;
      }
      isStale = true;
    }
  }
  throw new ApiError({ code: 'unavailable' });
}
