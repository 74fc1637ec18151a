import { PLACEMENTS } from './CodeList';
import { COST } from './costs';
import { LIKENESS, likenessTo, wholeCodesIn } from './likeness';
import type { NameWord, SearchTables } from './SearchTables';
import type { Term } from './terms';

/** Something that a term is like, and those who have it. */
export interface Resemblance {
  likeness: number;
  slots: number[];
  /** Set when it is a word of their name. */
  word?: NameWord;
  isWholeCode?: boolean;
}

function amongCodes(
  { codes }: SearchTables,
  { spelling, probes }: Term,
): Resemblance[] {
  const asTyped = probes.flatMap(probe => {
    const holders = codes[probe.kind].holding(probe.fragment);
    return PLACEMENTS.filter(
      placement => probe[placement] !== COST.noMatch,
    ).map(placement => ({
      likeness: placement === 'whole' ? LIKENESS.same : LIKENESS.partOfCode,
      slots: holders[placement],
      isWholeCode: placement === 'whole',
    }));
  });
  const withOneSlip = wholeCodesIn(spelling).map(({ kind, code }) => ({
    likeness: LIKENESS.codeWithOneSlip,
    slots: codes[kind].oneSlipFrom(code),
    isWholeCode: true,
  }));
  return [...asTyped, ...withOneSlip].filter(({ slots }) => slots.length > 0);
}

/** Everything in a book that a term is like, the most alike first. */
export function resemblancesOf(
  tables: SearchTables,
  term: Term,
): Resemblance[] {
  // Several slips seldom add up to another word of the book.
  const likenessOf = likenessTo(
    term.spelling,
    tables.hasWord(term.spelling.text) ? 1 : undefined,
  );
  const resemblances = amongCodes(tables, term);
  tables.names.words.forEach(word => {
    const likeness = likenessOf(word);
    if (likeness > LIKENESS.none) {
      resemblances.push({ likeness, slots: word.bearers, word });
    }
  });
  tables.motorcycles.vocabulary.words.forEach(word => {
    const likeness = likenessOf(word);
    if (likeness >= LIKENESS.beginning) {
      const slots = ([] as number[]).concat(
        ...word.bearers.map(description => description.slots),
      );
      resemblances.push({ likeness, slots });
    }
  });
  return resemblances.sort((a, b) => b.likeness - a.likeness);
}
