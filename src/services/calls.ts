import type { LocalFile } from '@device/types';

export type QueryParams = Record<string, string | number | boolean | undefined>;

/** A request as plain data, so that it can key the cache or wait in the outbox. */
export interface Call<Answer = unknown> {
  method: 'GET' | 'POST' | 'PUT' | 'DELETE';
  path: string;
  params?: QueryParams;
  body?: object;
  /** Makes it a multipart upload, with `body` as its other fields. */
  file?: LocalFile;
  /** Hears what share of a large body has left the phone. Never for the outbox. */
  onProgress?(share: number): void;
  /** The answer is an ArrayBuffer. */
  binary?: boolean;
  /** Never set: it only carries the answer's type. */
  answer?: Answer;
}

export function get<Answer>(path: string, params?: QueryParams): Call<Answer> {
  return { method: 'GET', path, params };
}

export function post<Answer>(path: string, body: object = {}): Call<Answer> {
  return { method: 'POST', path, body };
}

export function put<Answer>(path: string, body: object): Call<Answer> {
  return { method: 'PUT', path, body };
}

export function remove<Answer = void>(
  path: string,
  body?: object,
): Call<Answer> {
  return { method: 'DELETE', path, body };
}
