import type { Device } from '@device/types';
import { utf8toString } from '@exodus/bytes/utf8.js';
import axios, { type AxiosInstance, type AxiosRequestConfig } from 'axios';
import { version } from '../../package.json';
import { accountCalls } from './accounts.service';
import { toApiError, type ApiError } from './ApiError';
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

export class ServerClient {
  tokens: Tokens | null = null;

  private readonly http: AxiosInstance;
  private renewal: Promise<void> | null = null;
  private callsUnderWay = new AbortController();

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
    this.callsUnderWay.abort();
    this.callsUnderWay = new AbortController();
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
    const { onProgress } = call;
    try {
      const { data } = await this.http.request<Answer>({
        method: call.method,
        url: call.path,
        params: call.params,
        signal: this.callsUnderWay.signal,
        headers: {
          Authorization: this.tokens && `Bearer ${this.tokens.accessToken}`,
          'Idempotency-Key': idempotencyKey,
          ...(call.file && { 'Content-Type': 'multipart/form-data' }),
        },
        data: await this.bodyOf(call),
        ...(call.binary && BINARY_ANSWER),
        timeout: call.file || onProgress ? UPLOAD_TIMEOUT_MS : TIMEOUT_MS,
        onUploadProgress:
          onProgress && (({ progress = 0 }) => onProgress(progress)),
      });
      return data;
    } catch (error) {
      const apiError = toApiError(error);
      if (apiError.status === 403) {
        this.events.onNotPermitted();
      }
      if (apiError.code === 'updateRequired') {
        this.events.onUpdateRequired();
      }
      throw apiError;
    }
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
