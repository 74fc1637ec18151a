import isEqual from 'fast-deep-equal';

/** The fields that someone changed: what they held, and what they should hold. */
export interface Edit<Fields> {
  from: Partial<Fields>;
  to: Partial<Fields>;
}

export interface MergedEdit<Fields> {
  /** What can be saved over the current record. */
  accepted: Edit<Fields>;
  /** Where both sides changed the same thing: from the server's value to the user's. */
  conflict: Edit<Fields>;
}

type Values = Record<string, unknown>;
type Row = Values & { id: string };

interface Versions<Value> {
  base: Value;
  mine: Value;
  theirs: Value;
  /** Other values that are not someone else's doing. */
  own: unknown[];
}

type Winner = 'mine' | 'theirs';

function isValues(value: unknown): value is Values {
  return typeof value === 'object' && value !== null && !Array.isArray(value);
}

function isRows(value: unknown): value is Row[] {
  return (
    Array.isArray(value) && value.every(row => isValues(row) && 'id' in row)
  );
}

function areAll<Value>(
  versions: Versions<unknown>,
  is: (value: unknown) => value is Value,
): versions is Versions<Value> {
  return is(versions.base) && is(versions.mine) && is(versions.theirs);
}

function mergeFields(
  { base, mine, theirs, own }: Versions<Values>,
  winner: Winner,
): Values {
  const merged = { ...theirs };
  for (const field of Object.keys(mine)) {
    merged[field] = merge(
      {
        base: base[field],
        mine: mine[field],
        theirs: theirs[field],
        own: own.filter(isValues).map(values => values[field]),
      },
      winner,
    );
  }
  return merged;
}

/** A row that one version lacks was added or removed, which is a change like any other. */
function mergeRows(
  { base, mine, theirs, own }: Versions<Row[]>,
  winner: Winner,
): unknown[] {
  const ids = new Set([...theirs, ...mine].map(({ id }) => id));
  return [...ids].flatMap(id => {
    const rowIn = (rows: Row[]): Row | undefined =>
      rows.find(row => row.id === id);
    const versions = {
      base: rowIn(base),
      mine: rowIn(mine),
      theirs: rowIn(theirs),
      own: own.filter(isRows).map(rowIn),
    };
    return merge(versions, winner) ?? [];
  });
}

function merge(versions: Versions<unknown>, winner: Winner): unknown {
  const { base, mine, theirs, own } = versions;
  if (isEqual(mine, base)) {
    return theirs;
  }
  if (areAll(versions, isValues)) {
    return mergeFields(versions, winner);
  }
  if (areAll(versions, isRows)) {
    return mergeRows(versions, winner);
  }
  const isUncontested = [base, ...own].some(value => isEqual(value, theirs));
  return isUncontested ? mine : versions[winner];
}

/** Holds those fields of `after` that differ. */
export function editBetween<Fields extends object>(
  before: NoInfer<Partial<Fields>>,
  after: Fields,
): Edit<Fields> {
  const edit: Edit<Fields> = { from: {}, to: {} };
  for (const field of Object.keys(after) as (keyof Fields)[]) {
    if (!isEqual(before[field], after[field])) {
      edit.from[field] = before[field];
      edit.to[field] = after[field];
    }
  }
  return edit;
}

export function isEmptyEdit({ to }: Edit<object>): boolean {
  return Object.keys(to).length === 0;
}

/** The record with all of the edit in it, whatever else has changed since. */
export function applyEdit<Fields, Current extends Partial<Fields>>(
  current: Current,
  { from, to }: Edit<Fields>,
): Current {
  return merge(
    { base: from, mine: to, theirs: current, own: [] },
    'mine',
  ) as Current;
}

/**
 * The three-way merge. Changes to different fields and different rows are both
 * kept; where both changed the same thing, `current` wins. `abandoned` are this
 * phone's own edits that were refused or discarded: the edit may have been typed
 * over one, and one whose answer was lost may have arrived after all.
 */
export function mergeEdit<Fields extends object>(
  current: NoInfer<Partial<Fields>>,
  edit: Edit<Fields>,
  abandoned: Edit<object>[] = [],
): MergedEdit<Fields> {
  const versions = {
    base: edit.from,
    mine: edit.to,
    theirs: current,
    own: abandoned.flatMap(({ from, to }) => [from, to]),
  };
  const kept = merge(versions, 'theirs') as Fields;
  const wanted = merge(versions, 'mine') as Fields;
  return {
    accepted: editBetween(current, kept),
    conflict: editBetween(kept, wanted),
  };
}
