import { firstName } from '@guaya/domain';

test.each([
  ['José Andrés Muñoz Peña', 'José'],
  ['WILMER ZAPATA', 'Wilmer'],
  ['luz marina', 'Luz'],
  ['don Wilmer Zapata', 'Don Wilmer'],
  ['Sra. Nubia Rojas', 'Sra. Nubia'],
  ['Mª Fernanda Peña', 'María'],
])('%s is greeted as %s', (name, greeted) => {
  expect(firstName(name)).toBe(greeted);
});
