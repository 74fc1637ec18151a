/* eslint-disable no-bitwise -- a set of letters is one bit for each */

/** The letters of a word as it is written and as it sounds. Comparing these first rules out most words. */
export interface Lettered {
  textLetters: number;
  soundLetters: number;
}

export function letterSetOf(text: string): number {
  return text
    .split('')
    .reduce((set, letter) => set | (1 << (letter.charCodeAt(0) % 32)), 0);
}

function hasAtMostOne(set: number): boolean {
  return (set & (set - 1)) === 0;
}

function hasAtMostTwo(set: number): boolean {
  return hasAtMostOne(set & (set - 1));
}

/** Even with a typo, a match has all but one of the letters typed. */
export function withAllButOneLetter<Word extends Lettered>(
  words: Word[],
  { textLetters, soundLetters }: Lettered,
): Word[] {
  return words.filter(
    word =>
      hasAtMostOne(textLetters & ~word.textLetters) ||
      hasAtMostOne(soundLetters & ~word.soundLetters),
  );
}

/** Whether each set has at most one letter that the other lacks or, given more slips, two. */
export function mayBeWithinSlips(
  one: number,
  other: number,
  slips: number,
): boolean {
  const isFew = slips > 1 ? hasAtMostTwo : hasAtMostOne;
  return isFew(one & ~other) && isFew(other & ~one);
}
