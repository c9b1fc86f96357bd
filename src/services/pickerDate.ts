import { formatTargetClock, parseTargetClock } from '@/src/lib/targetTime';

/** The native pickers work on a Date. In UTC, no clock time is skipped by daylight saving. */
export const PICKER_TIME_ZONE = 'UTC';

export function toPickerDate(targetClock: string): Date {
  const { hours, minutes } = parseTargetClock(targetClock);
  return new Date(Date.UTC(2020, 0, 15, hours, minutes));
}

export function fromPickerDate(date: Date): string {
  return formatTargetClock({ hours: date.getUTCHours(), minutes: date.getUTCMinutes() });
}
