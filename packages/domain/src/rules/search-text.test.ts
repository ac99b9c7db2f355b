import fc from 'fast-check';
import { expect, it } from 'vitest';
import { buildSearchText, buildSnippet, findMatchRanges, parseSearchTerms } from './search-text';

const isMatch = (query, text) => parseSearchTerms(query).every((term) => buildSearchText([text]).includes(term));

it.each([
  ['rinne', 'Dachrinne'],
  ['mueller', 'Müller'],
  ['Müller', 'MUELLER'],
  ['muller', 'Mu\u0308ller'],
  ['strasse', 'Hauptstraße'],
  ['Türen', 'Haustür'],
  ['Mängel', 'Mangel'],
  ['Risse', 'Putzriss'],
  ['yilmaz', 'Yılmaz'],
  ['din 4102', 'DIN-4102'],
])('finds "%s" in "%s"', (query, text) => {
  expect(isMatch(query, text)).toBe(true);
});

it('matches a term of two characters only as a whole word', () => {
  expect([isMatch('og', '1. OG'), isMatch('og', 'Bogen')]).toEqual([true, false]);
});

it('finds every text by itself', () => {
  fc.assert(
    fc.property(fc.string({ unit: 'grapheme' }), (text) => isMatch(text, text)),
    { seed: 1 },
  );
});

it('highlights the word as it was typed', () => {
  expect(findMatchRanges('Die Hauptstraße 5', parseSearchTerms('strasse'))).toEqual([{ start: 4, end: 15 }]);
});

it('cuts a snippet at word boundaries', () => {
  const text = `${'before '.repeat(20)}Dachrinne${' after'.repeat(20)}`;

  expect(buildSnippet(['other', text], parseSearchTerms('rinne'))).toMatch(/^…(before )+Dachrinne( after)+…$/);
});
