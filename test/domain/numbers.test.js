import { parseNumber, yearSchema } from '@guaya/domain';

describe('a model year', () => {
  const inYears = years =>
    yearSchema.safeParse(new Date().getUTCFullYear() + years);

  test('may be two years ahead', () => {
    expect(inYears(2).success).toBe(true);
  });

  test('may not be three years ahead', () => {
    expect(inYears(3).error.issues).toMatchObject([{ message: 'yearInvalid' }]);
  });
});

test('a million digits before a letter are not a number', () => {
  expect(parseNumber(`${'1'.repeat(1_000_000)}x`)).toBeNull();
});
