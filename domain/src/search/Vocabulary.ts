import { COST, type WordCost } from './costs';
import { withAllButOneLetter } from './letterSets';
import { spellingOf, type Spelling } from './words';

export interface Word<Bearer> extends Spelling {
  /** Everything that has this word. */
  bearers: Bearer[];
}

/** The distinct words of a book's names or motorcycles, so that a search judges each one once. */
export class Vocabulary<Bearer> {
  readonly words: Word<Bearer>[] = [];
  private readonly byText = new Map<string, Word<Bearer>>();

  add(text: string, bearer: Bearer): Word<Bearer> {
    const known = this.byText.get(text);
    if (known) {
      known.bearers.push(bearer);
      return known;
    }
    const { sound, textLetters, soundLetters } = spellingOf(text);
    const word = { text, sound, textLetters, soundLetters, bearers: [bearer] };
    this.words.push(word);
    this.byText.set(text, word);
    return word;
  }

  remove(word: Word<Bearer>, bearer: Bearer): void {
    word.bearers.splice(word.bearers.indexOf(bearer), 1);
    if (word.bearers.length === 0) {
      this.words.splice(this.words.indexOf(word), 1);
      this.byText.delete(word.text);
    }
  }

  has(text: string): boolean {
    return this.byText.has(text);
  }

  /** The words that a typed one fits, each with its cost. */
  judge(typed: Spelling, costOf: WordCost): Map<Word<Bearer>, number> {
    const costs = new Map<Word<Bearer>, number>();
    for (const word of withAllButOneLetter(this.words, typed)) {
      const cost = costOf(typed, word);
      if (cost !== COST.noMatch) {
        costs.set(word, cost);
      }
    }
    return costs;
  }
}
