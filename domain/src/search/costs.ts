import { isOneSlipFrom } from './slips';
import { isShortAndFull } from './speech';
import type { Spelling } from './words';

/** How far a query is from what it matched. Results go by the sum, lowest first. */
export const COST = {
  exact: 0,
  /** People give their phone by its last digits. */
  phoneEnding: 10,
  shortForm: 15,
  beginning: 20,

  plateLetters: 30,
  ending: 30,
  inside: 40,
  /** `mar es` is two beginnings before it is Mares. */
  respaced: 45,
  /** `nkd roja` is a red NKD before it is an NKD of someone named Rojas. */
  motorcycleBySeveralWords: 50,
  wordsLeftOut: 100,
  motorcycleByOneWord: 190,
  soundAlikeByOneLetter: 195,
  soundAlike: 200,
  lookAlike: 200,
  soundAlikeBeginning: 220,

  /** A word has few letters to miss or swap, so each such slip is likelier than any one wrong letter. */
  letterMissedOrSwapped: 1000,
  typo: 1010,
  typoInBeginning: 1020,
  typoInSound: 1040,
  noMatch: Infinity,
};

const SHORTEST = {
  soundAlikeBeginning: 3,
  typo: 3,
  typoInBeginning: 5,
  typoInSound: 5,
  /** Or a plate's three letters would often pass for AKT, NKD or XTZ. */
  typoInMotorcycle: 4,
};

export type WordCost = (typed: Spelling, word: Spelling) => number;

export const wholeWordCost: WordCost = (typed, word) =>
  typed.text === word.text ? COST.exact : COST.noMatch;

export const spellingCost: WordCost = ({ text, sound }, word) => {
  if (word.sound === sound && isShortAndFull(text, word.text)) {
    return COST.shortForm;
  }
  if (word.text.startsWith(text)) {
    return word.text === text ? COST.exact : COST.beginning;
  }
  if (!sound || !word.sound.startsWith(sound)) {
    return COST.noMatch;
  }
  if (word.sound === sound) {
    return isOneSlipFrom(text, word.text)
      ? COST.soundAlikeByOneLetter
      : COST.soundAlike;
  }
  return sound.length >= SHORTEST.soundAlikeBeginning
    ? COST.soundAlikeBeginning
    : COST.noMatch;
};

export function mayHoldTypo({ text, sound }: Spelling): boolean {
  return sound !== '' && text.length >= SHORTEST.typo;
}

const typoCost: WordCost = ({ text, sound, textLetters }, word) => {
  if (isOneSlipFrom(text, word.text)) {
    const isMissedOrSwapped =
      text.length < word.text.length ||
      (text.length === word.text.length && textLetters === word.textLetters);
    return isMissedOrSwapped ? COST.letterMissedOrSwapped : COST.typo;
  }
  if (
    text.length >= SHORTEST.typoInBeginning &&
    (isOneSlipFrom(text, word.text.slice(0, text.length)) ||
      isOneSlipFrom(text, word.text.slice(0, text.length + 1)))
  ) {
    return COST.typoInBeginning;
  }
  return sound.length >= SHORTEST.typoInSound &&
    isOneSlipFrom(sound, word.sound)
    ? COST.typoInSound
    : COST.noMatch;
};

/** Also takes one letter that is wrong, missing, extra or swapped with the next. */
export const forgivingCost: WordCost = (typed, word) => {
  const cost = spellingCost(typed, word);
  return cost === COST.noMatch && mayHoldTypo(typed)
    ? typoCost(typed, word)
    : cost;
};

/** Hundreds have each line, so `diz` must not bring up every Discover in place of Díaz. */
export const motorcycleSpellingCost: WordCost = (typed, word) => {
  const cost = spellingCost(typed, word);
  return cost === COST.soundAlikeBeginning ? COST.noMatch : cost;
};

export const motorcycleForgivingCost: WordCost = (typed, word) => {
  const cost = motorcycleSpellingCost(typed, word);
  return cost === COST.noMatch &&
    mayHoldTypo(typed) &&
    typed.text.length >= SHORTEST.typoInMotorcycle
    ? typoCost(typed, word)
    : cost;
};
