import { foldText } from '../common/text';
import type { Order } from './records';

export interface OrderSearchTerm {
  word: string;
  isPrefix: boolean;
}

function wordsOf(text: string): string[] {
  return foldText(text).match(/[a-z0-9]+/g) ?? [];
}

/** A number alone has to match whole, or order 12 would be lost under 120 to 1299. */
export function orderSearchTerms(query: string): OrderSearchTerm[] {
  const words = wordsOf(query);
  const isNumber = /^\d+$/.test(words.join(' '));
  return words.map(word => ({ word, isPrefix: !isNumber }));
}

/** For the orders on a phone. The database's `order_words` lists the same words. */
export function orderMatches(
  { number, plate, customerName }: Order,
  query: string,
): boolean {
  const terms = orderSearchTerms(query);
  const own = wordsOf([number, plate, plate.slice(-3), customerName].join(' '));
  return (
    terms.length > 0 &&
    terms.every(({ word, isPrefix }) =>
      own.some(held => (isPrefix ? held.startsWith(word) : held === word)),
    )
  );
}
