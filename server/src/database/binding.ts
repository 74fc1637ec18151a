/** Adds a value to a statement, and gives its placeholder. */
export type Bind = (value: unknown) => string;

/** For a statement that is put together from optional clauses. */
export function bindInto(values: unknown[]): Bind {
  return value => `$${values.push(value)}`;
}

/**
 * PostgreSQL plans a statement afresh on every call while knowing a value, such
 * as a limit, lowers its estimate. Hide one that should not change the plan.
 */
export function hiddenFromPlanner(placeholder: string, type: string): string {
  return `CAST((SELECT ${placeholder}::${type}) AS ${type})`;
}
