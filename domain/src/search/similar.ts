import type { CustomerTest } from './filters';
import { likeliestTerms } from './likeness';
import { memoized } from './memoized';
import {
  compareRanks,
  ranked,
  Shortlist,
  wouldPrecede,
  type RankedCustomer,
} from './ordering';
import { resemblancesOf } from './resemblances';
import type { Entry, SearchTables } from './SearchTables';
import { Tally, type Score } from './Tally';
import type { Reading, Term } from './terms';

const MAX_SIMILAR = 5;
const AGREEMENTS_BEYOND_CHANCE = 3;
/** Beside a close resemblance, a faint one is only noise. */
const LEAST_SHARE_OF_BEST = 0.3;

export interface SimilarCustomer extends RankedCustomer {
  /** Alike enough to warn of: sharing two words is not, when each name goes on differently. */
  isClose: boolean;
}

/** More points rank first, and count for more the more of the name they cover. */
function costOf({ words }: Entry, points: number, wordsOfName: number): number {
  const covered = wordsOfName < words.length ? wordsOfName / words.length : 1;
  return -points * (1 + covered);
}

/** The customers most like a query, for when it finds few. A rare word counts for more than a common one. */
export function findSimilar(
  tables: SearchTables,
  readings: Reading[],
  only: CustomerTest,
): SimilarCustomer[] {
  const resemblances = memoized((term: Term) => resemblancesOf(tables, term));
  const terms = likeliestTerms(
    readings,
    term => resemblances(term)[0]?.likeness ?? 0,
  );
  const tally = new Tally(tables);
  terms.forEach(term => tally.addTerm(resemblances(term)));

  // One word in common has to be of the name, with little else in the query or in the name.
  const isEnough = (
    { words }: Entry,
    agreements: number,
    wordsOfName: number,
  ): boolean =>
    agreements > 1 ||
    terms.length === 1 ||
    (wordsOfName > 0 && (terms.length === 2 || words.length === 1));
  const isClose = (
    { words }: Entry,
    { agreements, likeness }: Score,
  ): boolean =>
    agreements > 1 &&
    likeness >= terms.length / 2 &&
    agreements >=
      Math.min(terms.length, words.length, AGREEMENTS_BEYOND_CHANCE);

  const best = new Shortlist<SimilarCustomer>(MAX_SIMILAR, compareRanks);
  for (let i = tally.slots.length - 1; i >= 0; i--) {
    const slot = tally.slots[i] as number;
    const entry = tables.entries[slot] as Entry;
    const mostWords = tally.wordsOfName[slot] as number;
    if (
      isEnough(entry, tally.agreements[slot] as number, mostWords) &&
      wouldPrecede(
        entry,
        costOf(entry, tally.points[slot] as number, mostWords),
        best.cutOff,
      ) &&
      only(entry.customer)
    ) {
      const score = tally.scoreOf(entry, slot);
      const { points, agreements, wordsOfName } = score;
      if (isEnough(entry, agreements, wordsOfName)) {
        best.add({
          ...ranked(entry, costOf(entry, points, wordsOfName)),
          isClose: isClose(entry, score),
        });
      }
    }
  }
  const similar = best.items();
  return similar.filter(
    ({ cost }) => cost <= (similar[0]?.cost ?? 0) * LEAST_SHARE_OF_BEST,
  );
}
