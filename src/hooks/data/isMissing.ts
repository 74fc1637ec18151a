import { toApiError } from '@services/ApiError';
import type { Read } from './useRead';

/** The server says that it is gone, which no retry will change. */
export function isMissing({ error }: Read<unknown>): boolean {
  return error !== null && toApiError(error).code === 'notFound';
}
