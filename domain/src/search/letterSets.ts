/* eslint-disable no-bitwise -- a set of letters is one bit for each */

export function letterSetOf(text: string): number {
  return text
    .split('')
    .reduce((set, letter) => set | (1 << (letter.charCodeAt(0) % 32)), 0);
}

export function lacksAtMostOne(held: number, wanted: number): boolean {
  const lacking = wanted & ~held;
  return (lacking & (lacking - 1)) === 0;
}

export function lacksAtMostTwo(held: number, wanted: number): boolean {
  const lacking = wanted & ~held;
  const butOne = lacking & (lacking - 1);
  return (butOne & (butOne - 1)) === 0;
}
