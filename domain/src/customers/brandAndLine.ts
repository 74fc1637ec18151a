import { capitalized } from '../common';
import { BRANDS, knownBrand, knownLinesOf, squeezed } from './brands';
import type { CustomerMotorcycle } from './records';

export type BrandAndLine = Pick<CustomerMotorcycle, 'brand' | 'model'>;

const LONGEST_ABBREVIATION = 3;

const KNOWN_LINES = BRANDS.flatMap(brand =>
  knownLinesOf(brand).map(line => ({ brand, line })),
);
const LINES_BY_SPELLING = new Map(
  KNOWN_LINES.map(({ line }) => [squeezed(line), line]),
);
const WORDS_BY_SPELLING = new Map(
  KNOWN_LINES.flatMap(({ line }) => line.split(' ')).map(word => [
    squeezed(word),
    word,
  ]),
);
const BRANDS_BY_FAMILY = new Map(
  KNOWN_LINES.map(({ brand, line }) => [familyOf(line), brand]),
);

/** The letters that a line starts with: `pulsar` of Pulsar NS 200, `fz` of FZ25. */
function familyOf(line: string): string {
  return line.toLowerCase().replace(/[^a-z].*/, '');
}

function tidyWord(word: string): string {
  const isCode =
    word.length <= LONGEST_ABBREVIATION || /\d|ii|^[^aeiou]+$/i.test(word);
  return (
    WORDS_BY_SPELLING.get(squeezed(word)) ??
    (isCode ? word.toUpperCase() : capitalized(word))
  );
}

/** A line as its maker writes it: `boxer ct100` is Boxer CT 100. */
export function tidyLine(written: string): string {
  return (
    LINES_BY_SPELLING.get(squeezed(written)) ??
    written.replace(/\S+/g, tidyWord)
  );
}

/** The brand that is named among the words, in one of them or two, and the other words. */
function splitAtBrand(words: string[]): { brand?: string; rest: string[] } {
  for (let start = 0; start < words.length; start++) {
    for (const end of [start + 1, start + 2]) {
      const brand = knownBrand(words.slice(start, end).join(''));
      if (brand) {
        return { brand, rest: [...words.slice(0, start), ...words.slice(end)] };
      }
    }
  }
  return { rest: words };
}

/** Reads free text such as `Yamaha FZ 2.0`. A well-known line gives its brand too. */
export function readBrandAndLine(text: string): BrandAndLine {
  const words = text.split(/[\s,]+/).filter(word => /[\p{L}\d]/u.test(word));
  const { brand, rest } = splitAtBrand(words);
  const line = rest.join(' ');
  return {
    brand: brand ?? BRANDS_BY_FAMILY.get(familyOf(line)) ?? null,
    model: tidyLine(line) || null,
  };
}
