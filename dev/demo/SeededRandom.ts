const MODULUS = 2 ** 31 - 1;
const MULTIPLIER = 48_271;

/** Random choices that repeat for a seed. It is Lehmer's generator. */
export class SeededRandom {
  private state: number;

  constructor(seed: number) {
    this.state = (Math.abs(seed) % (MODULUS - 1)) + 1;
    // The first roll of a small seed is always close to 0.
    this.roll();
  }

  /** From 0 up to, but not including, 1. */
  roll(): number {
    this.state = (this.state * MULTIPLIER) % MODULUS;
    return this.state / MODULUS;
  }

  chance(probability: number): boolean {
    return this.roll() < probability;
  }

  /** Both ends included. */
  between(lowest: number, highest: number): number {
    return lowest + Math.floor(this.roll() * (highest - lowest + 1));
  }

  pick<Item>(items: ArrayLike<Item>): Item {
    return items[this.between(0, items.length - 1)] as Item;
  }

  /** Favours the first items: of 300, the first comes up 6% of the time. */
  pickCommon<Item>(items: ArrayLike<Item>): Item {
    return items[Math.floor(this.roll() ** 2 * items.length)] as Item;
  }

  text(alphabet: string, length: number): string {
    return Array.from({ length }, () => this.pick(alphabet)).join('');
  }

  digits(length: number): string {
    return this.text('0123456789', length);
  }
}
