import { mayHoldTypo } from './costs';
import { UNREACHED } from './SlotCosts';
import type { Description } from './descriptions';
import type { CustomerTest } from './filters';
import { Judge, type JudgedReading, type JudgedTerm } from './Judge';
import {
  compareRanks,
  ranked,
  Shortlist,
  wouldPrecede,
  type RankedCustomer,
} from './ordering';
import type { SearchRank } from './schemas';
import type { Entry, SearchTables } from './SearchTables';
import type { Reading } from './terms';

/** Typos are tried, and similar customers offered, only for a query that finds fewer than this. */
export const FEW_MATCHES = 5;

// Both are smaller than any step of COST, so they only break ties.
const NAME_IN_ANOTHER_ORDER = 1;
const NAME_PARTLY_TYPED = 2;

export interface Wanted {
  limit: number;
  after?: SearchRank;
  only?: CustomerTest;
}

function tieBreaker(
  { words }: Entry,
  terms: JudgedTerm[],
  placesTaken: number[],
): number {
  if (placesTaken.length < words.length) {
    return NAME_PARTLY_TYPED;
  }
  const isInOrder = terms.every(
    ({ place }, turn) => place === placesTaken[turn],
  );
  return isInOrder ? 0 : NAME_IN_ANOTHER_ORDER;
}

/** Each word of a name answers one term, so `gomez gomez` needs both surnames. */
function costOf(
  entry: Entry,
  slot: number,
  { terms, cost }: JudgedReading,
): number {
  const placesTaken: number[] = [];
  let total = cost;
  for (const { codeCostOf, nameCosts } of terms) {
    let lowest = codeCostOf(entry, slot);
    let bestPlace: number | null = null;
    entry.words.forEach((word, place) => {
      const wordCost = nameCosts.get(word) ?? UNREACHED;
      if (wordCost < lowest && !placesTaken.includes(place)) {
        lowest = wordCost;
        bestPlace = place;
      }
    });
    if (lowest === UNREACHED) {
      return UNREACHED;
    }
    if (bestPlace !== null) {
      placesTaken.push(bestPlace);
    }
    total += lowest;
  }
  return total + tieBreaker(entry, terms, placesTaken);
}

/** Gives a customer's cost in the reading that fits them best. */
function costingBy(
  readings: JudgedReading[],
  { motorcycles }: SearchTables,
): (entry: Entry, slot: number) => number {
  const aboutPerson = readings.filter(({ description }) => !description);
  const byDescription = new Map<Description | undefined, JudgedReading[]>();
  for (const reading of readings.filter(({ description }) => description)) {
    byDescription.set(
      reading.description,
      (byDescription.get(reading.description) ?? []).concat(reading),
    );
  }
  return (entry, slot) => {
    const aboutTheirs =
      byDescription.size > 0
        ? entry.customer.motorcycles.flatMap(
            motorcycle => byDescription.get(motorcycles.get(motorcycle)) ?? [],
          )
        : [];
    return aboutPerson
      .concat(aboutTheirs)
      .reduce(
        (lowest, reading) => Math.min(lowest, costOf(entry, slot, reading)),
        UNREACHED,
      );
  };
}

/**
 * The best of those whom some reading fits. The sum of each term's lowest cost is
 * quick to get, and rules nearly everyone out before their true cost is worked out.
 */
function bestFor(
  tables: SearchTables,
  readings: JudgedReading[],
  { limit, after, only }: Wanted,
): RankedCustomer[] {
  const { entries } = tables;
  const best = new Shortlist<RankedCustomer>(limit, compareRanks);
  const trueCostOf = costingBy(readings, tables);
  const considered = new Set<Entry>();

  function consider(entry: Entry, slot: number): void {
    if ((only && !only(entry.customer)) || considered.has(entry)) {
      return;
    }
    considered.add(entry);
    const hit = ranked(entry, trueCostOf(entry, slot));
    if (hit.cost < UNREACHED && (!after || compareRanks(hit, after) > 0)) {
      best.add(hit);
    }
  }

  for (const { terms, cost, slots } of readings) {
    if (best.cutOff && cost > best.cutOff.cost) {
      continue;
    }
    const columns = terms.map(({ lowest }) => lowest.costs);
    const nameTerms = terms.filter(
      ({ nameCosts }) => nameCosts.size > 0,
    ).length;
    // Backwards, since those added last tend to have come last, and so rank first.
    for (let i = slots.length - 1; i >= 0; i--) {
      const slot = slots[i] as number;
      let atLeast = cost;
      for (let turn = 0; turn < columns.length; turn++) {
        atLeast += (columns[turn] as Uint16Array)[slot] as number;
      }
      if (atLeast <= (best.cutOff?.cost ?? UNREACHED - 1)) {
        const entry = entries[slot] as Entry;
        atLeast += entry.words.length > nameTerms ? NAME_PARTLY_TYPED : 0;
        if (wouldPrecede(entry, atLeast, best.cutOff)) {
          consider(entry, slot);
        }
      }
    }
  }
  return best.items();
}

/** Those whom a query fits, best first. It is read more loosely while it finds too few. */
export function findMatches(
  tables: SearchTables,
  readings: Reading[],
  wanted: Wanted,
): RankedCustomer[] {
  const judge = new Judge(tables);
  const sure = readings.filter(({ isGuess }) => !isGuess);
  const guesses = readings.filter(({ isGuess }) => isGuess);
  const hasDoubts = sure.some(({ terms }) =>
    terms.some(({ spelling }) => mayHoldTypo(spelling)),
  );
  // Every page is read as loosely as the first.
  const firstPage = {
    limit: Math.max(wanted.limit, FEW_MATCHES),
    only: wanted.only,
  };

  let judged = sure.flatMap(reading => judge.judge(reading, false));
  let matches = bestFor(tables, judged, firstPage);
  if (matches.length < FEW_MATCHES && hasDoubts) {
    judged = sure.flatMap(reading => judge.judge(reading, true));
    matches = bestFor(tables, judged, firstPage);
  }
  if (matches.length === 0) {
    judged = guesses.flatMap(reading => judge.judge(reading, false));
    matches = bestFor(tables, judged, firstPage);
  }
  return wanted.after
    ? bestFor(tables, judged, wanted)
    : matches.slice(0, wanted.limit);
}
