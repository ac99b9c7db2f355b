import { expect, it } from 'vitest';
import { normalizeText, splitFileName, truncateText } from './text';

it.each([
  [' Mu\u0308ller\r\nSohn\u00a0', 'Müller\nSohn'],
  ['a\0b', 'ab'],
  ['😀\ud83d', '😀\ufffd'],
])('normalizes %j to %j', (text, expectedText) => {
  expect(normalizeText(text)).toBe(expectedText);
});

it('truncates without splitting an emoji', () => {
  expect(truncateText('😀😀😀', 2)).toBe('😀😀');
});

it.each([
  ['Plan.v2.PDF', 'Plan.v2', 'pdf'],
  ['Stand 01.03.2027', 'Stand 01.03.2027', ''],
  ['.hidden', '.hidden', ''],
])('splits the file name %s', (fileName, baseName, extension) => {
  expect(splitFileName(fileName)).toEqual({ baseName, extension });
});
