import { forgivingCost, spellingOf } from '@guaya/domain';
import type { Db } from '../database/db';
import { typoTags } from '../workshops/tags';
import { COMMON_WORDS, servicesCalled } from '../workshops/vocabulary';
import { joinedPairs } from '../workshops/words';
import { sampleWords } from './spellingQueries';

/** How many workshops are looked at for a word as typed, and for its near misses. */
const SAMPLE = { asTyped: 5, nearMisses: 20 };

const COMMON_SPELLINGS = [...COMMON_WORDS].map(spellingOf);

export interface ReadWord {
  typed: string;
  /** Itself, or what it is a misspelling of. */
  meanings: string[];
  /** False when it may be only the start of a word. */
  isWhole: boolean;
}

/** Two words that each mean something are two: MotosCali must not take over `motos cali`. */
function mayBeOneWord(pair: string[]): boolean {
  return !pair.every(word => COMMON_WORDS.has(word));
}

/** `servi motos` becomes one word, if `servimotos` is one. */
function withSplitWordsJoined(
  [first, second, ...rest]: string[],
  listedWords: string[],
): string[] {
  if (!first || !second) {
    return first ? [first] : [];
  }
  const joined = first + second;

  return COMMON_WORDS.has(joined) ||
    (listedWords.includes(joined) && mayBeOneWord([first, second]))
    ? [joined, ...withSplitWordsJoined(rest, listedWords)]
    : [first, ...withSplitWordsJoined([second, ...rest], listedWords)];
}

/** The words nearest to a misspelled one. A town or a service wins a tie. */
function correctionsOf(typed: string, listedWords: string[]): string[] {
  const spelling = spellingOf(typed);
  const alike = listedWords.filter(
    word => Math.abs(word.length - typed.length) <= 2,
  );
  const judged = [...COMMON_SPELLINGS, ...alike.map(spellingOf)]
    .map(word => ({ word: word.text, cost: forgivingCost(spelling, word) }))
    .filter(({ cost }) => Number.isFinite(cost));
  const lowest = Math.min(...judged.map(({ cost }) => cost));
  const nearest = judged
    .filter(({ cost }) => cost === lowest)
    .map(({ word }) => word);
  const common = nearest.find(word => COMMON_WORDS.has(word));
  return common ? [common] : nearest;
}

/** Mends misplaced spaces and typos, going by the words of the listed workshops. */
export async function readWords(
  db: Db,
  typedWords: string[],
): Promise<ReadWord[]> {
  const isDoubtful = (word: string): boolean =>
    typoTags(word).length > 0 &&
    !COMMON_WORDS.has(word) &&
    servicesCalled(word).length === 0;
  const typoQuery = (word: string): string => typoTags(word).join(' | ');

  const joined = typedWords
    .map((_, at) => typedWords.slice(at, at + 2))
    .filter(mayBeOneWord)
    .flatMap(joinedPairs);
  const found = await sampleWords(
    db,
    [...typedWords, ...joined].filter(isDoubtful),
    SAMPLE.asTyped,
  );
  const listedWords = [...found.values()].flat();
  const words = withSplitWordsJoined(typedWords, listedWords);
  const unknown = words.filter(word => isDoubtful(word) && !found.has(word));
  const near = await sampleWords(db, unknown.map(typoQuery), SAMPLE.nearMisses);

  return words.map(typed => {
    const corrections = unknown.includes(typed)
      ? correctionsOf(typed, near.get(typoQuery(typed)) ?? [])
      : [];
    return corrections.length > 0
      ? { typed, meanings: corrections, isWhole: true }
      : { typed, meanings: [typed], isWhole: listedWords.includes(typed) };
  });
}
