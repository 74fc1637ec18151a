import { foldText } from './text';

const TITLES = [
  'don',
  'dona',
  'sr',
  'sra',
  'srta',
  'senor',
  'senora',
  'dr',
  'dra',
];

function isTitle(word: string): boolean {
  return TITLES.includes(foldText(word).replace('.', ''));
}

/** Imported lists are often all in capitals, which reads as shouting. */
function capitalized(word: string): string {
  const rest =
    word === word.toUpperCase() ? word.slice(1).toLowerCase() : word.slice(1);
  return word.charAt(0).toUpperCase() + rest;
}

/** What a message greets someone by: `José`, or `Don Wilmer` where the book has a title. */
export function firstName(fullName: string): string {
  const words = fullName.trim().split(/\s+/);
  return words
    .slice(0, isTitle(words[0] ?? '') ? 2 : 1)
    .map(word => (/^m\.?ª$/i.test(word) ? 'María' : capitalized(word)))
    .join(' ');
}
