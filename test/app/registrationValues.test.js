import { readPhoto } from '@guaya/domain';
import {
  startRegistration,
  withReading,
} from '../../src/screens/customers/forms/registration';
import { COMPANYS_CARD, PERSONS_CARD } from '../support/cards';

function formAfter(...photos) {
  return photos.map(readPhoto).reduce(withReading, startRegistration());
}

test('another motorcycle’s card leaves nothing of the first', () => {
  const withoutColor = COMPANYS_CARD.replace('ROJO', '');

  expect(formAfter(PERSONS_CARD, withoutColor)).toMatchObject({
    name: 'Domicilios Ya S.A.S.',
    motorcycles: [{ plate: 'HJK21E', color: '' }],
  });
});

test('a second photo of one card adds to the first', () => {
  const form = formAfter(
    COMPANYS_CARD.replace('ROJO', ''),
    COMPANYS_CARD.replace('2019', ''),
  );

  expect(form.motorcycles).toMatchObject([{ year: '2019', color: 'Rojo' }]);
});

test('a photo of the plate changes only the plate', () => {
  expect(formAfter(PERSONS_CARD, 'KQT 40F')).toMatchObject({
    name: 'Muñoz Peña Jose Andres',
    motorcycles: [{ plate: 'KQT40F', brand: 'Bajaj' }],
  });
});
