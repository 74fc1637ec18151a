import { z } from 'zod';

const MAX_KM = 2_000_000;
const MAX_PESOS = 1_000_000_000;
const MAX_QUANTITY = 1_000_000;
// Motorcycles are sold ahead of their model year.
const MODEL_YEARS_AHEAD = 2;

const DOT_GROUPS = /^-?[1-9]\d{0,2}(\.\d{3})+(,\d+)?$/;
const COMMA_GROUPS = /^-?[1-9]\d{0,2}(,\d{3})+(\.\d+)?$/;
const UNGROUPED = /^-?(\d*[.,])?\d+$/;
const THOUSANDS_OR_DECIMALS = /^[1-9]\d{0,2},\d{3}$/;

/**
 * Reads a number as people write it: `12.600`, `$ 1'250.000`, `1.234,5`,
 * `35438.09`. A mark followed by exactly three digits groups thousands.
 */
export function parseNumber(written: string): number | null {
  const bare = written.replace(/[$\s]/g, '').replace(/['’´]/g, '.');
  if (DOT_GROUPS.test(bare)) {
    return Number(bare.replace(/\./g, '').replace(',', '.'));
  }
  if (COMMA_GROUPS.test(bare)) {
    return Number(bare.replace(/,/g, ''));
  }
  return UNGROUPED.test(bare) ? Number(bare.replace(',', '.')) : null;
}

/** `1.234,5`, which `parseNumber` reads back. */
export function formatNumber(value: number): string {
  const [whole = '', decimals] = String(Number(value.toFixed(3))).split('.');
  const grouped = whole.replace(/\B(?=(\d{3})+$)/g, '.');
  return decimals ? `${grouped},${decimals}` : grouped;
}

export function formatPesos(pesos: number): string {
  return `$\u00a0${formatNumber(pesos)}`;
}

export function formatMileage(km: number): string {
  return `${formatNumber(km)}\u00a0km`;
}

/** A JSON number, or the text of a form field. */
export function typedNumber(
  rules: z.ZodNumber,
  read: (written: string) => number | null = parseNumber,
): z.ZodType<number, number | string> {
  return z
    .union([z.number(), z.string().trim().max(40)])
    .transform((value, context) => {
      const number = typeof value === 'number' ? value : read(value);
      if (number === null) {
        context.addIssue(value === '' ? 'required' : 'notANumber');
        return z.NEVER;
      }
      return number;
    })
    .pipe(rules);
}

/** Quantities have three decimals, so here `1,125` is a little over one. */
export function parseQuantity(written: string): number | null {
  return THOUSANDS_OR_DECIMALS.test(written)
    ? Number(written.replace(',', '.'))
    : parseNumber(written);
}

export const kmSchema = typedNumber(
  z.number().min(0).max(MAX_KM).int('notWhole'),
);

export const pesosSchema = typedNumber(
  z.number().min(0).max(MAX_PESOS).int('notWhole'),
);

export const quantitySchema = typedNumber(
  z
    .number()
    .min(0)
    .max(MAX_QUANTITY)
    .refine(qty => Number(qty.toFixed(3)) === qty, 'tooManyDecimals'),
  parseQuantity,
);

export const yearSchema = typedNumber(
  z
    .number()
    .int('yearInvalid')
    .min(1900, 'yearInvalid')
    .refine(
      year => year <= new Date().getUTCFullYear() + MODEL_YEARS_AHEAD,
      'yearInvalid',
    ),
);
