import type { LocalFile } from '@device/types';
import type { Area } from '@guaya/domain';

export type QueryParams = Record<string, string | number | boolean | undefined>;

/** Lets the server keep a request open until it has something to say. */
export interface Hold {
  /** Added to the usual time-out. */
  seconds: number;
  /** Gives the request up. */
  signal: AbortSignal;
}

/** A request as plain data, so that it can key the cache. */
export interface Call<Answer = unknown> {
  method: 'GET' | 'POST' | 'PUT' | 'DELETE';
  path: string;
  params?: QueryParams;
  body?: object;
  /** Makes it a multipart upload, with `body` as its other fields. */
  file?: LocalFile;
  /** Hears what share of a large body has left the phone.  */
  onProgress?(share: number): void;
  /** The answer is an ArrayBuffer. */
  binary?: boolean;
  hold?: Hold;
  /** Never set: it only carries the answer's type. */
  answer?: Answer;
}

export interface ReadCall<Answer = unknown> extends Call<Answer> {
  area: Area;
}

export interface WriteCall<Answer = unknown> extends Call<Answer> {
  /** What has to be read again after it. */
  stale: Area[];
  /** For a write that cannot be made twice: how a retry ends once the first try turns out to have arrived. */
  whenRepeated?: ReadCall<Answer> | 'succeed';
}

export function get<Answer>(
  area: Area,
  path: string,
  params?: QueryParams,
): ReadCall<Answer> {
  return { method: 'GET', area, path, params };
}

export function post<Answer>(
  stale: Area[],
  path: string,
  body: object = {},
): WriteCall<Answer> {
  return { method: 'POST', stale, path, body };
}

/** A `POST` whose answer the app does not need. */
export function postOnce(
  stale: Area[],
  path: string,
  body?: object,
): WriteCall<void> {
  return { ...post(stale, path, body), whenRepeated: 'succeed' };
}

export function put<Answer>(
  stale: Area[],
  path: string,
  body: object,
): WriteCall<Answer> {
  return { method: 'PUT', stale, path, body };
}

export function remove(
  stale: Area[],
  path: string,
  body?: object,
): WriteCall<void> {
  return { method: 'DELETE', stale, path, body, whenRepeated: 'succeed' };
}
