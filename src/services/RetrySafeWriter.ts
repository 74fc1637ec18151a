import isEqual from 'fast-deep-equal';
import { v4 as uuid } from 'uuid';
import { toApiError } from './ApiError';
import type { WriteCall } from './calls';
import { ServerClient } from './client';

/** Sends one screen's writes, so that trying again after a lost answer ends as the first try did. */
export class RetrySafeWriter {
  private unanswered: { call: WriteCall; key: string } | null = null;

  constructor(private readonly client: ServerClient) {}

  async send<Answer>(call: WriteCall<Answer>): Promise<Answer> {
    const { whenRepeated } = call;
    const last = this.unanswered;
    const key = last && isEqual(last.call, call) ? last.key : uuid();
    this.unanswered = null;
    try {
      return await this.client.send(call, whenRepeated && key);
    } catch (error) {
      const apiError = toApiError(error);
      if (whenRepeated && apiError.code === 'alreadyApplied') {
        return whenRepeated === 'succeed'
          ? (undefined as Answer)
          : this.client.send(whenRepeated);
      }
      this.unanswered = apiError.isRefusal ? null : { call, key };
      throw apiError;
    }
  }
}
