import { describe, expect, it } from 'vitest';
import { getDiaryDateAfterEdit } from './diary-date';

const buildOperations = (value) => [{ type: 'formAnswer' as const, fieldId: 'date', value }];

describe('getDiaryDateAfterEdit', () => {
  it('follows the answered date', () => {
    expect(getDiaryDateAfterEdit('2026-03-02', buildOperations('2026-03-01'))).toBe('2026-03-01');
  });

  it('keeps the date when the answer is cleared', () => {
    expect(getDiaryDateAfterEdit('2026-03-02', buildOperations(null))).toBe('2026-03-02');
  });

  it('gives no date to a form that is no daily site report', () => {
    expect(getDiaryDateAfterEdit(null, buildOperations('2026-03-01'))).toBeNull();
  });
});
