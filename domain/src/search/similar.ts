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
import { Tally } from './Tally';
import type { Reading, Term } from './terms';

const MAX_SIMILAR = 5;
/** Beside a close resemblance, a faint one is only noise. */
const LEAST_SHARE_OF_BEST = 0.3;

export interface SimilarCustomer extends RankedCustomer {
  /** They have more in common with the query than one word. */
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

  // One word in common is enough only when the query, or the name, has little else.
  const isEnough = (entry: Entry, agreements: number): boolean =>
    agreements > 1 || terms.length <= 2 || entry.words.length === 1;

  const best = new Shortlist<SimilarCustomer>(MAX_SIMILAR, compareRanks);
  for (let i = tally.slots.length - 1; i >= 0; i--) {
    const slot = tally.slots[i] as number;
    const entry = tables.entries[slot] as Entry;
    const atMost = tally.agreements[slot] as number;
    if (
      isEnough(entry, atMost) &&
      wouldPrecede(
        entry,
        costOf(entry, tally.points[slot] as number, atMost),
        best.cutOff,
      ) &&
      only(entry.customer)
    ) {
      const { points, agreements, wordsOfName } = tally.scoreOf(entry, slot);
      if (isEnough(entry, agreements)) {
        best.add({
          ...ranked(entry, costOf(entry, points, wordsOfName)),
          isClose: agreements > 1,
        });
      }
    }
  }
  const similar = best.items();
  return similar.filter(
    ({ cost }) => cost <= (similar[0]?.cost ?? 0) * LEAST_SHARE_OF_BEST,
  );
}
