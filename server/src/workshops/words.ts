import { foldText } from '@guaya/domain';

const SPELLINGS = {
  carrera: ['cra', 'cr', 'kr', 'kra', 'crr', 'carr'],
  calle: ['cl', 'cll', 'clle'],
  avenida: ['av', 'avda'],
  diagonal: ['dg', 'diag'],
  transversal: ['tv', 'tr', 'transv'],
  circular: ['cq', 'circ'],
  autopista: ['autop'],
  kilometro: ['km'],
};
const STREET_KINDS = Object.keys(SPELLINGS);
const STREET_WORDS = [...STREET_KINDS, 'bis', 'sur', 'norte', 'este', 'oeste'];

const IN_FULL = new Map<string, string[]>([
  ...Object.entries(SPELLINGS).flatMap(([kind, spellings]) =>
    spellings.map((spelling): [string, string[]] => [spelling, [kind]]),
  ),
  ['ak', ['avenida', 'carrera']],
  ['ac', ['avenida', 'calle']],
]);

// `No. 44`, `N° 44` and `Nro 44`, but not the N of `Calle 5N 23`, which is north.
const NUMBER_SIGN = /\b(numero|num|nro|no|n)[\s.°º]*(?=\d)/g;
const NUMBER_OR_LETTER = /\d|^.$/;
const CAPITAL_DISTRICT = /(?<=bogota)[\s,]*d\.? ?c\b/;

const APOSTROPHES = /['’´`]/g;
const BETWEEN_INITIALS = /(?<=\b[a-z])(\.| ?& ?)(?=[a-z]\b)/g;
const TRADE_PREFIX = /\b(moto|servi|tecni|multi)(?=\p{L}{4})/giu;
const INNER_CAPITAL = /(?<=\p{Ll})(?=\p{Lu})/gu;

/** Every way to write the kind of a street. */
export const STREET_SPELLINGS = [...STREET_KINDS, ...IN_FULL.keys()];

/** `av calle 80 69 a 35 sur`: a street with a number, and the door's numbers after it. */
const NUMBERED_STREET = new RegExp(
  `\\b((${STREET_SPELLINGS.join('|')}) )+\\d+( (\\d+|[a-z]|no|nro|num|numero|bis|sur|norte|este|oeste)\\b)*`,
  'g',
);

/** Runs of letters and runs of digits, without case, accents or apostrophes. `K.T.M.` is one. */
export function nameWords(text: string): string[] {
  return (
    foldText(text)
      .replace(APOSTROPHES, '')
      .replace(BETWEEN_INITIALS, '')
      .match(/[a-z]+|\d+/g) ?? []
  );
}

/** `D'Luxe MotoSport` as `d`, `luxe`, `moto` and `sport`; `Servimotos` as `motos`. */
export function nameParts(name: string): string[] {
  return nameWords(
    name
      .replace(APOSTROPHES, ' ')
      .replace(INNER_CAPITAL, ' ')
      .replace(TRADE_PREFIX, ''),
  );
}

/** Each word with the next, as someone who leaves out the space types them. */
export function joinedPairs(words: string[]): string[] {
  return words
    .slice(1)
    .map((word, index) => words[index] + word)
    .filter(pair => !/\d/.test(pair));
}

/** A text's numbered streets, and its other words. */
export function splitStreets(text: string): {
  streets: string[];
  words: string[];
} {
  const plain = nameWords(text).join(' ');
  return {
    streets: plain.match(NUMBERED_STREET) ?? [],
    words: nameWords(plain.replace(NUMBERED_STREET, '')),
  };
}

/**
 * An address in one spelling. A street's number is also joined to its kind,
 * which tells `Carrera 70 # 44` from `Carrera 44 # 70`.
 */
export function addressWords(text: string): string[] {
  const bare = foldText(text)
    .replace(NUMBER_SIGN, '')
    .replace(CAPITAL_DISTRICT, '');
  const words = nameWords(bare).flatMap(word => IN_FULL.get(word) ?? word);
  const streets = words.flatMap((word, index) => {
    const kind = words[index - 1] ?? '';
    return STREET_KINDS.includes(kind) && /\d/.test(word) ? word + kind : [];
  });
  return [...streets, ...words];
}

export function startsOf(word: string): string[] {
  return Array.from(word, (_, index) => word.slice(0, index + 1));
}

/** What finds an address: its words, whole or half typed. Numbers count whole only. */
export function addressIndexWords(text: string): string[] {
  return addressWords(text).flatMap(word =>
    NUMBER_OR_LETTER.test(word) ? word : startsOf(word).slice(1),
  );
}

export function isStreetWord(word: string): boolean {
  return STREET_WORDS.includes(word);
}

/** What is left of an address without its streets and numbers. */
export function withoutStreets(words: string[]): string[] {
  return words.filter(
    word => !isStreetWord(word) && !NUMBER_OR_LETTER.test(word),
  );
}
