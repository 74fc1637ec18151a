import { COST } from './costs';
import { lacksAtMostOne } from './letterSets';
import { spellingOf, type Spelling } from './words';

export interface NameWord<Bearer> {
  spelling: Spelling;
  /** Everyone who has this word in their name. */
  bearers: Bearer[];
}

/** Even with a typo, a match has all but one of the letters typed. Few words do. */
function isWorthComparing(typed: Spelling, word: Spelling): boolean {
  return (
    lacksAtMostOne(word.textLetters, typed.textLetters) ||
    lacksAtMostOne(word.soundLetters, typed.soundLetters)
  );
}

/** The distinct words of a book's names, so that a search judges each one once. */
export class Vocabulary<Bearer> {
  private readonly words: NameWord<Bearer>[] = [];
  private readonly byText = new Map<string, NameWord<Bearer>>();

  add(text: string, bearer: Bearer): NameWord<Bearer> {
    const known = this.byText.get(text);
    if (known) {
      known.bearers.push(bearer);
      return known;
    }
    const word = { spelling: spellingOf(text), bearers: [bearer] };
    this.words.push(word);
    this.byText.set(text, word);
    return word;
  }

  remove(word: NameWord<Bearer>, bearer: Bearer): void {
    word.bearers.splice(word.bearers.indexOf(bearer), 1);
    if (word.bearers.length === 0) {
      this.words.splice(this.words.indexOf(word), 1);
      this.byText.delete(word.spelling.text);
    }
  }

  has(text: string): boolean {
    return this.byText.has(text);
  }

  /** The words that a typed one fits, each with its cost. */
  judge(
    typed: Spelling,
    costOf: (typed: Spelling, word: Spelling) => number,
  ): Map<NameWord<Bearer>, number> {
    const costs = new Map<NameWord<Bearer>, number>();
    const near = this.words.filter(word =>
      isWorthComparing(typed, word.spelling),
    );
    for (const word of near) {
      const cost = costOf(typed, word.spelling);
      if (cost !== COST.noMatch) {
        costs.set(word, cost);
      }
    }
    return costs;
  }
}
