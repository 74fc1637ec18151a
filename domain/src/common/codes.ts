import { requiredText } from './text';

/** Leaves out what looks alike: 0 and O, 1, I and L. */
export const CODE_ALPHABET = '23456789ABCDEFGHJKMNPQRSTUVWXYZ';

/** An invite or link code, however it was spaced or cased. */
export const codeSchema = requiredText(30).overwrite(code =>
  code.replace(/[\s-]/g, '').toUpperCase(),
);
