export const TENTH_MS = 100;
export const SECOND_MS = 1_000;
export const MINUTE_MS = 60_000;
export const HOUR_MS = 3_600_000;

/** 99:59:59, the longest duration that can be set or displayed. */
export const MAX_DURATION_MS = 100 * HOUR_MS - SECOND_MS;

export interface DurationParts {
  hours: number;
  minutes: number;
  seconds: number;
}

/** Rounds durationMs down to whole seconds. */
export function splitDuration(durationMs: number): DurationParts {
  'worklet';
  return {
    hours: Math.floor(durationMs / HOUR_MS),
    minutes: Math.floor(durationMs / MINUTE_MS) % 60,
    seconds: Math.floor(durationMs / SECOND_MS) % 60,
  };
}

export function joinDuration({ hours, minutes, seconds }: DurationParts): number {
  return hours * HOUR_MS + minutes * MINUTE_MS + seconds * SECOND_MS;
}

export function roundUpToSecond(durationMs: number): number {
  'worklet';
  return Math.ceil(durationMs / SECOND_MS) * SECOND_MS;
}
