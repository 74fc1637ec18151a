import {
  fieldCodesOf,
  isDoubtfulKmIn,
  isShortOfStock,
  lineAmount,
  orderFieldsSchema,
  orderSums,
  orderTotal,
  statusesAfter,
} from '@guaya/domain';
import fc from 'fast-check';
import { labor } from '../support/orders';

const faultsIn = lines =>
  fieldCodesOf(
    orderFieldsSchema.safeParse({ kmIn: 1, complaint: 'No prende', lines })
      .error,
  );

test("a line's amount is the exact product, rounded half up", () => {
  const thousandths = fc.integer({ min: 1, max: 1_000_000 });
  const pesos = fc.integer({ min: 0, max: 1_000_000_000 });
  fc.assert(
    fc.property(thousandths, pesos, (qty, unitPrice) => {
      const exact = (BigInt(qty) * BigInt(unitPrice) + 500n) / 1000n;
      expect(lineAmount({ qty: qty / 1000, unitPrice })).toBe(Number(exact));
    }),
    { seed: 5, examples: [[1005, 100]] },
  );
});

test('the total is the sum of the amounts that the lines show', () => {
  expect(orderTotal([labor(1001, 0.5), labor(1001, 0.5)])).toBe(1002);
});

test('a ready order can only be delivered or cancelled', () => {
  expect(statusesAfter('ready')).toEqual(['delivered', 'cancelled']);
});

test.each([
  [12_599, true],
  [12_600, false],
  [21_000, false],
  [126_500, true],
])('after 12,600 km, an order at %i km is doubtful: %s', (km, isDoubtful) => {
  expect(isDoubtfulKmIn(12_600, km)).toBe(isDoubtful);
});

test('a quantity of zero is refused', () => {
  expect(faultsIn([labor(1000, 0)])).toEqual({ 'lines.0.qty': 'tooSmall' });
});

test('a price left blank is the only fault of its order', () => {
  expect(faultsIn([labor('')])).toEqual({ 'lines.0.unitPrice': 'required' });
});

test('labour cannot name an inventory item', () => {
  const itemId = '3f2b8c1e-5d4a-4b6f-9a7c-1e2d3c4b5a69';
  expect(faultsIn([{ ...labor(1000), itemId }])).toEqual({
    'lines.0.itemId': 'invalid',
  });
});

test('a total too large to stay exact is refused', () => {
  expect(faultsIn([labor(1_000_000_000, 1001)])).toEqual({
    lines: 'totalTooLarge',
  });
});

test.each([
  [0, { name: 'total', pesos: 80_000 }],
  [30_000, { name: 'balance', pesos: 50_000 }],
  [80_000, { name: 'balance', pesos: 0 }],
  [100_000, { name: 'credit', pesos: 20_000 }],
])('80,000 with a deposit of %i ends in %j', (deposit, last) => {
  expect(orderSums({ total: 80_000, deposit }).at(-1)).toEqual(last);
});

test.each([
  [[3, 3], 5, true],
  [[0.1, 0.2], 0.3, false],
])(
  'lines of %j from a stock of %s are short: %s',
  (quantities, inStock, isShort) => {
    const lines = quantities.map(qty => ({ itemId: 'oil', qty, inStock }));
    expect(isShortOfStock(lines[0], lines)).toBe(isShort);
  },
);

test.each([
  ['ready', ['total', 'deposit', 'balance']],
  ['delivered', ['total', 'deposit', 'paid']],
  ['cancelled', ['total', 'deposit']],
])('after a deposit, a %s order sums up as %j', (status, names) => {
  const sums = orderSums({ total: 80_000, deposit: 30_000, status });
  expect(sums.map(({ name }) => name)).toEqual(names);
});
