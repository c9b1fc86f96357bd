import { addMinutes } from 'date-fns/addMinutes';
import { format } from 'date-fns/format';

import { MINUTE_MS, roundUpToSecond } from './duration';
import { padTwoDigits } from './durationFormat';
import { roundDown } from './math';

const MINUTES_PER_DAY = 24 * 60;
const SUGGESTION_STEP_MS = 5 * MINUTE_MS;

export interface ClockParts {
  hours: number;
  minutes: number;
}

export function parseTargetClock(targetClock: string): ClockParts {
  return { hours: Number(targetClock.slice(0, 2)), minutes: Number(targetClock.slice(3)) };
}

export function formatTargetClock({ hours, minutes }: ClockParts): string {
  return `${padTwoDigits(hours)}:${padTwoDigits(minutes)}`;
}

/** Counts local days that begin at `clock`. The result is whole when the local time equals it. */
function getLocalDayCount(date: Date, clock: ClockParts): number {
  const localMinutes = date.getTime() / MINUTE_MS - date.getTimezoneOffset();
  return (localMinutes - clock.hours * 60 - clock.minutes) / MINUTES_PER_DAY;
}

/**
 * Returns the first minute after nowEpochMs at which the local clock reaches targetClock ("HH:MM").
 * It scans minute by minute, because daylight saving can skip a clock time or repeat it.
 */
export function resolveTargetEpochMs(targetClock: string, nowEpochMs: number): number {
  const clock = parseTargetClock(targetClock);
  let date = new Date(roundDown(nowEpochMs, MINUTE_MS));
  while (true) {
    const previousDayCount = getLocalDayCount(date, clock);
    date = addMinutes(date, 1);
    const dayCount = getLocalDayCount(date, clock);
    const hasSkippedTarget = Math.floor(dayCount) > Math.floor(previousDayCount);
    if (Number.isInteger(dayCount) || hasSkippedTarget) return date.getTime();
  }
}

export function getTargetDurationMs(targetEpochMs: number, nowEpochMs: number): number {
  return roundUpToSecond(targetEpochMs - nowEpochMs);
}

/** Returns the next multiple of five minutes, as the picker's initial value. */
export function suggestTargetClock(nowEpochMs: number): string {
  return format(roundDown(nowEpochMs, SUGGESTION_STEP_MS) + SUGGESTION_STEP_MS, 'HH:mm');
}
