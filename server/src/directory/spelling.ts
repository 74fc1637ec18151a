import { forgivingCost, spellingOf } from '@guaya/domain';
import type { Db } from '../database/db';
import { typoTags } from '../workshops/tags';
import { COMMON_WORDS, servicesCalled } from '../workshops/vocabulary';
import { joinedPairs } from '../workshops/words';

/** Enough of the workshops that have a word to learn how it is spelled. */
const SAMPLE = 10;

const COMMON_SPELLINGS = [...COMMON_WORDS].map(spellingOf);

export interface ReadWord {
  typed: string;
  /** Itself, or what it is a misspelling of. */
  meanings: string[];
}

/**
 * The words of some listed workshops that fit each query of tags. A query that
 * none fits is left out.
 */
export async function sampleWords(
  db: Db,
  queries: string[],
): Promise<Map<string, string[]>> {
  if (queries.length === 0) {
    return new Map();
  }
  // MATERIALIZED keeps the limit from tempting the planner to scan the table.
  const rows = await db.all<{ query: string; words: string[] }>(
    `SELECT query, array_agg(DISTINCT word) AS words
     FROM unnest($1::text[]) query, LATERAL (
       WITH matches AS MATERIALIZED (
         SELECT words FROM workshops WHERE listed AND spellings @@ query::tsquery)
       SELECT words FROM matches LIMIT ${SAMPLE}
     ) sample, unnest(words) word
     GROUP BY query`,
    [queries],
  );
  return new Map(rows.map(({ query, words }) => [query, words]));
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
  // A workshop called MotosCali must not take over `motos cali`.
  const standAlone = COMMON_WORDS.has(first) && COMMON_WORDS.has(second);
  return COMMON_WORDS.has(joined) ||
    (listedWords.includes(joined) && !standAlone)
    ? [joined, ...withSplitWordsJoined(rest, listedWords)]
    : [first, ...withSplitWordsJoined([second, ...rest], listedWords)];
}

/** The words nearest to a misspelled one. A town or a service wins a tie. */
function correctionsOf(typed: string, listedWords: string[]): string[] {
  const spelling = spellingOf(typed);
  const judged = [...COMMON_SPELLINGS, ...listedWords.map(spellingOf)]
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

  const found = await sampleWords(
    db,
    [...typedWords, ...joinedPairs(typedWords)].filter(isDoubtful),
  );
  const words = withSplitWordsJoined(typedWords, [...found.values()].flat());
  const unknown = words.filter(word => isDoubtful(word) && !found.has(word));
  const near = await sampleWords(db, unknown.map(typoQuery));

  return words.map(typed => {
    const corrections = unknown.includes(typed)
      ? correctionsOf(typed, near.get(typoQuery(typed)) ?? [])
      : [];
    return { typed, meanings: corrections.length > 0 ? corrections : [typed] };
  });
}
