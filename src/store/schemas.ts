/** Checks the type, range and state consistency of each stored record. */
import * as v from 'valibot';

import { joinDuration, MAX_DURATION_MS } from '@/src/lib/duration';
import { normalizeLabel } from '@/src/lib/label';
import {
  ACCENT_COLORS,
  CLOCK_FORMATS,
  type Countdown,
  COUNTDOWN_FORMATS,
  PAGE_NAMES,
  RUN_TIMER_IDS,
  type RunTimer,
  type RunTimerId,
  type Settings,
} from '@/src/lib/records';
import { UNIT_MAXIMUMS } from '@/src/lib/units';

/** The end of the year 9999. It bounds epochs, and durations that have no limit of their own. */
const MAX_EPOCH_MS = 253_402_300_799_999;

const millisecondsSchema = v.pipe(v.number(), v.minValue(0), v.maxValue(MAX_EPOCH_MS));
const epochSchema = v.nullable(millisecondsSchema);

function createUnitSchema(maximum: number): v.GenericSchema<number> {
  return v.pipe(v.number(), v.integer(), v.minValue(0), v.maxValue(maximum));
}

export const settingsSchema: v.GenericSchema<Settings> = v.object({
  accentColor: v.picklist(ACCENT_COLORS),
  clockFormat: v.picklist(CLOCK_FORMATS),
  lastPage: v.picklist(PAGE_NAMES),
  lastRunTab: v.picklist(RUN_TIMER_IDS),
  countdownFormat: v.picklist(COUNTDOWN_FORMATS),
});

export function createRunTimerSchema(id: RunTimerId): v.GenericSchema<RunTimer> {
  return v.pipe(
    v.object({
      id: v.literal(id),
      label: v.pipe(
        v.string(),
        v.check((label) => label === normalizeLabel(label, id)),
      ),
      state: v.picklist(['stopped', 'running']),
      accumulatedMs: millisecondsSchema,
      startedAtEpochMs: epochSchema,
    }),
    v.check((timer) => (timer.state === 'running') === (timer.startedAtEpochMs !== null)),
  );
}

function hasConsistentState(countdown: Countdown): boolean {
  const { state, originalMs, remainingMsAtPause, startedAtEpochMs, zeroAtEpochMs } = countdown;
  const isStopped = startedAtEpochMs === null;
  if (state === 'idle') return isStopped && remainingMsAtPause === originalMs;
  if (originalMs === 0) return false;
  switch (state) {
    case 'running':
      return !isStopped && zeroAtEpochMs !== null;
    case 'paused':
      return isStopped && remainingMsAtPause > 0 && remainingMsAtPause <= MAX_DURATION_MS;
    case 'countingUp':
      return isStopped || zeroAtEpochMs !== null;
  }
}

function hasConsistentSetValue({ originalMs, setH, setM, setS }: Countdown): boolean {
  return originalMs === joinDuration({ hours: setH, minutes: setM, seconds: setS });
}

function hasConsistentTarget({ targetClock, targetEpochMs }: Countdown): boolean {
  return (targetClock === null) === (targetEpochMs === null);
}

export const countdownSchema: v.GenericSchema<Countdown> = v.pipe(
  v.object({
    originalMs: millisecondsSchema,
    remainingMsAtPause: millisecondsSchema,
    state: v.picklist(['idle', 'running', 'paused', 'countingUp']),
    startedAtEpochMs: epochSchema,
    zeroAtEpochMs: epochSchema,
    targetClock: v.nullable(v.pipe(v.string(), v.regex(/^([01]\d|2[0-3]):[0-5]\d$/))),
    targetEpochMs: epochSchema,
    setH: createUnitSchema(UNIT_MAXIMUMS.hours),
    setM: createUnitSchema(UNIT_MAXIMUMS.minutes),
    setS: createUnitSchema(UNIT_MAXIMUMS.seconds),
  }),
  v.check(hasConsistentState),
  v.check(hasConsistentSetValue),
  v.check(hasConsistentTarget),
);
