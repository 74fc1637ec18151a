import type { Customer } from '../customers';
import { COST } from './costs';
import {
  likeliestTerms,
  LIKENESS,
  likenessTo,
  pairOff,
  wholeCodesIn,
} from './likeness';
import {
  markedBetween,
  withMarks,
  type CustomerMarks,
  type Marked,
} from './marks';
import { memoized } from './memoized';
import { costInPart, partsOf, readingsAmong, type Part } from './parts';
import { isOneSlipFrom } from './slips';
import type { Term } from './terms';

export interface CustomerDifferences extends CustomerMarks {
  /** The typed words that are like nothing of theirs. */
  lacking: string[];
}

/** How a term compares with one part. */
interface Comparison {
  term: Term;
  part: Part;
  worth: number;
  /** The part, with what differs from the term marked. */
  marked: Marked;
}

function lengthInCommon(one: string[], other: string[]): number {
  const differsAt = one.findIndex((character, at) => character !== other[at]);
  return differsAt < 0 ? one.length : differsAt;
}

/** Marks the slip in a code, across the dots and spaces that it is shown with. */
function markSlip(typed: string, code: string, shown: string): Marked {
  const sameBefore = lengthInCommon([...code], [...typed]);
  const sameAfter = lengthInCommon([...code].reverse(), [...typed].reverse());
  const first = Math.min(sameBefore, code.length - 1);
  const last = Math.max(first, code.length - 1 - sameAfter);
  const places = [...shown].flatMap((character, at) =>
    /\w/.test(character) ? [at] : [],
  );
  return markedBetween(shown, places[first], (places[last] ?? 0) + 1);
}

function compareWithCode(
  term: Term,
  part: Part,
): Pick<Comparison, 'worth' | 'marked'> {
  const same = markedBetween(part.shown, 0, 0);
  const cost = costInPart(term, part);
  if (cost !== COST.noMatch) {
    return {
      worth: cost === COST.exact ? LIKENESS.same : LIKENESS.partOfCode,
      marked: same,
    };
  }
  const typed = wholeCodesIn(term.spelling).find(
    ({ kind }) => kind === part.kind,
  )?.code;
  const code = typed && part.codes.find(other => isOneSlipFrom(typed, other));
  return code
    ? {
        worth: LIKENESS.codeWithOneSlip,
        marked: markSlip(typed, code, part.shown),
      }
    : { worth: LIKENESS.none, marked: same };
}

function compareWithWord(
  { spelling }: Term,
  { words, shown }: Part,
): Pick<Comparison, 'worth' | 'marked'> {
  const agrees = words.some(({ text }) => text.startsWith(spelling.text));
  return {
    worth: Math.max(LIKENESS.none, ...words.map(likenessTo(spelling))),
    marked: markedBetween(shown, 0, agrees ? 0 : shown.length),
  };
}

/** Shows where a similar customer departs from a query. */
export function differencesFor(
  customer: Customer,
  query: string,
): CustomerDifferences {
  const parts = partsOf(customer);
  const comparisonsOf = memoized((term: Term): Comparison[] =>
    parts.all.map(part => {
      const compare = part.codes.length > 0 ? compareWithCode : compareWithWord;
      return { term, part, ...compare(term, part) };
    }),
  );
  const terms = likeliestTerms(readingsAmong(parts.all, query), term =>
    Math.max(...comparisonsOf(term).map(({ worth }) => worth)),
  );
  const pairs = pairOff(terms.flatMap(comparisonsOf));
  const marks = new Map(pairs.map(({ part, marked }) => [part, marked]));

  const lacking = terms
    .filter(term => !pairs.some(pair => pair.term === term))
    .map(({ spelling }) => spelling);
  // Pedro Zapata against Wilmer Zapata: one word stands where the other was typed.
  const spare = parts.nameWords.filter(part => !marks.has(part));
  if (spare.length <= lacking.filter(({ sound }) => sound).length) {
    spare.forEach(part => marks.set(part, markedBetween(part.shown)));
  }
  return {
    ...withMarks(parts, marks),
    lacking: lacking.map(({ text }) => text),
  };
}
