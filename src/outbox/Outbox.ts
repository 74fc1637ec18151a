import type { Device } from '@device/types';
import { isEmptyEdit, type Area, type Customer } from '@guaya/domain';
import { ApiError, toApiError } from '@services/ApiError';
import { ServerClient } from '@services/client';
import moment from 'moment';
import { shallowEqual } from 'react-redux';
import { v4 as uuid } from 'uuid';
import {
  idsOf,
  isPending,
  newChange,
  staleAfter,
  withPayload,
  type Change,
} from './change';
import type { Command } from './commands';
import { customerIdOf, CustomerMove } from './customerMove';
import { deliver } from './deliver';
import { nextToSend } from './sendOrder';
import { ChangeQueue } from './storage/ChangeQueue';

const LONGEST_WAIT_MS = 15_000;
const FIRST_RETRY_MS = 2_000;
const LONGEST_RETRY_MS = 60_000;

export interface SaveResult<Answer = unknown> {
  /** After a `conflict` the rest of the edit is saved, and the tray shows both values. */
  outcome: 'saved' | 'waiting' | 'conflict';
  answer?: Answer;
}

export interface SaveOptions {
  /** The id of the refused change that this one replaces. */
  corrects?: string;
  /** Whether someone is still there to correct a refusal. Otherwise it waits in the tray. */
  isFormOpen?(): boolean;
}

interface OutboxParts {
  device: Pick<Device, 'storage' | 'files'>;
  client: Pick<ServerClient, 'send'>;
  onChanges(changes: Change[]): void;
  /** Runs before the change leaves the outbox, so that no screen is ever without it. */
  onApplied(change: Change): Promise<void>;
  onStale(areas: Area[]): void;
}

/** An edit typed over unsent changes did not start from any version that the server has. */
function overUnsent(change: Change, waiting: Change[]): Change {
  const unsentIds = waiting
    .filter(isPending)
    .flatMap(other => idsOf(other, 'creates', 'changes'));
  return 'edit' in change.payload &&
    idsOf(change, 'changes').some(id => unsentIds.includes(id))
    ? withPayload(change, { ...change.payload, version: null })
    : change;
}

function changesNothing({ payload }: Command): boolean {
  return 'edit' in payload && isEmptyEdit(payload.edit);
}

/** The one write path of forms: store the command, then send it, in order and once. */
export class Outbox {
  private queue: ChangeQueue | null = null;
  /** What has become of each change whose form is still waiting. */
  private readonly awaited = new Map<string, SaveResult | ApiError>();
  private published: Change[] = [];
  private sending: Promise<void> | null = null;
  private retryTimer?: ReturnType<typeof setTimeout>;
  private retryDelay = FIRST_RETRY_MS;

  constructor(private readonly parts: OutboxParts) {}

  async open(userId: string): Promise<void> {
    const queue = new ChangeQueue(this.parts.device, userId, () =>
      this.publish(),
    );
    await queue.load();
    await queue.forgetDiscarded(moment().subtract(1, 'day').toDate());
    this.queue = queue;
    this.publish();
  }

  /** Stops sending. The changes stay stored for the same user's next sign-in. */
  close(): void {
    clearTimeout(this.retryTimer);
    this.queue = null;
    this.publish();
  }

  /** Resolves once the server has it or it is stored for later. A refusal is thrown. */
  async save(
    command: Command,
    title: string,
    { corrects, isFormOpen }: SaveOptions = {},
  ): Promise<SaveResult> {
    const { queue } = this;
    if (!queue) {
      throw new ApiError({ code: 'notSignedIn' });
    }
    const id = corrects ?? uuid();
    if (changesNothing(command)) {
      await queue.remove(id);
      return { outcome: 'saved' };
    }

    this.awaited.set(id, { outcome: 'waiting' });
    try {
      await queue.put(
        overUnsent({ ...newChange(command, title), id }, queue.changes),
      );
      await this.flushForAWhile();
      const result = this.awaited.get(id) as SaveResult | ApiError;
      if (!(result instanceof ApiError)) {
        return result;
      }
      if (isFormOpen?.() && !corrects) {
        await queue.remove(id);
      }
      throw result;
    } finally {
      this.awaited.delete(id);
      this.publish();
    }
  }

  /** Sends a refused change again, as it is. For a conflict, that saves the user's value. */
  async retry(change: Change): Promise<void> {
    await this.queue?.update({ ...change, error: undefined });
    await this.flush();
  }

  async discard(change: Change): Promise<void> {
    await this.queue?.discard(change.id);
    if (isPending(change)) {
      // It may have arrived, with only its answer lost.
      this.parts.onStale(staleAfter(change));
    }
  }

  /** Gives everything that waits for one customer to another, who is in the book. */
  async moveToCustomer(fromId: string, customer: Customer): Promise<void> {
    await this.sending;
    const { queue } = this;
    const move = new CustomerMove(customer);
    const rewritten = (queue?.changes ?? [])
      .filter(change => customerIdOf(change) === fromId)
      .map(change => ({
        id: change.id,
        commands: move
          .rewrite(change)
          .filter(command => !changesNothing(command)),
      }));
    // Last first: until the refused one goes, it holds the others back.
    for (const { id, commands } of rewritten.reverse()) {
      await queue?.replace(
        id,
        commands.map(command => newChange(command, customer.name)),
      );
    }
    await this.flush();
  }

  /** For signing out: only changes that are still wanted stay on the phone. */
  async forgetDiscarded(): Promise<void> {
    await this.queue?.forgetDiscarded(new Date());
  }

  async clear(): Promise<void> {
    await this.queue?.clear();
  }

  /** Sends what is waiting, until the server stops answering. */
  flush(): Promise<void> {
    clearTimeout(this.retryTimer);
    this.sending ??= this.sendAll();
    return this.sending;
  }

  /** A slow upload ahead in the queue must not keep a form waiting. */
  private flushForAWhile(): Promise<void> {
    return new Promise(resolve => {
      const timer = setTimeout(resolve, LONGEST_WAIT_MS);
      this.flush().then(() => {
        clearTimeout(timer);
        resolve();
      });
    });
  }

  private async sendAll(): Promise<void> {
    const { queue } = this;
    const stale: Area[] = [];
    const failedIds: string[] = [];
    // Lets `flush` note this run before it can end.
    await Promise.resolve();

    while (queue && queue === this.queue) {
      const change = nextToSend(queue.changes, failedIds);
      if (!change) {
        break;
      }
      try {
        await this.sendOne(queue, change);
        stale.push(...staleAfter(change));
      } catch (error) {
        failedIds.push(change.id);
        // A fault of the server's may be this change's alone. Anything else stops them all.
        if (toApiError(error).status !== 500) {
          break;
        }
      }
    }

    this.sending = null;
    this.scheduleRetry(failedIds.length > 0);
    this.parts.onStale(stale);
  }

  /** Rejects when the server decided nothing, leaving the change to be sent again. */
  private async sendOne(queue: ChangeQueue, change: Change): Promise<void> {
    try {
      const { applied, answer, hasConflict } = await deliver(
        this.parts.client,
        queue,
        change,
      );
      if (applied) {
        await this.parts.onApplied(applied);
      }
      this.report(change, {
        outcome: hasConflict ? 'conflict' : 'saved',
        answer,
      });
    } catch (error) {
      const apiError = toApiError(error);
      // A bug of the app's would fail on every try, and hold up the changes behind it.
      const isBug = apiError.code === 'unexpected' && !apiError.status;
      if (!apiError.isRefusal && !isBug) {
        throw apiError;
      }
      this.report(change, apiError);
      const { code, fields, details } = apiError;
      return queue.refuse(change.id, { code, fields, details });
    }
    await queue.remove(change.id);
  }

  private report({ id }: Change, result: SaveResult | ApiError): void {
    if (this.awaited.has(id)) {
      this.awaited.set(id, result);
    }
  }

  private scheduleRetry(hasFailed: boolean): void {
    if (hasFailed && this.queue) {
      this.retryTimer = setTimeout(() => this.flush(), this.retryDelay);
    }
    this.retryDelay = hasFailed
      ? Math.min(this.retryDelay * 2, LONGEST_RETRY_MS)
      : FIRST_RETRY_MS;
  }

  /** A change stays out of sight while its own form shows it saving. */
  private publish(): void {
    const changes = (this.queue?.changes ?? []).filter(
      ({ id }) => !this.awaited.has(id),
    );
    if (!shallowEqual(changes, this.published)) {
      this.published = changes;
      this.parts.onChanges(changes);
    }
  }
}
