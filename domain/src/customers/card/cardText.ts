import { distance } from 'fastest-levenshtein';

/** The words of one line of recognised text. */
export type Words = string[];

const LETTERS_FOR_A_SLIP = 4.5;

const TITLE = ['LICENCIA', 'TRANSITO'];
const SMALL_LABELS = [
  'PLACA',
  'MARCA',
  'LINEA',
  'MODELO',
  'CILINDRADA',
  'COLOR',
  'SERVICIO',
  'PROPIETARIO',
  'APELLIDOS',
  'NOMBRES',
  'IDENTIFICACION',
  'CLASE',
  'VEHICULO',
  'COMBUSTIBLE',
  'CAPACIDAD',
  'NUMERO',
  'MOTOR',
  'SERIE',
  'CHASIS',
];
const LARGE_PRINT = [
  'REPUBLICA',
  'MINISTERIO',
  'TRANSPORTE',
  'COLOMBIA',
  'PARTICULAR',
  'PUBLICO',
  'OFICIAL',
  'MOTOCICLETA',
  'CARROCERIA',
  'GASOLINA',
];
const ON_EVERY_CARD = [...TITLE, ...SMALL_LABELS, ...LARGE_PRINT];
/** The insurance, the inspection and the driving licence share many of the labels. */
const ON_OTHER_PAPERS = [
  'SOAT',
  'TOMADOR',
  'CERTIFICADO',
  'CONDUCCION',
  'CONDUCTOR',
];
const FEWEST_WORDS_OF_A_CARD = 4;
const LEAST_SHARE_OF_LABELS = 0.1;

/** The card's values are in capitals, so an `l` among capitals is an `I`. */
function withCapitalI(word: string): string {
  return /[a-km-z]/.test(word) ? word : word.replace(/l/g, 'I');
}

/** Without accents, which the card does not print on its values, but with Ñ. */
export function linesOf(text: string): Words[] {
  return text
    .normalize('NFD')
    .replace(/N\u0303/gi, 'Ñ')
    .replace(/[\u0300-\u036f]/g, '')
    .split('\n')
    .map(line =>
      line
        .split(/\s+/)
        .filter(word => /[\p{L}\d&]/u.test(word))
        .map(withCapitalI),
    )
    .filter(words => words.length > 0);
}

export function withoutPunctuation(word: string): string {
  return word.replace(/[^\p{L}\d]/gu, '');
}

/** The one of `known` that `word` is, or misspells. A longer word may have more slips. */
export function meantBy(word: string, known: string[]): string | undefined {
  const read = withoutPunctuation(word).toUpperCase();
  return known.includes(read)
    ? read
    : known.find(
        meant => distance(read, meant) <= meant.length / LETTERS_FOR_A_SLIP,
      );
}

/** How many of `known` are somewhere in the text. */
export function countFound(lines: Words[], known: string[]): number {
  return new Set(lines.flat().flatMap(word => meantBy(word, known) ?? [])).size;
}

export function isOnEveryCard(word: string): boolean {
  return meantBy(word, ON_EVERY_CARD) !== undefined;
}

export function isCard(lines: Words[]): boolean {
  const looksLikeOne =
    countFound(lines, TITLE) === TITLE.length ||
    countFound(lines, ON_EVERY_CARD) >= FEWEST_WORDS_OF_A_CARD;
  return looksLikeOne && countFound(lines, ON_OTHER_PAPERS) === 0;
}

/** The small labels are the first to blur, so they tell how far the rest can be trusted. */
export function isSharp(lines: Words[]): boolean {
  return (
    countFound(lines, SMALL_LABELS) >=
    lines.flat().length * LEAST_SHARE_OF_LABELS
  );
}

/** The runs of words between those that `isBoundary` accepts. A line may hold a whole row of the card. */
export function runsBetween(
  lines: Words[],
  isBoundary: (word: string) => boolean,
): Words[] {
  return lines.flatMap(line => {
    const runs: Words[] = [[]];
    for (const word of line) {
      if (isBoundary(word)) {
        runs.push([]);
      } else {
        runs.at(-1)?.push(word);
      }
    }
    return runs.filter(run => run.length > 0);
  });
}

/** The lines before the first that holds one of `labels`, and those from it on. */
export function splitAt(lines: Words[], labels: string[]): [Words[], Words[]] {
  const found = lines.findIndex(line => countFound([line], labels) > 0);
  return found < 0 ? [lines, []] : [lines.slice(0, found), lines.slice(found)];
}

/** Two different readings of one value leave it unsure. */
export function theOnly<Value>(readings: Value[]): Value | null {
  const [first = null, ...others] = new Set(readings);
  return others.length === 0 ? first : null;
}
