import type { Customer } from '../customers';
import { phonesOf } from '../customers/records';
import { codeCost, COST, documentOf } from './costs';
import { withDigitsForLetters } from './plateReading';
import type { SearchRank } from './schemas';
import type { Term } from './terms';
import type { NameWord } from './Vocabulary';

// Both are smaller than any step of COST, so they only break ties.
const NAME_IN_ANOTHER_ORDER = 1;
const NAME_PARTLY_TYPED = 2;

/** A customer, made ready for matching. */
export interface Entry {
  customer: Customer;
  words: NameWord<Entry>[];
  /** Their last visit or their registration, in milliseconds. */
  seenAt: number;
}

export interface RankedCustomer extends SearchRank {
  customer: Customer;
}

export interface JudgedTerm extends Term {
  wordCosts: Map<NameWord<Entry>, number>;
  /** Those whose codes hold the term's trace. */
  codeHolders: Set<Entry>;
}

/**
 * Phone, document and plates in one line, with 0 for O and 1 for I. Each plate's
 * letters follow in lower case, so that a lone `o` is not found in every zero.
 */
export function codesOf(customer: Customer): string {
  const plates = customer.motorcycles.map(({ plate }) => plate);
  return [
    ...phonesOf(customer),
    ...[documentOf(customer), ...plates].map(withDigitsForLetters),
    ...plates.map(plate => plate.slice(0, 3).toLowerCase()),
  ].join(' ');
}

function reachOf({ wordCosts, codeHolders }: JudgedTerm): number {
  return [...wordCosts.keys()].reduce(
    (count, { bearers }) => count + bearers.length,
    codeHolders.size,
  );
}

/** Everyone who fits the narrowest term of some reading, and so may fit it all. */
function shortlist(readings: JudgedTerm[][]): Set<Entry> {
  const entries = new Set<Entry>();
  for (const terms of readings) {
    const { wordCosts, codeHolders } = terms.reduce((narrowest, term) =>
      reachOf(term) < reachOf(narrowest) ? term : narrowest,
    );
    for (const { bearers } of wordCosts.keys()) {
      bearers.forEach(entry => entries.add(entry));
    }
    codeHolders.forEach(entry => entries.add(entry));
  }
  return entries;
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
function costOf(entry: Entry, terms: JudgedTerm[]): number {
  const placesTaken: number[] = [];
  let total = 0;
  for (const { code, codeHolders, wordCosts } of terms) {
    let lowest =
      code && codeHolders.has(entry)
        ? codeCost(code, entry.customer)
        : COST.noMatch;
    let bestPlace: number | null = null;
    entry.words.forEach((word, place) => {
      const cost = wordCosts.get(word) ?? COST.noMatch;
      if (cost < lowest && !placesTaken.includes(place)) {
        lowest = cost;
        bestPlace = place;
      }
    });
    if (lowest === COST.noMatch) {
      return COST.noMatch;
    }
    if (bestPlace !== null) {
      placesTaken.push(bestPlace);
    }
    total += lowest;
  }
  return total + tieBreaker(entry, terms, placesTaken);
}

export function hitOf(
  { customer, seenAt }: Entry,
  cost: number,
): RankedCustomer {
  return { cost, seenAt, id: customer.id, customer };
}

/** Everyone whom some reading fits, at the cost of the one that fits best. */
export function hitsFor(readings: JudgedTerm[][]): RankedCustomer[] {
  const hits: RankedCustomer[] = [];
  shortlist(readings).forEach(entry => {
    const cost = readings.reduce(
      (lowest, terms) => Math.min(lowest, costOf(entry, terms)),
      COST.noMatch,
    );
    if (cost !== COST.noMatch) {
      hits.push(hitOf(entry, cost));
    }
  });
  return hits;
}
