import { randomUUID } from 'node:crypto';
import {
  queuedRegistrationSchema,
  expectedCustomer,
} from '../../src/outbox/commands/customers';
import { CustomerMove } from '../../src/outbox/customerMove';

const NOW = '2027-01-08T15:00:00.000Z';

function registrationOf(person, motorcycle) {
  return queuedRegistrationSchema.parse({
    id: randomUUID(),
    name: 'Yeison',
    consent: true,
    ...person,
    motorcycles: [{ id: randomUUID(), plate: 'QWE45G', ...motorcycle }],
  });
}

/** What changes on a record made from `inBook` when `typed` turns out to be the same person. */
function changesOf(inBook, typed) {
  const customer = {
    ...expectedCustomer(inBook, NOW),
    motorcycles: inBook.motorcycles,
  };
  return new CustomerMove(customer)
    .registered(typed, NOW)
    .map(({ payload }) => payload.edit.to);
}

test('a record with only a plate gains the phone, brand and line that were typed', () => {
  const typed = registrationOf(
    { phone: '3115550143' },
    { brand: 'AKT', model: 'NKD 125' },
  );

  expect(changesOf(registrationOf(), typed)).toEqual([
    { phone: '+573115550143' },
    { brand: 'AKT', model: 'NKD 125' },
  ]);
});

test('another phone joins the one that the record has', () => {
  const [person] = changesOf(
    registrationOf({ phone: '6044441234' }),
    registrationOf({ phone: '3115550143' }),
  );

  expect(person).toEqual({ otherPhones: ['+573115550143'] });
});

test('a higher mileage replaces the record’s', () => {
  const [, motorcycle] = changesOf(
    registrationOf({}, { currentKm: 12_600 }),
    registrationOf({}, { currentKm: 30_000 }),
  );

  expect(motorcycle).toEqual({ currentKm: 30_000 });
});
