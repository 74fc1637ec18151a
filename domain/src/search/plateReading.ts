import { foldText, PLATE_PATTERN } from '../common';

const PLATE_LENGTH = 6;
const MOST_REPAIRS = 2;

// What a camera mistakes for the letter, or the digit, that belongs in a place.
const AS_LETTER: Record<string, string> = {
  0: 'O',
  1: 'I',
  2: 'Z',
  4: 'A',
  5: 'S',
  6: 'G',
  7: 'T',
  8: 'B',
};
const AS_DIGIT: Record<string, string> = {
  O: '0',
  Q: '0',
  D: '0',
  I: '1',
  L: '1',
  Z: '2',
  A: '4',
  S: '5',
  G: '6',
  T: '7',
  B: '8',
};

export function withDigitsForLetters(capitals: string): string {
  return capitals.replace(/O/g, '0').replace(/I/g, '1');
}

/** Three letters, then two digits. The last place takes either, so it stays. */
function repaired(characters: string): string {
  return (
    characters.slice(0, 3).replace(/\d/g, digit => AS_LETTER[digit] ?? digit) +
    characters
      .slice(3, 5)
      .replace(/\D/g, letter => AS_DIGIT[letter] ?? letter) +
    characters.slice(5)
  );
}

/** Every run of neighbouring words that has as many characters as a plate. */
export function plateSizedRuns(words: string[]): string[] {
  return words
    .flatMap((_, start) =>
      [1, 2, 3].map(count => words.slice(start, start + count).join('')),
    )
    .filter(run => run.length === PLATE_LENGTH);
}

/**
 * The plate in a photo's text, among the city's name and whatever else was in
 * view. A motorcycle's shape comes first, since a badge such as NKD 125 has a car's.
 */
export function plateInText(text: string): string | null {
  const words =
    foldText(text)
      .toUpperCase()
      .match(/[A-Z\d]+/g) ?? [];
  const [best] = plateSizedRuns(words)
    // Without a digit it is a word: BOGOTA would otherwise become BOG07A.
    .filter(run => /\d/.test(run))
    .map(run => {
      const plate = repaired(run);
      const repairs = [...run].filter((read, i) => read !== plate[i]).length;
      return { plate, repairs, isCarShaped: /\d$/.test(plate) };
    })
    .filter(
      ({ plate, repairs }) =>
        PLATE_PATTERN.test(plate) && repairs <= MOST_REPAIRS,
    )
    .sort(
      (a, b) =>
        Number(a.isCarShaped) - Number(b.isCarShaped) || a.repairs - b.repairs,
    );
  return best?.plate ?? null;
}
