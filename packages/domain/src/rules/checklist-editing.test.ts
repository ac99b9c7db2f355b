import { describe, expect, it } from 'vitest';
import { buildChecklistChanges } from './checklist-editing';

const [first, second, third] = ['a', 'b', 'c'].map((id) => ({ id, text: id }));
const noChanges = { addedItems: [], updatedItems: [], removedItemIds: [], orderedItemIds: [] };

describe('buildChecklistChanges', () => {
  it('returns null when only a blank item was added', () => {
    expect(buildChecklistChanges([first], [first, { id: 'b', text: ' ' }])).toBeNull();
  });

  it.each([
    ['an appended item', [first, second, third], { addedItems: [third] }],
    ['a changed text', [first, { id: 'b', text: 'B' }], { updatedItems: [{ id: 'b', text: 'B' }] }],
    ['an emptied item', [{ id: 'a', text: '' }, second], { removedItemIds: ['a'] }],
    ['a new order', [second, first], { orderedItemIds: ['b', 'a'] }],
  ])('names only %s', (_title, items, expectedChanges) => {
    expect(buildChecklistChanges([first, second], items)).toEqual({ ...noChanges, ...expectedChanges });
  });
});
