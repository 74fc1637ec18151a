import { asFailure } from '@services/failure';
import type { Read } from './reads';

/** The server says that it is gone, which no retry will change. */
export function isMissing({ error }: Read<unknown>): boolean {
  return error !== null && asFailure(error).code === 'notFound';
}
