import { forgivingCost, spellingOf } from '@guaya/domain';
import { typoTags } from '../workshops/tags';
import { COMMON_WORDS, servicesCalled } from '../workshops/vocabulary';
import { joinedPairs } from '../workshops/words';
import type { FittingIds, ListedWords } from './ListedWords';

const COMMON_SPELLINGS = [...COMMON_WORDS].map(spellingOf);

export interface ReadWord {
  typed: string;
  /** Itself, or what it is a misspelling of. */
  meanings: string[];
  /** Of the workshops that have it as typed, if any is known to. */
  ids?: FittingIds;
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

function isDoubtful(word: string): boolean {
  return (
    typoTags(word).length > 0 &&
    !COMMON_WORDS.has(word) &&
    servicesCalled(word).length === 0
  );
}

/** Mends misplaced spaces and typos, going by the words of the listed workshops. */
export async function readWords(
  listed: ListedWords,
  typedWords: string[],
): Promise<ReadWord[]> {
  const joined = typedWords
    .map((_, at) => typedWords.slice(at, at + 2))
    .filter(mayBeOneWord)
    .flatMap(joinedPairs);
  const uses = await listed.usesOf([
    ...joined.filter(isDoubtful).map(word => ({ word, typoTags: [] })),
    ...typedWords
      .filter(isDoubtful)
      .map(word => ({ word, typoTags: typoTags(word) })),
  ]);
  const listedWords = [...uses.values()].flatMap(({ words }) => words);

  return withSplitWordsJoined(typedWords, listedWords).map(typed => {
    const use = uses.get(typed);
    if (use?.ids?.length !== 0) {
      return { typed, meanings: [typed], ids: use?.ids };
    }
    const corrections = correctionsOf(typed, use.words);
    return { typed, meanings: corrections.length > 0 ? corrections : [typed] };
  });
}
