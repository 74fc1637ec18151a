import { COST, spellingCost, typoCostFor, type Spelling } from './costs';
import type { Term } from './terms';
import { soundOf } from './words';

export interface NameWord<Bearer> extends Spelling {
  /** Everyone who has this word in their name. */
  bearers: Bearer[];
}

/** The distinct words of a book's names, so that a search judges each one once. */
export class Vocabulary<Bearer> {
  private readonly words = new Map<string, NameWord<Bearer>>();

  add(text: string, bearer: Bearer): NameWord<Bearer> {
    const known = this.words.get(text);
    if (known) {
      known.bearers.push(bearer);
      return known;
    }
    const word = { text, sound: soundOf(text), bearers: [bearer] };
    this.words.set(text, word);
    return word;
  }

  remove({ text, bearers }: NameWord<Bearer>, bearer: Bearer): void {
    bearers.splice(bearers.indexOf(bearer), 1);
    if (bearers.length === 0) {
      this.words.delete(text);
    }
  }

  /** The words that a term fits, each with its cost. */
  judge(term: Term, allowsTypos: boolean): Map<NameWord<Bearer>, number> {
    const typoCost = typoCostFor(term);
    const costs = new Map<NameWord<Bearer>, number>();
    this.words.forEach(word => {
      let cost = spellingCost(term, word);
      if (cost === COST.noMatch && allowsTypos) {
        cost = typoCost(word);
      }
      if (cost !== COST.noMatch) {
        costs.set(word, cost);
      }
    });
    return costs;
  }
}
