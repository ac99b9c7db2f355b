export const DEFAULT_TIME_ZONE = 'Europe/Berlin';

const formatsByTimeZone = new Map<string, Intl.DateTimeFormat>();

function getDateFormat(timeZone: string): Intl.DateTimeFormat {
  let format = formatsByTimeZone.get(timeZone);
  if (!format) {
    format = new Intl.DateTimeFormat('en-US', { timeZone, year: 'numeric', month: '2-digit', day: '2-digit' });
    formatsByTimeZone.set(timeZone, format);
  }
  return format;
}

/** Returns the yyyy-mm-dd date of an instant in an IANA time zone. */
export function getLocalDate(instant: string | Date, timeZone: string): string {
  return getDateFormat(timeZone)
    .format(new Date(instant))
    .replace(/(\d+)\/(\d+)\/(\d+)/, '$3-$1-$2');
}

export function isValidTimeZone(timeZone: string): boolean {
  try {
    new Intl.DateTimeFormat('en-US', { timeZone });
    return /^[A-Za-z]/.test(timeZone);
  } catch {
    return false;
  }
}
