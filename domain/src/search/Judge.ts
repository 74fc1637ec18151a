import { PLACEMENTS } from './CodeList';
import { codesOf, type Probe } from './codes';
import {
  COST,
  forgivingCost,
  mayHoldTypo,
  motorcycleForgivingCost,
  motorcycleSpellingCost,
  spellingCost,
  wholeWordCost,
  type WordCost,
} from './costs';
import type { Description } from './descriptions';
import { memoized } from './memoized';
import type { Entry, NameWord, SearchTables } from './SearchTables';
import { SlotCosts, UNREACHED } from './SlotCosts';
import type { Reading, Term } from './terms';
import type { Word } from './Vocabulary';

/** What one term fits in a book, and at what cost. */
interface Fits {
  nameCosts: Map<NameWord, number>;
  motorcycleCosts: Map<Word<Description>, number>;
  /** Among a customer's phones, document and plates. */
  codeCostOf(entry: Entry, slot: number): number;
  /** By slot, the least that it can cost among their codes and the words of their name. */
  lowest: SlotCosts;
}

export interface JudgedTerm extends Fits {
  /** Its place in the query. */
  place: number;
}

export interface JudgedReading {
  /** Each has to fit the customer's name or codes. */
  terms: JudgedTerm[];
  cost: number;
  /** Nobody else can fit it. */
  slots: number[];
  /** The motorcycle that the rest of the query described. */
  description?: Description;
}

/** Lets a description answer the terms that it can, one for each of its words. */
function readAsAbout(
  description: Description,
  { terms, cost }: JudgedReading,
): JudgedReading {
  const taken: Word<Description>[] = [];
  const others: JudgedTerm[] = [];
  let total = cost;
  for (const term of terms) {
    let best: Word<Description> | undefined;
    let lowest = COST.noMatch;
    description.words.forEach(word => {
      const wordCost = term.motorcycleCosts.get(word) ?? COST.noMatch;
      if (wordCost < lowest && !taken.includes(word)) {
        best = word;
        lowest = wordCost;
      }
    });
    if (best) {
      taken.push(best);
      total += lowest;
    } else {
      others.push(term);
    }
  }
  total +=
    taken.length > 1 ? COST.motorcycleBySeveralWords : COST.motorcycleByOneWord;
  return { terms: others, cost: total, slots: description.slots, description };
}

type CodeFits = Pick<Fits, 'codeCostOf' | 'lowest'>;

function fitsAmongCodes(
  { entries, codes }: SearchTables,
  probes: Probe[],
): CodeFits {
  const lowest = new SlotCosts(entries.length);
  for (const probe of probes) {
    const holders = codes[probe.kind].holding(probe.fragment);
    PLACEMENTS.forEach(placement =>
      lowest.lower(holders[placement], probe[placement]),
    );
  }
  const codeCosts = lowest.costs.slice();
  return { lowest, codeCostOf: (_, slot) => codeCosts[slot] as number };
}

/** Nearly everyone has any one digit, so it is looked for only in the few who would rank. */
function fitsOfLoneDigit(tables: SearchTables, digit: string): CodeFits {
  const lowest = new SlotCosts(tables.entries.length);
  lowest.lower(tables.slots(), COST.inside);
  const hasIt = ({ customer }: Entry): boolean =>
    Object.values(codesOf(customer)).join().includes(digit);
  return {
    lowest,
    codeCostOf: entry => (hasIt(entry) ? COST.inside : UNREACHED),
  };
}

/** Looks the terms of one query up in a book, each only once. */
export class Judge {
  private readonly strictly = memoized((term: Term) =>
    term.isWhole
      ? this.lookUp(term, wholeWordCost, wholeWordCost)
      : this.lookUp(term, spellingCost, motorcycleSpellingCost),
  );

  private readonly forgivingly = memoized((term: Term) =>
    !term.isWhole && mayHoldTypo(term.spelling)
      ? this.lookUp(term, forgivingCost, motorcycleForgivingCost)
      : this.strictly(term),
  );

  constructor(private readonly tables: SearchTables) {}

  /** A reading as being all about a person, and as about each motorcycle that it may describe. */
  judge({ terms, cost }: Reading, forgivesTypos: boolean): JudgedReading[] {
    const fitsOf = forgivesTypos ? this.forgivingly : this.strictly;
    const judged = terms
      .map((term, place) => ({
        ...fitsOf(term),
        place,
        length: term.spelling.text.length,
      }))
      // Longest first, or in `mar maria` the short term would take María for itself.
      .sort((a, b) => b.length - a.length);
    const slots = judged
      .map(({ lowest }) => lowest.slots)
      .reduce((fewest, others) =>
        others.length < fewest.length ? others : fewest,
      );
    const aboutPerson = { terms: judged, cost, slots };

    const described = new Set<Description>();
    // One character can narrow a motorcycle down, but not bring one up.
    for (const { motorcycleCosts } of judged.filter(
      ({ length }) => length > 1,
    )) {
      motorcycleCosts.forEach((_, { bearers }) =>
        bearers.forEach(description => described.add(description)),
      );
    }
    return [
      aboutPerson,
      ...Array.from(described, description =>
        readAsAbout(description, aboutPerson),
      ),
    ];
  }

  private lookUp(
    { spelling, probes }: Term,
    inName: WordCost,
    inMotorcycle: WordCost,
  ): Fits {
    const { names, motorcycles } = this.tables;
    const { lowest, codeCostOf } = /^\d$/.test(spelling.text)
      ? fitsOfLoneDigit(this.tables, spelling.text)
      : fitsAmongCodes(this.tables, probes);
    const nameCosts = names.judge(spelling, inName);
    nameCosts.forEach((cost, { bearers }) => lowest.lower(bearers, cost));
    const motorcycleCosts = motorcycles.vocabulary.judge(
      spelling,
      inMotorcycle,
    );
    return { nameCosts, motorcycleCosts, codeCostOf, lowest };
  }
}
