import fc from 'fast-check';
import { expect, it } from 'vitest';
import { applyChecklistChanges } from './checklist';

const AUTHOR = { memoId: 'memo', userId: 'ada', changedAt: '2027-01-01T00:00:00.000Z', createId: () => 'new' };
const ITEMS = applyChecklistChanges(
  [],
  { addedItems: ['a', 'b', 'c'].map((id) => ({ id, text: id, done: id === 'a' })) },
  AUTHOR,
);

it('keeps who ticked an item first', () => {
  expect(
    applyChecklistChanges(ITEMS, { updatedItems: [{ id: 'a', done: true }] }, { ...AUTHOR, userId: 'ben' })[0].doneBy,
  ).toBe('ada');
});

it('keeps an item that a reordering does not list', () => {
  expect(applyChecklistChanges(ITEMS, { orderedItemIds: ['c', 'a'] }, AUTHOR).map(({ id }) => id)).toEqual([
    'c',
    'a',
    'b',
  ]);
});

it('gives the same result when a change is applied twice', () => {
  const id = fc.constantFrom('a', 'b', 'c', 'd');
  const item = fc.record({ id, text: fc.string(), done: fc.boolean() });
  const changesArbitrary = fc.record({
    addedItems: fc.array(item),
    updatedItems: fc.array(item),
    removedItemIds: fc.array(id),
    orderedItemIds: fc.array(id),
  });

  fc.assert(
    fc.property(changesArbitrary, (changes) => {
      const items = applyChecklistChanges(ITEMS, changes, AUTHOR);
      expect(applyChecklistChanges(items, changes, AUTHOR)).toEqual(items);
    }),
    { seed: 1 },
  );
});
