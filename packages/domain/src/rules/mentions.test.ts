import { expect, it } from 'vitest';
import { resolveMentions, suggestMentions } from './mentions';

const CANDIDATES = [
  { type: 'group', id: 'site', name: 'Site' },
  { type: 'group', id: 'office', name: 'Site office' },
  { type: 'user', id: 'first', name: 'Jörg Müller' },
  { type: 'user', id: 'second', name: 'Jörg Müller' },
];

it.each([
  ['@Site check', ['site']],
  ['(@site office)', ['office']],
  ['@Sitemap', []],
  ['mail@Site.example', []],
  ['@jörg müller, @Site', ['first', 'second', 'site']],
])('reads "%s" as %j', (body, expectedIds) => {
  expect(resolveMentions(body, [], CANDIDATES).map(({ id }) => id)).toEqual(expectedIds);
});

it('takes only the picked one of two equal names', () => {
  expect(resolveMentions('@Jörg Müller', [{ type: 'user', id: 'second' }], CANDIDATES)).toEqual([
    { type: 'user', id: 'second' },
  ]);
});

it('suggests by the start of any word of a name', () => {
  expect(suggestMentions('Hi @mue', 7, CANDIDATES)).toMatchObject({
    start: 3,
    candidates: [{ id: 'first' }, { id: 'second' }],
  });
});
