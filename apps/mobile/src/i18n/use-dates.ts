import { DEFAULT_TIME_ZONE, getLocalDate, shiftDate } from '@project-documentation/domain';
import { formatDate, formatDateTime } from '@project-documentation/translations';
import { differenceInCalendarDays } from 'date-fns/differenceInCalendarDays';
import { lightFormat } from 'date-fns/lightFormat';
import { useTranslation } from 'react-i18next';
import { useDependencies, useManifest } from '../runtime/hooks';
import { useLanguage } from './use-language';

interface Dates {
  /** Today's yyyy-mm-dd date in the company's time zone. */
  currentDate: string;
  timeZone: string;
  /** "Today", "Yesterday", or the date with its weekday. */
  formatDay: (date: string) => string;
  /** "Today, 14:05", or the date in place of "Today". */
  formatTime: (timestamp: string) => string;
}

export function useDates(): Dates {
  const { t } = useTranslation();
  const language = useLanguage();
  const currentTime = new Date(useDependencies().clock.getTime());
  const timeZone = useManifest()?.company.timeZone ?? DEFAULT_TIME_ZONE;
  const currentDate = getLocalDate(currentTime, timeZone);
  const dayNames = [t('today'), t('yesterday')];
  return {
    currentDate,
    timeZone,
    formatDay: (date) =>
      dayNames[[currentDate, shiftDate(currentDate, -1)].indexOf(date)] ?? formatDate(date, language, 'full'),
    formatTime: (timestamp) => {
      const dayName = dayNames[differenceInCalendarDays(currentTime, timestamp)];
      return dayName ? `${dayName}, ${lightFormat(timestamp, 'HH:mm')}` : formatDateTime(timestamp, language);
    },
  };
}
