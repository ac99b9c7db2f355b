import { expect, it } from 'vitest';
import { selectRange } from './selection';

const ORDERED_IDS = ['a', 'b', 'c', 'd'];

it('selects a range backwards from the anchor', () => {
  expect(selectRange({ ids: ['d'], anchorId: 'd' }, 'b', ORDERED_IDS).ids.sort()).toEqual(['b', 'c', 'd']);
});

it('selects one memo when the anchor has left the list', () => {
  expect(selectRange({ ids: [], anchorId: 'x' }, 'c', ORDERED_IDS).ids).toEqual(['c']);
});
