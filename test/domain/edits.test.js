import { editBetween, mergeEdit } from '@guaya/domain';

const base = {
  name: 'Luz',
  phone: '300',
  lines: [{ id: 'a', qty: 1, price: 10 }],
};
const [line] = base.lines;
const merged = (mine, theirs, abandoned) =>
  mergeEdit(
    { ...base, ...theirs },
    editBetween(base, { ...base, ...mine }),
    abandoned,
  );

test('an edit holds only what changed, and what it changed from', () => {
  expect(editBetween(base, { ...base, name: 'Lucía' })).toEqual({
    from: { name: 'Luz' },
    to: { name: 'Lucía' },
  });
});

test('changes to different fields are both kept', () => {
  expect(merged({ name: 'Lucía' }, { phone: '310' }).accepted.to).toEqual({
    name: 'Lucía',
  });
});

test('where both changed a field, nothing is saved over the server’s', () => {
  expect(merged({ name: 'Lucía' }, { name: 'Luzma' }).accepted.to).toEqual({});
});

test('a conflict holds both values', () => {
  expect(merged({ name: 'Lucía' }, { name: 'Luzma' }).conflict).toEqual({
    from: { name: 'Luzma' },
    to: { name: 'Lucía' },
  });
});

test('the same change on both sides is no conflict', () => {
  expect(merged({ name: 'Lucía' }, { name: 'Lucía' }).conflict.to).toEqual({});
});

test('lines added on both sides are both kept', () => {
  const { accepted } = merged(
    { lines: [line, { id: 'mine' }] },
    { lines: [line, { id: 'theirs' }] },
  );

  expect(accepted.to.lines).toEqual([line, { id: 'theirs' }, { id: 'mine' }]);
});

test('removing a line spares one that the other side added', () => {
  expect(
    merged({ lines: [] }, { lines: [line, { id: 'theirs' }] }).accepted.to
      .lines,
  ).toEqual([{ id: 'theirs' }]);
});

test('removing a line that the other side changed is a conflict', () => {
  expect(
    merged({ lines: [] }, { lines: [{ ...line, qty: 2 }] }).conflict.to,
  ).toEqual({ lines: [] });
});

test('a line that the other side removed does not come back with a change to it', () => {
  expect(
    merged({ lines: [{ ...line, qty: 2 }] }, { lines: [] }).accepted.to,
  ).toEqual({});
});

test('a value from this phone’s own discarded edit is no conflict', () => {
  const discarded = editBetween(base, { name: 'Luzma' });

  expect(
    merged({ name: 'Lucía' }, { name: 'Luzma' }, [discarded]).accepted.to,
  ).toEqual({ name: 'Lucía' });
});
