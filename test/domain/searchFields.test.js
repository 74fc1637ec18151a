import { fieldsForQuery } from '@guaya/domain';

test.each([
  [' luz  peña ', 'name', 'Luz Peña'],
  ['maría del mar', 'name', 'María del Mar'],
  ['marion', 'name', 'Marion'],
  ['motos 24', 'name', 'Motos 24'],
  ['moto 24', 'name', 'Moto 24'],
  ['3105550142', 'phone', '310 555 0142'],
  ['+57 604 555 0170', 'phone', '604 555 0170'],
  ['310 555', 'phone', '310 555'],
  ['1.020.304.050', 'nationalId', '1.020.304.050'],
  ['32109784', 'nationalId', '32109784'],
  ['800.197.268-4', 'nationalId', '800.197.268-4'],
  ['ao123456', 'nationalId', 'AO123456'],
  ['kdt-40f', 'plate', 'KDT40F'],
  ['KDT4OF', 'plate', 'KDT40F'],
  ['abc 123', 'plate', 'ABC123'],
  ['kdt 4', 'plate', 'KDT4'],
])('“%s” goes into the %s as %s', (query, field, value) => {
  expect(fieldsForQuery(query)).toEqual({ [field]: value });
});

const LUZ = { name: 'Luz', phone: '300 555 0111' };

test.each([
  ['luz 3005550111 kdt40f', { ...LUZ, plate: 'KDT40F' }],
  ['kdt 40f luz +57 300 555 0111', { ...LUZ, plate: 'KDT40F' }],
  ['luz 300 555 0111', LUZ],
  ['luz 43.555.111 3005550111', { ...LUZ, nationalId: '43.555.111' }],
  ['luz peña abc 123', { name: 'Luz Peña', plate: 'ABC123' }],
])('“%s” is dealt out to several fields', (query, fields) => {
  expect(fieldsForQuery(query)).toEqual(fields);
});

test.each([
  ['ce 456789', 'CE', '456789'],
  ['c.c. 1.020.304.050', 'CC', '1.020.304.050'],
  ['nit800197268', 'NIT', '800197268'],
])('“%s” chooses the type %s', (query, documentType, nationalId) => {
  expect(fieldsForQuery(query)).toEqual({ documentType, nationalId });
});

test.each([
  ['0142', {}],
  ['munoz 0142', { name: 'Munoz' }],
])('the last digits in “%s” go into no field', (query, fields) => {
  expect(fieldsForQuery(query)).toEqual(fields);
});

test('titles and labels stay out of the name', () => {
  expect(
    fieldsForQuery('Sr. wilmer zapata placa kdt40f cédula 1020304050'),
  ).toEqual({
    name: 'Wilmer Zapata',
    plate: 'KDT40F',
    nationalId: '1020304050',
  });
});
