import type { Device } from '@device/types';
import type { ServerClient } from '@services/client';
import { asFailure, Failure } from '@services/failure';
import type { AppStore } from '@store/index';
import {
  outboxChanged,
  type Change,
  type ChangeKind,
  type NewChange,
} from '@store/outbox.slice';
import { v4 as uuid } from 'uuid';
import { ChangeQueue } from './ChangeQueue';
import { editsRebasedOn, nextToSend } from './order';

const LONGEST_WAIT_MS = 15_000;
const FIRST_RETRY_MS = 2_000;
const LONGEST_RETRY_MS = 60_000;

/** What the server said of a change whose form is still waiting. */
interface Verdict {
  answer?: unknown;
  refusal?: Failure;
}

interface OutboxParts {
  device: Device;
  client: ServerClient;
  store: AppStore;
  /** The server has answered some changes, so what was read from it is stale. */
  onAnswered(kinds: ChangeKind[]): void;
}

/** The one write path of forms: store the change, then send it, in order and once. */
export class Outbox {
  private queue: ChangeQueue | null = null;
  private readonly awaited = new Map<string, Verdict>();
  private sending: Promise<void> | null = null;
  private retryTimer?: ReturnType<typeof setTimeout>;
  private retryDelay = FIRST_RETRY_MS;

  constructor(private readonly parts: OutboxParts) {}

  async open(userId: string): Promise<void> {
    const queue = new ChangeQueue(this.parts.device, userId, () =>
      this.publish(),
    );
    await queue.load();
    this.queue = queue;
    this.publish();
  }

  /** Stops sending. The changes stay stored for the same user's next sign-in. */
  close(): void {
    clearTimeout(this.retryTimer);
    this.queue = null;
    this.publish();
  }

  /**
   * Resolves with the server's answer, or with null once the change is stored
   * to be sent later. A refusal is thrown while `isFormOpen` says that someone
   * is there to correct it, and otherwise waits in the tray.
   */
  async save<Answer>(
    newChange: NewChange<Answer>,
    isFormOpen: () => boolean = () => false,
  ): Promise<Answer | null> {
    const { queue } = this;
    if (!queue) {
      throw new Failure({ code: 'notSignedIn' });
    }
    const { call, draft } = newChange;
    const id = draft?.corrects ?? uuid();
    const verdict: Verdict = {};
    this.awaited.set(id, verdict);
    try {
      const file = call.file && (await this.parts.device.files.keep(call.file));
      await queue.put({ ...newChange, id, call: { ...call, file } });
      await this.flushForAWhile();
      if (verdict.refusal && isFormOpen() && !draft?.corrects) {
        await queue.remove(id);
      }
    } finally {
      this.awaited.delete(id);
      this.publish();
    }
    if (verdict.refusal) {
      throw verdict.refusal;
    }
    return (verdict.answer ?? null) as Answer | null;
  }

  /** Sends a refused change again, as it is. */
  async retry(id: string): Promise<void> {
    await this.queue?.setRefusal(id, undefined);
    await this.flush();
  }

  async discard(id: string): Promise<void> {
    await this.queue?.remove(id);
  }

  async discardAll(): Promise<void> {
    for (const { id } of this.queue?.changes ?? []) {
      await this.discard(id);
    }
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
    const answered: ChangeKind[] = [];
    try {
      // Lets `flush` note this run before it can end.
      await Promise.resolve();
      while (queue && queue === this.queue) {
        const change = nextToSend(queue.changes);
        if (!change) {
          break;
        }
        await this.sendOne(queue, change);
        answered.push(change.kind);
        this.retryDelay = FIRST_RETRY_MS;
      }
    } catch {
      this.retryLater();
    }
    this.sending = null;
    if (answered.length > 0) {
      this.parts.onAnswered(answered);
    }
  }

  /** Rejects when the server gave no verdict, leaving the change as it was. */
  private async sendOne(queue: ChangeQueue, change: Change): Promise<void> {
    const verdict = this.awaited.get(change.id) ?? {};
    try {
      verdict.answer = await this.parts.client.send(change.call, change.id);
    } catch (error) {
      const failure = asFailure(error);
      // A bug would fail on every try, and hold up the changes behind it.
      if (!failure.isRefusal && failure.code !== 'unexpected') {
        throw failure;
      }
      const { code, fields, details } = failure;
      if (code !== 'alreadyApplied') {
        verdict.refusal = failure;
        return queue.setRefusal(change.id, { code, fields, details });
      }
    }
    for (const edit of editsRebasedOn(change, queue.changes)) {
      await queue.put(edit);
    }
    await queue.remove(change.id);
  }

  private retryLater(): void {
    if (this.queue) {
      this.retryTimer = setTimeout(() => this.flush(), this.retryDelay);
      this.retryDelay = Math.min(this.retryDelay * 2, LONGEST_RETRY_MS);
    }
  }

  /** A change stays out of the tray while its own form shows it saving. */
  private publish(): void {
    const changes = this.queue?.changes ?? [];
    this.parts.store.dispatch(
      outboxChanged(changes.filter(({ id }) => !this.awaited.has(id))),
    );
  }
}
