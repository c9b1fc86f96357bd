/** Derives what a display shows from the records and the current time. */
import { type DisplayText, formatClockParts, formatClockTime } from './clockFormat';
import {
  type CountdownStatus,
  getCountdownStatus,
  getRemainingMs,
  isCountdownSet,
  isInLastMinute,
} from './countdownStatus';
import { roundUpToSecond, splitDuration } from './duration';
import {
  formatDuration,
  formatRemaining,
  formatSpokenDuration,
  formatTenths,
} from './durationFormat';
import type { Countdown, CountdownFormat, Records } from './records';
import { getElapsedMs } from './runTimer';
import { getRunTimerId, type TimerSource } from './timerSource';

/** The records and the time at which they were read. */
export interface Snapshot extends Records {
  nowEpochMs: number;
}

export type Tone = 'normal' | 'inactive' | 'warning' | 'overtime';

const COUNTDOWN_STATUS_NAMES: Record<CountdownStatus, string> = {
  notSet: 'Not set',
  ready: 'Ready',
  running: 'Running',
  paused: 'Paused',
  overtime: 'Overtime',
  frozen: 'Overtime stopped',
};

export function formatCountdown(
  countdown: Countdown,
  format: CountdownFormat,
  nowEpochMs: number,
): string {
  return isCountdownSet(countdown)
    ? formatRemaining(getRemainingMs(countdown, nowEpochMs), format)
    : formatDuration(0, format);
}

export function getSourceName(records: Records, source: TimerSource): string {
  if (source === 'tod') return 'Time of Day';
  if (source === 'countdown') return 'Countdown';
  return records.runTimers[getRunTimerId(source)].label;
}

/** Returns the text of a large display: with tenths, and in the countdown's current format. */
export function getDisplayText(snapshot: Snapshot, source: TimerSource): DisplayText {
  const { settings, runTimers, countdown, nowEpochMs } = snapshot;
  if (source === 'tod') return formatClockParts(nowEpochMs, settings.clockFormat);
  if (source === 'countdown') {
    return { digits: formatCountdown(countdown, settings.countdownFormat, nowEpochMs), suffix: '' };
  }
  const elapsedMs = getElapsedMs(runTimers[getRunTimerId(source)], nowEpochMs);
  return { digits: formatDuration(elapsedMs, 'hms'), suffix: formatTenths(elapsedMs) };
}

/** Returns the text of a small display, which is always in whole seconds. */
export function getSummaryText(snapshot: Snapshot, source: TimerSource): string {
  if (source === 'countdown') {
    return formatCountdown(snapshot.countdown, 'hms', snapshot.nowEpochMs);
  }
  const { digits, suffix } = getDisplayText(snapshot, source);
  return source === 'tod' ? digits + suffix : digits;
}

export function getTone({ countdown, nowEpochMs }: Snapshot, source: TimerSource): Tone {
  if (source !== 'countdown') return 'normal';
  if (!isCountdownSet(countdown)) return 'inactive';
  if (countdown.state === 'countingUp') return 'overtime';
  return isInLastMinute(countdown, nowEpochMs) ? 'warning' : 'normal';
}

export function getStateName(records: Records, source: Exclude<TimerSource, 'tod'>): string {
  if (source === 'countdown') return COUNTDOWN_STATUS_NAMES[getCountdownStatus(records.countdown)];
  return records.runTimers[getRunTimerId(source)].state === 'running' ? 'Running' : 'Stopped';
}

/** Returns the source's name, value and state for screen readers. */
export function getSpokenText(snapshot: Snapshot, source: TimerSource): string {
  const { settings, runTimers, countdown, nowEpochMs } = snapshot;
  const name = getSourceName(snapshot, source);
  if (source === 'tod') return `${name}, ${formatClockTime(nowEpochMs, settings.clockFormat)}`;
  const valueMs =
    source === 'countdown'
      ? Math.abs(roundUpToSecond(getRemainingMs(countdown, nowEpochMs)))
      : getElapsedMs(runTimers[getRunTimerId(source)], nowEpochMs);
  return `${name}, ${formatSpokenDuration(valueMs)}, ${getStateName(snapshot, source)}`;
}

/** Returns the source's name, followed by its state when it holds a value and is not counting. */
export function getFullscreenLabel(records: Records, source: TimerSource): string {
  const name = getSourceName(records, source);
  if (source === 'tod') return name;
  if (source === 'countdown') {
    const status = getCountdownStatus(records.countdown);
    if (status === 'ready') return `${name} · Stopped`;
    return status === 'paused' || status === 'frozen' ? `${name} · Paused` : name;
  }
  const timer = records.runTimers[getRunTimerId(source)];
  return timer.state === 'stopped' && timer.accumulatedMs > 0 ? `${name} · Stopped` : name;
}

/** Returns how many of the ring's 60 ticks are lit: none at rest, else up to the current second. */
export function getLitTickCount(
  { runTimers, nowEpochMs }: Snapshot,
  source: Exclude<TimerSource, 'countdown'>,
): number {
  if (source === 'tod') return splitDuration(nowEpochMs).seconds + 1;
  const timer = runTimers[getRunTimerId(source)];
  if (timer.state === 'stopped' && timer.accumulatedMs === 0) return 0;
  return splitDuration(getElapsedMs(timer, nowEpochMs)).seconds + 1;
}
