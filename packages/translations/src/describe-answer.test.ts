import { describe, expect, it } from 'vitest';
import { describeAnswer } from './describe-answer';

const columns = [
  { id: 'firm', type: 'text', label: 'Firma' },
  { id: 'headcount', type: 'number', label: 'Personen' },
];

describe('describeAnswer', () => {
  it.each([
    [{ type: 'number', unit: 'm²' }, 1250.5, '1.250,5 m²'],
    [{ type: 'number' }, 0, '0'],
    [{ type: 'yesNo' }, 'notApplicable', 'Entfällt'],
    [{ type: 'text' }, 'yes', 'yes'],
    [{ type: 'multipleChoice' }, ['Regen', 'Frost'], 'Regen, Frost'],
    [{ type: 'rows', columns }, [{ firm: 'Nord', headcount: 3 }, { firm: 'Süd' }], 'Nord · Personen: 3\nSüd'],
  ])('describes the answer to %j', (field, answer, expectedText) => {
    expect(describeAnswer(field, answer, 'de')).toBe(expectedText);
  });
});
