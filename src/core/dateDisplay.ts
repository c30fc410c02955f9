import { DateTime } from 'luxon';

import type { DateFormat } from './expiry';

const PATTERNS: Record<DateFormat, string> = {
  iso: 'yyyy-MM-dd',
  dmy: 'dd/MM/yyyy',
  mdy: 'MM/dd/yyyy',
};

// Fixed, so that the phone's locale changes neither the digits nor the calendar.
const LOCALE = { locale: 'en-US' };

export function formatDay(day: string, format: DateFormat): string {
  return DateTime.fromISO(day, LOCALE).toFormat(PATTERNS[format]);
}

export function formatMoment(instant: string, format: DateFormat): string {
  return DateTime.fromISO(instant, LOCALE).toFormat(`${PATTERNS[format]} HH:mm`);
}

/** "4 March 2026": the one spelling that cannot be misread. */
export function spellDay(day: string): string {
  return DateTime.fromISO(day, LOCALE).toFormat('d MMMM yyyy');
}
