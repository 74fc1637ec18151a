import { DatabaseError } from 'pg';

/** The database could not do the work just now; the same request may succeed. */
export class DatabaseOutage extends Error {}

export class LockTimeout extends DatabaseOutage {}

const LOCK_NOT_AVAILABLE = '55P03';

// SQLSTATE classes: connection, rollback (deadlock), resources, not accepting
// connections, and operator intervention (time-out, shutdown).
const TRANSIENT_ERROR = /^(08|40|53|55|57)/;

/** Rethrows a driver error, as an outage unless the statement was at fault. */
export function asOutage(error: Error): never {
  if (error instanceof DatabaseError && error.code === LOCK_NOT_AVAILABLE) {
    throw new LockTimeout(error.message);
  }
  if (
    error instanceof DatabaseError &&
    !TRANSIENT_ERROR.test(error.code ?? '')
  ) {
    throw error;
  }
  throw new DatabaseOutage(error.message);
}

export function violates(error: unknown, constraint: string): boolean {
  return error instanceof DatabaseError && error.constraint === constraint;
}

/** For `.catch()`: turns a broken constraint into the refusal that it stands for. */
export function onViolation(
  constraint: string,
  refusal: () => Error,
): (error: unknown) => never {
  return error => {
    throw violates(error, constraint) ? refusal() : error;
  };
}
