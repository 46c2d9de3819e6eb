import { differenceInCalendarDays } from 'date-fns/differenceInCalendarDays';
import { format } from 'date-fns/format';
import { isSameYear } from 'date-fns/isSameYear';

/** Returns "Today", "Yesterday", "4 Jan" or, for another year, "28 Dec 2026". */
export function formatModifiedDate(date: Date, now: Date): string {
  switch (differenceInCalendarDays(now, date)) {
    case 0:
      return 'Today';
    case 1:
      return 'Yesterday';
    default:
      return format(date, isSameYear(date, now) ? 'd MMM' : 'd MMM yyyy');
  }
}
