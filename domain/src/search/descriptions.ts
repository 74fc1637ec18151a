import { motorcycleName, type NamedMotorcycle } from '../customers';
import { Vocabulary, type Word } from './Vocabulary';
import { wordsOf } from './words';

const GENDERED_COLOR = /^(amarill|blanc|negr|roj|.+ad)[ao]$/;
const LETTERS_OR_DIGITS = /\d+|\D+/g;

export type DescribedMotorcycle = NamedMotorcycle & { color?: string | null };

/** One combination of brand, line and colour. A book has few, however many motorcycles. */
export interface Description {
  words: Word<Description>[];
  /** Those who have such a motorcycle. */
  slots: number[];
}

/** `AKT NKD 125 Roja`, or as much of that as is known. */
export function describeMotorcycle(motorcycle: DescribedMotorcycle): string {
  return `${motorcycleName(motorcycle)} ${motorcycle.color ?? ''}`.trim();
}

/** A word and the other ways to type it: `rojo` for `roja`, `ak` for `ak125`, `ct100` for `ct 100`. */
export function formsOf(word: string, next: string = ''): string[] {
  const stem = GENDERED_COLOR.exec(word)?.[1];
  return [
    word,
    ...(stem ? [`${stem}a`, `${stem}o`] : []),
    ...(word.match(LETTERS_OR_DIGITS) ?? []),
    ...(/^\d/.test(next) ? [word + next] : []),
  ];
}

/** Finds who has a motorcycle by its brand, line and colour. */
export class DescriptionList {
  readonly vocabulary = new Vocabulary<Description>();
  private readonly byText = new Map<string, Description>();

  get(motorcycle: DescribedMotorcycle): Description | undefined {
    return this.byText.get(describeMotorcycle(motorcycle));
  }

  add(motorcycle: DescribedMotorcycle, slot: number): void {
    const text = describeMotorcycle(motorcycle);
    const known = this.byText.get(text);
    if (known) {
      known.slots.push(slot);
      return;
    }
    const description: Description = { words: [], slots: [slot] };
    const forms = wordsOf(text).flatMap((word, place, words) =>
      formsOf(word, words[place + 1]),
    );
    description.words = [...new Set(forms)].map(form =>
      this.vocabulary.add(form, description),
    );
    this.byText.set(text, description);
  }

  remove(motorcycle: DescribedMotorcycle, slot: number): void {
    const text = describeMotorcycle(motorcycle);
    const description = this.byText.get(text);
    description?.slots.splice(description.slots.indexOf(slot), 1);
    if (description?.slots.length === 0) {
      description.words.forEach(word =>
        this.vocabulary.remove(word, description),
      );
      this.byText.delete(text);
    }
  }
}
