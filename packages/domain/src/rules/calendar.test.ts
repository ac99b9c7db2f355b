import { describe, expect, it } from 'vitest';
import { getDiaryDayState, getMonthRange, listMonthWeeks, shiftDate, shiftMonth } from './calendar';

describe('calendar', () => {
  it('shifts a date across the change to summer time', () => {
    expect(shiftDate('2026-03-20', 30)).toBe('2026-04-19');
  });

  it('shifts a month across the turn of the year', () => {
    expect(shiftMonth('2026-01', -1)).toBe('2025-12');
  });

  it('ends February of a leap year on the 29th', () => {
    expect(getMonthRange('2028-02')).toEqual({ fromDate: '2028-02-01', toDate: '2028-02-29' });
  });

  it('starts each week on Monday', () => {
    expect(listMonthWeeks('2026-03')[0]).toEqual([null, null, null, null, null, null, '2026-03-01']);
  });

  it.each([
    ['a Saturday with memos', { date: '2026-03-07', memoCount: 2, reportMemoIds: [] }, 'missing'],
    ['a Sunday with memos', { date: '2026-03-08', memoCount: 2, reportMemoIds: [] }, 'none'],
    ['a day with a report', { date: '2026-03-09', memoCount: 0, reportMemoIds: ['a'] }, 'reported'],
    ['a day without memos', undefined, 'none'],
  ])('classifies %s', (_title, day, expectedState) => {
    expect(getDiaryDayState(day)).toBe(expectedState);
  });
});
