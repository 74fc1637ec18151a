import {
  asksForOilChange,
  fittedReason,
  inquiryBookingSchema,
  joinedReasons,
} from '@guaya/domain';

test.each([
  'Cambio de aceite',
  'Frenos, cambiarle el aceite',
  'cambio de filtro y aceite',
  'Aceite y filtro',
  'Brakes, Oil change',
])('"%s" asks for an oil change', reason => {
  expect(asksForOilChange(reason)).toBe(true);
});

test.each([
  'Bota aceite',
  'Oil leak',
  'Cambio de aceite de barras',
  'Cambio de llantas',
])('"%s" does not ask for an oil change', reason => {
  expect(asksForOilChange(reason)).toBe(false);
});

test.each([
  ['words', 'Le suena la cadena. '.repeat(50)],
  ['one word', 'a'.repeat(1_000)],
  ['emoji', '🛵'.repeat(500)],
])('a long text of %s is cut to a reason that the form takes', (_, text) => {
  const booking = { start: '2027-02-03T14:00:00Z', reason: fittedReason(text) };

  expect(inquiryBookingSchema.safeParse(booking).error).toBeUndefined();
});

test("the workshop's reason follows the owner's", () => {
  expect(joinedReasons('Le suena', 'Frenos')).toBe('Le suena, Frenos');
});

test('a reason that the owner gave already is not repeated', () => {
  expect(joinedReasons('Revisar frenos', 'Frenos')).toBe('Revisar frenos');
});
