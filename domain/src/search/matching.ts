import type { Customer } from '../customers';
import type { CodeList } from './CodeList';
import { codeCost, COST, documentOf } from './costs';
import { withDigitsForLetters } from './plateReading';
import type { Term } from './terms';
import type { NameWord } from './Vocabulary';

// Both are smaller than any step of COST, so they only break ties.
const NAME_IN_ANOTHER_ORDER = 1;
const NAME_PARTLY_TYPED = 2;

/** A customer, made ready for matching. */
export interface Entry {
  customer: Customer;
  words: NameWord<Entry>[];
  /** Rules a code out at a glance: see `codesOf`. */
  codes: string;
  /** Their last visit or their registration, in milliseconds. */
  seenAt: number;
}

export interface JudgedTerm extends Term {
  wordCosts: Map<NameWord<Entry>, number>;
}

/**
 * Phone, document and plates in one line, with 0 for O and 1 for I. Each plate's
 * letters follow in lower case, so that a lone `o` is not found in every zero.
 */
export function codesOf(customer: Customer): string {
  const plates = customer.motorcycles.map(({ plate }) => plate);
  return [
    customer.phone,
    ...[documentOf(customer), ...plates].map(withDigitsForLetters),
    ...plates.map(plate => plate.slice(0, 3).toLowerCase()),
  ].join(' ');
}

function bearerCount({ wordCosts }: JudgedTerm): number {
  return [...wordCosts.keys()].reduce(
    (count, { bearers }) => count + bearers.length,
    0,
  );
}

/** A term that may be a code is the most work: it means reading everyone's. */
function narrowest(terms: JudgedTerm[]): JudgedTerm {
  const names = terms.filter(({ code }) => !code);
  return (names.length > 0 ? names : terms).reduce((least, term) =>
    bearerCount(term) < bearerCount(least) ? term : least,
  );
}

/** Everyone who fits the narrowest term of some reading, and so may fit it all. */
export function shortlist(
  readings: JudgedTerm[][],
  codeList: CodeList<Entry>,
): Set<Entry> {
  const entries = new Set<Entry>();
  for (const { code, wordCosts } of readings.map(narrowest)) {
    for (const { bearers } of wordCosts.keys()) {
      bearers.forEach(entry => entries.add(entry));
    }
    if (code) {
      codeList.holding(code.trace).forEach(entry => entries.add(entry));
    }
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
export function costOf(entry: Entry, terms: JudgedTerm[]): number {
  const placesTaken: number[] = [];
  let total = 0;
  for (const { code, wordCosts } of terms) {
    let lowest =
      code && entry.codes.includes(code.trace)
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
