/** Adds a value to a statement, and gives its placeholder. */
export type Bind = (value: unknown) => string;

/** For a statement that is put together from optional clauses. */
export function bindInto(values: unknown[]): Bind {
  return value => `$${values.push(value)}`;
}
