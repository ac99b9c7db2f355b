import { addDays } from 'date-fns/addDays';
import { addMonths } from 'date-fns/addMonths';
import { eachWeekOfInterval } from 'date-fns/eachWeekOfInterval';
import { endOfMonth } from 'date-fns/endOfMonth';
import { isSunday } from 'date-fns/isSunday';
import { lightFormat } from 'date-fns/lightFormat';
import { parseISO } from 'date-fns/parseISO';
import type { DiaryDay } from '../schemas/reports';

// A date is yyyy-mm-dd and a month is yyyy-mm. Neither has a time zone.
const formatIsoDate = (date: Date): string => lightFormat(date, 'yyyy-MM-dd');

export function shiftDate(date: string, dayCount: number): string {
  return formatIsoDate(addDays(parseISO(date), dayCount));
}

export function shiftMonth(month: string, monthCount: number): string {
  return lightFormat(addMonths(parseISO(month), monthCount), 'yyyy-MM');
}

export function getMonthRange(month: string): { fromDate: string; toDate: string } {
  return { fromDate: `${month}-01`, toDate: formatIsoDate(endOfMonth(parseISO(month))) };
}

/** The weeks of a month from Monday to Sunday. Days of other months are null. */
export function listMonthWeeks(month: string): (string | null)[][] {
  const start = parseISO(month);
  return eachWeekOfInterval({ start, end: endOfMonth(start) }, { weekStartsOn: 1 }).map((monday) =>
    Array.from({ length: 7 }, (_value, index) => {
      const date = formatIsoDate(addDays(monday, index));
      return date.startsWith(month) ? date : null;
    }),
  );
}

/** Monday to Saturday, as German building contracts count them. */
export function isWorkingDay(date: string): boolean {
  return !isSunday(parseISO(date));
}

export type DiaryDayState = 'reported' | 'missing' | 'none';

export function getDiaryDayState(day: DiaryDay | undefined): DiaryDayState {
  if (!day) return 'none';
  if (day.reportMemoIds.length > 0) return 'reported';
  return day.memoCount > 0 && isWorkingDay(day.date) ? 'missing' : 'none';
}
