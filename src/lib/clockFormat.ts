import { differenceInCalendarDays } from 'date-fns/differenceInCalendarDays';
import { format } from 'date-fns/format';
import { lightFormat } from 'date-fns/lightFormat';

import type { ClockFormat } from './records';

export interface DisplayText {
  digits: string;
  /** Drawn smaller after the digits: tenths, " AM", " PM" or "". */
  suffix: string;
}

export function formatClockParts(epochMs: number, clockFormat: ClockFormat): DisplayText {
  return clockFormat === '24h'
    ? { digits: lightFormat(epochMs, 'HH:mm:ss'), suffix: '' }
    : { digits: lightFormat(epochMs, 'h:mm:ss'), suffix: lightFormat(epochMs, ' a') };
}

export function formatClockTime(epochMs: number, clockFormat: ClockFormat): string {
  const { digits, suffix } = formatClockParts(epochMs, clockFormat);
  return digits + suffix;
}

export function formatClockMinute(epochMs: number, clockFormat: ClockFormat): string {
  return lightFormat(epochMs, clockFormat === '24h' ? 'HH:mm' : 'h:mm a');
}

export function formatDate(epochMs: number): string {
  return format(epochMs, 'EEEE d MMMM');
}

/** Returns "today", "tomorrow" or "yesterday", and otherwise a date such as "13 Jan". */
export function formatRelativeDay(epochMs: number, nowEpochMs: number): string {
  switch (differenceInCalendarDays(epochMs, nowEpochMs)) {
    case -1:
      return 'yesterday';
    case 0:
      return 'today';
    case 1:
      return 'tomorrow';
    default:
      return format(epochMs, 'd MMM');
  }
}
