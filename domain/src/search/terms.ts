import { withDigitsForLetters } from './plateReading';
import { spellingOf, wordsOf, type Spelling } from './words';

const COUNTRY_CODE = /(\+|^00)\s*57(?=\D*[36])/;
const DOCUMENT_LABEL = /\b(cc|ce|ti|ppt|nit) (?=\d{5})/;
const GROUPS_OF_DIGITS = /\b\d+( \d+\b)+/g;
/** A phone with its 57. Any more digits in a row are two numbers. */
const LONGEST_NUMBER = 12;
const DIGITS = /^\d+$/;
const PLATE_LETTERS = /^[A-Z]{1,3}$/;
// A plate has no digit left when both were typed as O or I.
const MIXED = /\d|^[A-Z]{3}[OI]{2}[A-Z]$/;
/** `KDT 40F`, `40 F`, or a passport's `AB 123456`. */
const LONGEST_CODE_START = 3;
/** Further words are ignored: they would add work and narrow nothing. */
const MAX_TERMS = 10;
const SHORTEST_NAME = 3;

/** One word of a query. A customer is found when every term fits them. */
export interface Term {
  spelling: Spelling;
  /** Its place in the query. */
  place: number;
  /** Null when it can only be a name. */
  code: Code | null;
}

/** A term read as part of a phone, a document or a plate. */
export interface Code {
  text: string;
  kind: 'digits' | 'plateLetters' | 'mixed';
  /** What a customer's `codesOf` must hold for this to match. */
  trace: string;
}

function codeOf(word: string): Code | null {
  const text = word.toUpperCase();
  if (DIGITS.test(text)) {
    return { text, kind: 'digits', trace: text };
  }
  if (PLATE_LETTERS.test(text)) {
    return { text, kind: 'plateLetters', trace: word };
  }
  return MIXED.test(text)
    ? { text, kind: 'mixed', trace: withDigitsForLetters(text) }
    : null;
}

function termOf(word: string, place: number): Term {
  return { spelling: spellingOf(word), place, code: codeOf(word) };
}

function joinedIfOneNumber(groups: string): string {
  const number = groups.replace(/ /g, '');
  return number.length <= LONGEST_NUMBER ? number : groups;
}

/**
 * The ways to read a query. `ana 123` has two: the plate ANA123, and an Ana
 * with 123 in one of her numbers.
 */
export function readingsOf(query: string): Term[][] {
  const words = wordsOf(query.replace(COUNTRY_CODE, ' '))
    .join(' ')
    .replace(GROUPS_OF_DIGITS, joinedIfOneNumber)
    .replace(DOCUMENT_LABEL, '')
    .split(' ', MAX_TERMS);
  const [first, ...others] = words;
  if (!first) {
    return [];
  }
  // Longest first, or in `mar maria` the short term would take María for itself.
  const apart = words
    .map(termOf)
    .sort((a, b) => b.spelling.text.length - a.spelling.text.length);
  if (others.length === 0 || first.length > LONGEST_CODE_START) {
    return [apart];
  }
  const together = termOf(words.join(''), 0);
  return together.code ? [[together], apart] : [apart];
}

/** The readings with one missing space put back after a known name: `luzmarina`. */
export function respacedReadingsOf(
  query: string,
  isName: (word: string) => boolean,
): Term[][] {
  const words = wordsOf(query);
  const readings: Term[][] = [];
  words.forEach((word, place) => {
    for (let cut = SHORTEST_NAME; cut <= word.length - SHORTEST_NAME; cut++) {
      const name = word.slice(0, cut);
      if (isName(name)) {
        const respaced = [...words];
        respaced[place] = `${name} ${word.slice(cut)}`;
        readings.push(...readingsOf(respaced.join(' ')));
      }
    }
  });
  return readings;
}
