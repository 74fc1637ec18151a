import { PARTICLES } from './speech';

const SHORTEST_NAME = 3;
const LONGEST_NAME = 20;
/** As in O’Byrne, D’Luca, Da Silva and Mª, when they were written apart. */
const PREFIXES = ['o', 'd', 'da', 'di', 'mc', 'ma'];
/** A wrong character in one of these must not be explained away by a space. */
const NUMBER_OR_PLATE = /^(\d+|[a-z]{3}\d\d[a-z])$/;
const MAX_WAYS = 6;

/** A run of a query's letters, taken as one word. */
export interface Piece {
  text: string;
  /** `typed` as it stood, `known` to the book as a whole word, or a `guess` at one. */
  kind: 'typed' | 'known' | 'guess';
}

interface Way {
  pieces: Piece[];
  unknownLetters: number;
}

function canStandAlone(text: string): boolean {
  return (
    text.length >= SHORTEST_NAME ||
    PARTICLES.has(text) ||
    PREFIXES.includes(text)
  );
}

function mayCut(word: string, isKnown: (word: string) => boolean): boolean {
  return !isKnown(word) && !NUMBER_OR_PLATE.test(word);
}

/** Misspelt words that may start here: this one with the next, or what precedes a name inside it. */
function guessesFrom(
  word: string,
  next: string | undefined,
  isKnown: (word: string) => boolean,
): string[] {
  const guesses =
    next && !(isKnown(word) && isKnown(next)) && !/\d/.test(word + next)
      ? [word + next]
      : [];
  for (
    let cut = 1;
    cut < word.length - SHORTEST_NAME && mayCut(word, isKnown);
    cut++
  ) {
    if (isKnown(word.slice(cut))) {
      guesses.push(word.slice(0, cut));
    }
  }
  return guesses;
}

/**
 * The other ways to put spaces into the words, likeliest first: `isabe lla` as
 * `isabella`, `delacruz` as `de la cruz`. A word that the book has is never cut.
 */
export function respacingsOf(
  words: string[],
  isKnown: (word: string) => boolean,
): Piece[][] {
  const letters = words.join('');
  /** For each letter, which word it is in and how far into it. */
  const places = words.flatMap((word, turn) =>
    word.split('').map((_, depth) => ({ word, depth, next: words[turn + 1] })),
  );

  function mayCutAt(at: number): boolean {
    const { word = '', depth = 0 } = places[at] ?? {};
    return depth === 0 || mayCut(word, isKnown);
  }

  function piecesAt(start: number): Piece[] {
    const { word = '', depth = 0, next } = places[start] ?? {};
    const pieces: Piece[] = depth === 0 ? [{ text: word, kind: 'typed' }] : [];
    const furthest = Math.min(start + LONGEST_NAME, letters.length);
    for (let end = start + 1; end <= furthest; end++) {
      const text = letters.slice(start, end);
      if (
        text !== word &&
        isKnown(text) &&
        canStandAlone(text) &&
        mayCutAt(end)
      ) {
        pieces.push({ text, kind: 'known' });
      }
    }
    const guesses =
      depth > 0 ? [word.slice(depth)] : guessesFrom(word, next, isKnown);
    return pieces.concat(
      guesses
        .filter(text => text.length >= SHORTEST_NAME && !isKnown(text))
        .map(text => ({ text, kind: 'guess' })),
    );
  }

  const waysByStart = new Map<number, Way[]>([
    [letters.length, [{ pieces: [], unknownLetters: 0 }]],
  ]);

  function waysFrom(start: number): Way[] {
    const ways =
      waysByStart.get(start) ??
      piecesAt(start)
        .flatMap(piece =>
          waysFrom(start + piece.text.length).map(rest => ({
            pieces: [piece, ...rest.pieces],
            unknownLetters:
              rest.unknownLetters +
              (isKnown(piece.text) ? 0 : piece.text.length),
          })),
        )
        .sort(
          (a, b) =>
            a.unknownLetters - b.unknownLetters ||
            a.pieces.length - b.pieces.length,
        )
        .slice(0, MAX_WAYS);
    waysByStart.set(start, ways);
    return ways;
  }

  return waysFrom(0)
    .map(({ pieces }) => pieces)
    .filter(pieces => pieces.some(({ kind }) => kind !== 'typed'));
}
