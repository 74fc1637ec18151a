import type { CodeKind } from './codes';
import { mayBeWithinSlips } from './letterSets';
import { slipsBetween } from './slips';
import { LEAD_INS, PARTICLES } from './speech';
import type { Reading, Term } from './terms';
import type { Spelling } from './words';

/** How much a typed word is like something of a customer's, from 0 to 1. */
export const LIKENESS = {
  same: 1,
  soundAlike: 0.9,
  codeWithOneSlip: 0.8,
  beginning: 0.7,
  partOfCode: 0.6,
  /** Wilson and Wilmer. */
  sameStart: 0.3,
  none: 0,
};

const SHORTEST_TELLING_WORD = 2;
const START_LENGTH = 3;
/** One slip in a word of three letters, two from five, three from eight. */
const MAX_SHARE_OF_SLIPS = 0.4;
const MAX_SLIPS = 3;
const WHOLE_CODES: [CodeKind, RegExp][] = [
  ['phone', /^(?:57)?(\d{9,11})$/],
  ['document', /^([A-Z]{0,2}\d{6,})$/],
  ['plate', /^(?=.*\d)(?=.*[A-Z].*[A-Z])(\w{5,7})$/],
];

/** What a typed word would be as a whole phone, document or plate, give or take a slip. */
export function wholeCodesIn({
  text,
}: Spelling): { kind: CodeKind; code: string }[] {
  return WHOLE_CODES.flatMap(([kind, shape]) => {
    const code = shape.exec(text.toUpperCase())?.[1];
    return code ? [{ kind, code }] : [];
  });
}

function shareIntact(typed: string, meant: string, maxSlips: number): number {
  const length = Math.max(typed.length, meant.length);
  const allowed = Math.min(Math.floor(length * MAX_SHARE_OF_SLIPS), maxSlips);
  return Math.max(
    LIKENESS.none,
    1 - slipsBetween(typed, meant, allowed) / length,
  );
}

/** Rates words by their likeness to a typed one. */
export function likenessTo(
  typed: Spelling,
  maxSlips: number = MAX_SLIPS,
): (word: Spelling) => number {
  const { text, sound, textLetters } = typed;
  const start = text.slice(0, START_LENGTH);
  if (!sound) {
    return word => (word.text === text ? LIKENESS.same : LIKENESS.none);
  }
  return word => {
    if (word.sound === sound) {
      return word.text === text ? LIKENESS.same : LIKENESS.soundAlike;
    }
    let likeness = LIKENESS.none;
    if (word.text.startsWith(start)) {
      likeness = word.text.startsWith(text)
        ? LIKENESS.beginning
        : LIKENESS.sameStart;
    }
    if (mayBeWithinSlips(textLetters, word.textLetters, maxSlips)) {
      likeness = Math.max(likeness, shareIntact(text, word.text, maxSlips));
    }
    return likeness;
  };
}

function isTelling({ spelling: { text } }: Term): boolean {
  return (
    text.length >= SHORTEST_TELLING_WORD &&
    !LEAD_INS.has(text) &&
    !PARTICLES.has(text)
  );
}

/** The words that could tell who is meant, in the reading that leaves the fewest letters unexplained. */
export function likeliestTerms(
  readings: Reading[],
  bestLikenessOf: (term: Term) => number,
): Term[] {
  let likeliest: Term[] = [];
  let mostExplained = 0;
  for (const reading of readings) {
    const terms = reading.terms.filter(isTelling);
    // Squared, so that a word as typed beats a longer run that is roughly it, and less
    // a letter, since short words are like something by chance.
    const explained = terms.reduce(
      (sum, term) =>
        sum + bestLikenessOf(term) ** 2 * (term.spelling.text.length - 1),
      0,
    );
    if (explained > mostExplained) {
      likeliest = terms;
      mostExplained = explained;
    }
  }
  return likeliest;
}

/** Pairs terms with parts of a customer, the worthiest pairs first, and uses each only once. */
export function pairOff<
  Pair extends { term: unknown; part: unknown; worth: number },
>(candidates: Pair[]): Pair[] {
  const pairs: Pair[] = [];
  for (const candidate of candidates
    .filter(({ worth }) => worth > 0)
    .sort((a, b) => b.worth - a.worth)) {
    if (
      !pairs.some(
        ({ term, part }) => term === candidate.term || part === candidate.part,
      )
    ) {
      pairs.push(candidate);
    }
  }
  return pairs;
}
