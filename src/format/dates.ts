import { differenceInCalendarMonths } from 'date-fns/differenceInCalendarMonths';
import { format } from 'date-fns/format';

import type { Timestamp } from '@/domain/types';

// Every date is in the phone's time zone.

/** Returns "22 May", with the year if it is 12 or more calendar months ago. */
export function formatShortDate(timestamp: Timestamp): string {
  const isRecent = differenceInCalendarMonths(new Date(), timestamp) < 12;
  return format(timestamp, isRecent ? 'd MMM' : 'd MMM ’yy');
}

/** Returns "22 May", for a label too narrow for a year. */
export function formatDayAndMonth(timestamp: Timestamp): string {
  return format(timestamp, 'd MMM');
}

/** Returns "Sat 22 May", with the year if it is 12 or more calendar months ago. */
export function formatWeekdayDate(timestamp: Timestamp): string {
  return `${format(timestamp, 'EEE')} ${formatShortDate(timestamp)}`;
}

/** Returns "Sat 22 May 2027". */
export function formatMediumDate(timestamp: Timestamp): string {
  return format(timestamp, 'EEE d MMM yyyy');
}

/** Returns "Saturday 22 May 2027". */
export function formatLongDate(timestamp: Timestamp): string {
  return format(timestamp, 'EEEE d MMMM yyyy');
}

export function formatMonth(timestamp: Timestamp): string {
  return format(timestamp, 'MMMM yyyy');
}

export function formatIsoDate(timestamp: Timestamp): string {
  return format(timestamp, 'yyyy-MM-dd');
}
