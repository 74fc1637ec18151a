import { probesFor, type Probe } from './codes';
import { COST } from './costs';
import { memoized } from './memoized';
import { respacingsOf, type Piece } from './respacing';
import { LEAD_INS, PARTICLES } from './speech';
import { spellingOf, wordsOf, type Spelling } from './words';

const COUNTRY_CODE = /(\+|^00)\s*57(?=\D*[36])/;
const LABEL_ON_NUMBER = /\b(cc|ce|ti|ppt|nit|cel|tel)(?=\d{5}|\d+ \d{3})/;
const GROUPS_OF_DIGITS = /\b\d+( \d+\b)+/g;

const SPACED_PLATE = /\b([a-z]{3}) ?(\d\d) ?([a-z\d])\b/;
/** A phone with its 57. Any more digits in a row are two numbers. */
const LONGEST_NUMBER = 12;
/** `KDT 40F`, `40 F`, or a passport's `AB 123456`. */
const LONGEST_CODE_START = 3;
/** Further words are ignored: they would add work and narrow nothing. */
const MAX_TERMS = 10;

/** One word of a query. A customer is found when every term fits them. */
export interface Term {
  spelling: Spelling;
  /** Empty when it can only be a word. */
  probes: Probe[];
  /** It was not typed as a word, so it fits nothing but that very word. */
  isWhole: boolean;
}

/** One way to understand a query. */
export interface Reading {
  /** In the order typed. Readings of one query share their terms. */
  terms: Term[];
  /** What it adds to its terms' costs, for straying from what was typed. */
  cost: number;
  /** Worth trying only when the others find nobody. */
  isGuess: boolean;
}

function joinedIfOneNumber(groups: string): string {
  const number = groups.replace(/ /g, '');
  return number.length <= LONGEST_NUMBER ? number : groups;
}

function typedWords(query: string): string[] {
  return wordsOf(query.replace(COUNTRY_CODE, ' '))
    .join(' ')
    .replace(LABEL_ON_NUMBER, '$1 ')
    .replace(GROUPS_OF_DIGITS, joinedIfOneNumber)
    .split(' ', MAX_TERMS)
    .filter(Boolean);
}

/** Without titles, labels and particles. The last word stays: `don` may become Donado. */
function essentialWords(words: string[]): string[] {
  return words.filter(
    (word, place) =>
      place === words.length - 1 ||
      !(LEAD_INS.has(word) || PARTICLES.has(word)),
  );
}

/** With the parts of a plate or passport put together, if there are any. */
function withCodeJoined(words: string[]): string[] {
  const together = words.join('');
  const withPlate = words.join(' ').replace(SPACED_PLATE, '$1$2$3').split(' ');
  const isOneCode =
    (words[0] ?? '').length <= LONGEST_CODE_START &&
    probesFor(together).length > 0;
  return withPlate.length === words.length && isOneCode
    ? [together]
    : withPlate;
}

function asTyped(words: string[]): Piece[] {
  return words.map(text => ({ text, kind: 'typed' }));
}

/**
 * The ways to read a query, among words that `isKnown`. `ana 123` has two: the
 * plate ANA123, and an Ana with 123 in one of her numbers.
 */
export function readingsOf(
  query: string,
  isKnown: (word: string) => boolean,
): Reading[] {
  const wholeTerm = memoized((text: string): Term => ({
    spelling: spellingOf(text),
    probes: [],
    isWhole: true,
  }));
  const openTerm = memoized((text: string): Term => ({
    spelling: spellingOf(text),
    probes: probesFor(text),
    isWhole: false,
  }));

  function readingOf(pieces: Piece[], cost: number): Reading {
    return {
      terms: pieces.map(({ text, kind }) =>
        kind === 'known' ? wholeTerm(text) : openTerm(text),
      ),
      cost,
      isGuess: pieces.some(({ kind }) => kind === 'guess'),
    };
  }

  function spacingsOf(words: string[], cost: number): Reading[] {
    const joined = withCodeJoined(words);
    return [
      ...(joined.length < words.length
        ? [readingOf(asTyped(joined), cost)]
        : []),
      readingOf(asTyped(words), cost),
      ...respacingsOf(words, isKnown)
        .filter(pieces => pieces.length <= MAX_TERMS)
        .map(pieces => readingOf(pieces, cost + COST.respaced)),
    ];
  }

  const words = typedWords(query);
  const essential = essentialWords(words);
  return [
    ...(words.length > 0 ? spacingsOf(words, 0) : []),
    ...(essential.join() === words.join()
      ? []
      : spacingsOf(essential, COST.wordsLeftOut)),
  ];
}
