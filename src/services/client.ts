import type { Device } from '@device/types';
import { utf8toString } from '@exodus/bytes/utf8.js';
import axios, { type AxiosInstance, type AxiosRequestConfig } from 'axios';
import { version } from '../../package.json';
import { accountCalls } from './accounts.service';
import { ApiError, toApiError } from './ApiError';
import type { Call } from './calls';

const TIMEOUT_MS = 15_000;
const UPLOAD_TIMEOUT_MS = 90_000;

/** A file arrives as bytes, and so does the JSON of a refusal to send it. */
const BINARY_ANSWER: AxiosRequestConfig = {
  responseType: 'arraybuffer',
  transformResponse: (bytes: ArrayBuffer, headers) =>
    headers.hasContentType('json')
      ? JSON.parse(utf8toString(new Uint8Array(bytes)))
      : bytes,
};

export interface Tokens {
  accessToken: string;
  refreshToken: string;
}

export interface ClientEvents {
  onRenewed(tokens: Tokens): Promise<void>;
  /** The server refused the refresh token. Nothing else ends a sign-in. */
  onSignInRefused(apiError: ApiError): Promise<void>;
  onNotPermitted(): void;
  onUpdateRequired(): void;
}

function timeoutOf({ file, onProgress, hold }: Call): number {
  if (file || onProgress) {
    return UPLOAD_TIMEOUT_MS;
  }
  return TIMEOUT_MS + (hold?.seconds ?? 0) * 1_000;
}

/** Android reports its own time-out as a plain network error. */
function failureOf(error: unknown, deadline: number): ApiError {
  const apiError = toApiError(error);
  return apiError.code === 'unreachable' && Date.now() >= deadline
    ? new ApiError({ code: 'timedOut' }, undefined, error)
    : apiError;
}

export class ServerClient {
  tokens: Tokens | null = null;

  private readonly http: AxiosInstance;
  private renewal: Promise<void> | null = null;
  private readonly callsUnderWay = new Set<AbortController>();

  constructor(
    apiUrl: string,
    private readonly device: Device,
    private readonly events: ClientEvents,
  ) {
    this.http = axios.create({
      baseURL: apiUrl,
      adapter: device.http,
      headers: { 'Guaya-Version': version },
      transitional: { clarifyTimeoutError: true },
    });
  }

  /** Rejects with a `ApiError`. An expired access token is renewed on the way. */
  async send<Answer>(
    call: Call<Answer>,
    idempotencyKey?: string,
  ): Promise<Answer> {
    const tokens = this.tokens;
    try {
      return await this.attempt(call, idempotencyKey);
    } catch (error) {
      const { status, code } = toApiError(error);
      if (!tokens || status !== 401 || code === 'wrongPassword') {
        throw error;
      }
      // Another call may have renewed the token while this one was out.
      if (this.tokens === tokens) {
        this.renewal ??= this.renew(tokens).finally(
          () => (this.renewal = null),
        );
        await this.renewal;
      }
      return this.attempt(call, idempotencyKey);
    }
  }

  /** Keeps late answers from refilling a cache that has just been wiped. */
  abortAll(): void {
    this.callsUnderWay.forEach(controller => controller.abort());
  }

  private async renew({ refreshToken }: Tokens): Promise<void> {
    try {
      const { accessToken } = await this.attempt(
        accountCalls.renew(refreshToken),
      );
      await this.events.onRenewed({ accessToken, refreshToken });
    } catch (error) {
      const apiError = toApiError(error);
      if (apiError.status === 401) {
        await this.events.onSignInRefused(apiError);
      }
      throw apiError;
    }
  }

  private async attempt<Answer>(
    call: Call<Answer>,
    idempotencyKey?: string,
  ): Promise<Answer> {
    const deadline = Date.now() + timeoutOf(call);
    try {
      return await this.abortable(call, signal =>
        this.request(call, signal, idempotencyKey),
      );
    } catch (error) {
      const apiError = failureOf(error, deadline);
      if (apiError.status === 403) {
        this.events.onNotPermitted();
      }
      if (apiError.code === 'updateRequired') {
        this.events.onUpdateRequired();
      }
      throw apiError;
    }
  }

  /** Hands `work` a signal that `abortAll` and the call's own both abort. */
  private async abortable<Answer>(
    { hold }: Call,
    work: (signal: AbortSignal) => Promise<Answer>,
  ): Promise<Answer> {
    const controller = new AbortController();
    const abort = (): void => controller.abort();
    if (hold?.signal.aborted) {
      abort();
    }
    hold?.signal.addEventListener('abort', abort);
    this.callsUnderWay.add(controller);
    try {
      return await work(controller.signal);
    } finally {
      this.callsUnderWay.delete(controller);
      hold?.signal.removeEventListener('abort', abort);
    }
  }

  private async request<Answer>(
    call: Call<Answer>,
    signal: AbortSignal,
    idempotencyKey?: string,
  ): Promise<Answer> {
    const { onProgress } = call;
    const { data } = await this.http.request<Answer>({
      method: call.method,
      url: call.path,
      params: call.params,
      signal,
      headers: {
        Authorization: this.tokens && `Bearer ${this.tokens.accessToken}`,
        'Idempotency-Key': idempotencyKey,
        ...(call.file && { 'Content-Type': 'multipart/form-data' }),
      },
      data: await this.bodyOf(call),
      ...(call.binary && BINARY_ANSWER),
      timeout: timeoutOf(call),
      onUploadProgress:
        onProgress && (({ progress = 0 }) => onProgress(progress)),
    });
    return data;
  }

  /** A phone's FormData can be sent only once, so each try builds its own. */
  private async bodyOf({ body, file }: Call): Promise<object | undefined> {
    if (!file) {
      return body;
    }
    const form = new FormData();
    for (const [field, value] of Object.entries(body ?? {})) {
      form.append(field, value);
    }
    await this.device.files.appendToForm(form, 'file', file);
    return form;
  }
}
