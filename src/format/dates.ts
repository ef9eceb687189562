import { format } from 'date-fns/format';
import { isThisYear } from 'date-fns/isThisYear';

import type { Timestamp } from '@/domain/types';

// Every date is in the phone's time zone.

/** Returns "22 May", with the year unless it is the current one. */
export function formatShortDate(timestamp: Timestamp): string {
  return format(timestamp, isThisYear(timestamp) ? 'd MMM' : 'd MMM ’yy');
}

/** Returns "22 May", for a label too narrow for a year. */
export function formatDayAndMonth(timestamp: Timestamp): string {
  return format(timestamp, 'd MMM');
}

/** Returns "Sat 22 May", with the year unless it is the current one. */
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
