import { plateOnCard } from './plate';
import { tidyLine } from '../brandAndLine';
import { BRANDS, knownLinesOf, squeezed } from '../brands';
import {
  isOnEveryCard,
  meantBy,
  runsBetween,
  splitAt,
  theOnly,
  withoutPunctuation,
  type Words,
} from './cardText';

const YEAR = /^(19[6-9]\d|20\d\d)$/;
const SERIAL_NUMBER = /\d{5}|[A-Z\d]{11}/;
const SERIAL_LABELS = ['NUMERO', 'MOTOR', 'CHASIS'];
const LETTERS_THEN_SIZE = /^(?!CC )[A-Z]{2}([A-Z -]*\d{3}| ?\d{2})(\D|$)/;
// An odd character, an I or O for a digit, or a digit for a lone letter.
const SIGNS_OF_MISREADING = /[^A-Z\d ()./-]|[IO]\d|\dS?O| \d$|^\W|[.-]$/;

function wordsOf(name: string): Words {
  return name.toUpperCase().split(/[ -]/);
}

export function brandOnCard(lines: Words[], isSharp: boolean): string | null {
  const words = lines.flat();
  const named = BRANDS.filter(brand =>
    wordsOf(brand).every(part => words.some(word => meantBy(word, [part]))),
  );
  const speltRight = named.filter(brand =>
    wordsOf(brand).every(part => words.includes(part)),
  );
  return theOnly(speltRight.length === 0 && isSharp ? named : speltRight);
}

export function yearOnCard(lines: Words[]): number | null {
  // Next year's models are sold from early in this one.
  const newest = new Date().getFullYear() + 1;
  const years = lines
    .flat()
    .map(withoutPunctuation)
    .filter(word => YEAR.test(word));
  return theOnly(years.map(Number).filter(year => year <= newest));
}

/** What is left once the labels, plate, brand and numbers are taken away, if it reads like a line. */
export function lineOnCard(
  lines: Words[],
  brand: string,
  isSharp: boolean,
): string | null {
  const knownLines = knownLinesOf(brand);
  const knownWords = knownLines
    .flatMap(wordsOf)
    .filter(word => /^[A-Z]\w{2}/.test(word));
  const isSomethingElse = (word: string): boolean =>
    isOnEveryCard(word) ||
    meantBy(word, wordsOf(brand)) !== undefined ||
    YEAR.test(word) ||
    SERIAL_NUMBER.test(word) ||
    plateOnCard([[word]]) !== null;

  const [aboveSerials] = splitAt(lines, SERIAL_LABELS);
  const line = theOnly(
    [
      ...runsBetween(lines, isSomethingElse).filter(run =>
        run.some(word => knownWords.includes(word)),
      ),
      ...runsBetween(aboveSerials, isSomethingElse).filter(run =>
        LETTERS_THEN_SIZE.test(run.join(' ')),
      ),
    ].map(run => run.join(' ')),
  );
  if (!line) {
    return null;
  }
  const isKnown = knownLines.map(squeezed).includes(squeezed(line));
  return isKnown || (isSharp && !SIGNS_OF_MISREADING.test(line))
    ? tidyLine(line)
    : null;
}
