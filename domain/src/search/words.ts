import { foldText } from '../common';
import { letterSetOf, type Lettered } from './letterSets';
import { SHORT_FORMS } from './speech';

const APOSTROPHES = /['’´`]/g;
const DOTS_OF_INITIALS = /\b([a-z])\.(?=[a-z]\b)/g;
const WORDS = /[\p{L}\d]+/gu;

/** Applied in order. Spellings that a Colombian reads alike end up the same. */
const SOUND_RULES: [RegExp, string][] = [
  [/ph/g, 'f'], // Stephany, Estefany
  [/^x|^g[ei](?=o)|g(?=[eiy])/g, 'j'], // Ximena, Giovanny, Giménez
  [/x/g, 'ks'],
  [/[cs]h(?![lr])/g, 'x'], // Shirley, Chirley; but Christian
  [/h/g, ''], // Jhon, John
  [/z|c(?=[eiy])/g, 's'],
  [/c|qu?/g, 'k'],
  [/gu(?=[eiy])/g, 'g'],
  [/v/g, 'b'],
  [/w/g, 'u'], // Edwin, Eduin
  [/ll(?=[aeou])/g, 'y'], // Mallerly, Mayerly; but Nelly
  [/^y(?=[aeiou])/, 'j'], // Yeison, Jeison
  [/y/g, 'i'],
  [/^es(?=[^aeiou])/, 's'], // Estiven, Stiven
  [/m(?=[bp]|$)/g, 'n'], // William, Willian
  [/(.)\1+/g, '$1'],
];

export interface Spelling extends Lettered {
  text: string;
  /** `Mª` sounds as `María`. Empty for a word with a digit, which must match as it was typed. */
  sound: string;
}

/** The words of a name or a query, without accents, case or punctuation. */
export function wordsOf(text: string): string[] {
  const bare = foldText(text)
    .replace(APOSTROPHES, '')
    .replace(/ª/g, 'a')
    .replace(DOTS_OF_INITIALS, '$1');
  return bare.match(WORDS) ?? [];
}

function soundOf(word: string): string {
  return SOUND_RULES.reduce(
    (sound, [spelling, replacement]) => sound.replace(spelling, replacement),
    SHORT_FORMS.get(word) ?? word,
  );
}

export function spellingOf(text: string): Spelling {
  const sound = /\d/.test(text) ? '' : soundOf(text);
  return {
    text,
    sound,
    textLetters: letterSetOf(text),
    soundLetters: letterSetOf(sound || text),
  };
}
