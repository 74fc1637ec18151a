import { fieldForQuery } from '@guaya/domain';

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
  expect(fieldForQuery(query)).toEqual({ field, value });
});
