import {
  HOUR_MS,
  MAX_DURATION_MS,
  roundUpToSecond,
  SECOND_MS,
  splitDuration,
  TENTH_MS,
} from './duration';
import type { CountdownFormat } from './records';

// The worklet directives let the timecode display call these functions on the UI thread.

/** Slightly more than 1000 / 30, so that the frame number stays within 00–29. */
const FRAME_MS = 33.34;
const OVERFLOW_MS = MAX_DURATION_MS + SECOND_MS;

export function padTwoDigits(value: number): string {
  'worklet';
  return String(value).padStart(2, '0');
}

function formatDigits(durationMs: number, format: CountdownFormat): string {
  'worklet';
  const { hours, minutes, seconds } = splitDuration(durationMs);
  const hms = `${padTwoDigits(hours)}:${padTwoDigits(minutes)}:${padTwoDigits(seconds)}`;
  switch (format) {
    case 'hms':
      return hms;
    case 'timecode':
      return `${hms}:${padTwoDigits(Math.floor((durationMs % SECOND_MS) / FRAME_MS))}`;
    case 'ms':
      return `${padTwoDigits(hours * 60 + minutes)}:${padTwoDigits(seconds)}`;
    case 'seconds':
      return String(Math.floor(durationMs / SECOND_MS));
  }
}

/** Rounds durationMs down. From 100 hours, returns the format's maximum followed by "+". */
export function formatDuration(durationMs: number, format: CountdownFormat): string {
  'worklet';
  return durationMs < OVERFLOW_MS
    ? formatDigits(durationMs, format)
    : `${formatDigits(OVERFLOW_MS - 1, format)}+`;
}

/**
 * At remainingMs <= 0, returns the overtime with a "+" prefix. Above it, the whole-second formats
 * round up, so that remainingMs = 1 displays 00:00:01.
 */
export function formatRemaining(remainingMs: number, format: CountdownFormat): string {
  'worklet';
  if (remainingMs <= 0) {
    return `+${formatDuration(Math.abs(remainingMs), format)}`;
  }
  return formatDuration(format === 'timecode' ? remainingMs : roundUpToSecond(remainingMs), format);
}

/** Returns ".0" to ".9" under one hour, and "" from then on. */
export function formatTenths(elapsedMs: number): string {
  return elapsedMs < HOUR_MS ? `.${Math.floor((elapsedMs % SECOND_MS) / TENTH_MS)}` : '';
}

export function formatQuantity(count: number, singularNoun: string): string {
  return `${count} ${singularNoun}${count === 1 ? '' : 's'}`;
}

/** Returns text for screen readers, such as "1 hour 5 seconds". Rounds durationMs down. */
export function formatSpokenDuration(durationMs: number): string {
  const { hours, minutes, seconds } = splitDuration(durationMs);
  const phrases: string[] = [];
  if (hours > 0) phrases.push(formatQuantity(hours, 'hour'));
  if (minutes > 0) phrases.push(formatQuantity(minutes, 'minute'));
  if (seconds > 0 || phrases.length === 0) phrases.push(formatQuantity(seconds, 'second'));
  return phrases.join(' ');
}
