import { capitalized } from '../../common';
import {
  meantBy,
  runsBetween,
  theOnly,
  withoutPunctuation,
  type Words,
} from './cardText';

const HUES = [
  'NEGRO',
  'BLANCO',
  'ROJO',
  'AZUL',
  'GRIS',
  'VERDE',
  'AMARILLO',
  'NARANJA',
  'PLATEADO',
  'DORADO',
  'MORADO',
  'VIOLETA',
  'ROSADO',
  'FUCSIA',
  'CAFE',
  'MARRON',
  'BEIGE',
  'VINOTINTO',
  'TURQUESA',
];
const COLOR_WORDS = [
  ...HUES,
  'MATE',
  'METALICO',
  'BRILLANTE',
  'PERLADO',
  'OSCURO',
  'CLARO',
  'NEBULOSA',
];

const BESIDE_THE_COLOR = [
  'COLOR',
  'SERVICIO',
  'PARTICULAR',
  'PUBLICO',
  'OFICIAL',
];

function unknownAmong(words: Words): Words {
  return words.filter(word => !meantBy(word, COLOR_WORDS));
}

/** A hue, and at most one word of the maker's own. With more it is a name, such as Blanco Ruiz José. */
export function isColor([first = '', ...rest]: Words): boolean {
  return meantBy(first, HUES) !== undefined && unknownAmong(rest).length <= 1;
}

export function colorOnCard(lines: Words[], isSharp: boolean): string | null {
  const runs = runsBetween(
    lines,
    word => meantBy(word, BESIDE_THE_COLOR) !== undefined || /^\d+$/.test(word),
  );
  const color = theOnly(runs.filter(isColor));
  const isTrusted = (word: string): boolean =>
    isSharp && /^[A-ZÑ]{3,}$/.test(word);

  return color && unknownAmong(color).every(isTrusted)
    ? capitalized(
        color
          .map(word => meantBy(word, COLOR_WORDS) ?? withoutPunctuation(word))
          .join(' '),
      )
    : null;
}
