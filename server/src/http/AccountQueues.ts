import type { User } from '@guaya/domain';
import pLimit, { type Limit } from 'p-limit';
import { HttpError } from './HttpError';

interface Queue {
  limit: Limit;
  /** Tasks that run or wait. */
  length: number;
}

/** A queue for each workshop and each owner, so that a burst delays only its sender. */
export class AccountQueues {
  private readonly queues = new Map<string, Queue>();

  constructor(private readonly room: { running: number; waiting: number }) {}

  /** Runs `task` in its turn, or answers 429 when the queue is full. */
  async run<Result>(user: User, task: () => Promise<Result>): Promise<Result> {
    const { running, waiting } = this.room;
    const account = user.workshopId ?? user.id;
    const queue = this.queues.get(account) ?? {
      limit: pLimit(running),
      length: 0,
    };
    if (queue.length >= running + waiting) {
      throw new HttpError(429, 'tooManyRequests');
    }
    this.queues.set(account, queue);
    queue.length += 1;
    try {
      return await queue.limit(task);
    } finally {
      queue.length -= 1;
      if (queue.length === 0) {
        this.queues.delete(account);
      }
    }
  }
}
