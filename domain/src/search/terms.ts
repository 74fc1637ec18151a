import { withDigitsForLetters } from './plateReading';
import { soundOf, wordsOf } from './words';

const COUNTRY_CODE = /(\+|^00)\s*57(?=\D*[36])/;
const DOCUMENT_LABEL = /\b(cc|ce|ti|ppt|nit) (?=\d{5})/;
const SPACE_IN_A_NUMBER = /\b(\d+) (?=\d+\b)/g;
const PLATE_LETTERS = 3;
// Without a digit: a plate's first letters, or a whole one typed with O and I.
const NUMBER_OR_PLATE = /\d|^[a-z]{1,3}$|^[a-z]{3}[oi]{2}[a-z]$/;

/** One word of a query. A customer is found when every term fits them. */
export interface Term {
  text: string;
  /** Its place in the query. */
  place: number;
  /** Empty when it holds a digit, which must match as it was typed. */
  sound: string;
  /** As part of a phone, document or plate; null when it cannot be one. */
  code: Code | null;
}

export interface Code {
  text: string;
  /** With 0 for O and 1 for I. */
  blurred: string;
  hasDigit: boolean;
  hasLetter: boolean;
}

function termOf(text: string, place: number): Term {
  const capitals = text.toUpperCase();
  const hasDigit = /\d/.test(text);
  const code = {
    text: capitals,
    blurred: withDigitsForLetters(capitals),
    hasDigit,
    hasLetter: /\D/.test(text),
  };
  return {
    text,
    place,
    sound: hasDigit ? '' : soundOf(text),
    code: NUMBER_OR_PLATE.test(text) ? code : null,
  };
}

/**
 * The ways to read a query. `ana 123` has two: the plate ANA123, and an Ana
 * with 123 in one of her numbers.
 */
export function readingsOf(query: string): Term[][] {
  const words = wordsOf(query.replace(COUNTRY_CODE, ' '))
    .join(' ')
    .replace(SPACE_IN_A_NUMBER, '$1')
    .replace(DOCUMENT_LABEL, '')
    .split(' ');
  const [first, ...others] = words;
  if (!first) {
    return [];
  }
  // Longest first, or in `mar maria` the short term would take María for itself.
  const apart = words.map(termOf).sort((a, b) => b.text.length - a.text.length);
  if (others.length === 0 || first.length > PLATE_LETTERS) {
    return [apart];
  }
  const together = termOf(words.join(''), 0);
  return together.code ? [[together], apart] : [apart];
}
