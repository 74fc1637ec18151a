import { z } from 'zod';

// Control characters and halves of a surrogate pair, which PostgreSQL refuses.
const UNSTORABLE = /[^\P{Cc}\t\n\r]|\p{Cs}/u;

/** Text that may be empty, trimmed. */
export function anyText(maxLength: number): z.ZodString {
  return z
    .string()
    .trim()
    .max(maxLength)
    .refine(value => !UNSTORABLE.test(value), 'oddCharacters');
}

export function requiredText(maxLength: number): z.ZodString {
  return anyText(maxLength).min(1);
}

export const personNameSchema = requiredText(120).overwrite(name =>
  name.replace(/\s+/g, ' '),
);

export const emailSchema = requiredText(254)
  .toLowerCase()
  .regex(z.regexes.email, 'emailInvalid');

/** Lower case without accents, so that `MUÑOZ` and `munoz` compare equal. */
export function foldText(value: string): string {
  return value
    .normalize('NFD')
    .replace(/[\u0300-\u036f]/g, '')
    .toLowerCase();
}

/** `NEGRO MATE` as `Negro mate`. */
export function capitalized(text: string): string {
  return text.charAt(0).toUpperCase() + text.slice(1).toLowerCase();
}

/** Longer text is cut after a whole word. */
export function shortened(text: string, maxLength: number): string {
  if (text.length <= maxLength) {
    return text;
  }
  const cut = text.slice(0, maxLength - 1);
  return `${cut.replace(/\s+\S*$|\p{Cs}$/u, '')}…`;
}

/** As much of a message as fits on one line. */
export function openingWords(text: string): string {
  return shortened(text.replace(/\s+/g, ' '), 34);
}
