import { formatClockMinute, formatClockTime, formatRelativeDay } from './clockFormat';
import { isCountdownLive } from './countdownStatus';
import type { Snapshot } from './reading';

export interface CountdownEnd {
  value: string;
  caption: string;
}

/** Returns the clock time at which the countdown reaches zero, with the day unless it is today. */
export function getCountdownEnd({ countdown, settings, nowEpochMs }: Snapshot): CountdownEnd {
  const appendDay = (caption: string, epochMs: number): string => {
    const day = formatRelativeDay(epochMs, nowEpochMs);
    return day === 'today' ? caption : `${caption} · ${day}`;
  };
  if (countdown.targetEpochMs !== null) {
    return {
      value: formatClockMinute(countdown.targetEpochMs, settings.clockFormat),
      caption: appendDay('Target', countdown.targetEpochMs),
    };
  }
  if (!isCountdownLive(countdown)) return { value: '–', caption: 'Ends at' };
  return {
    value: formatClockTime(countdown.zeroAtEpochMs, settings.clockFormat),
    caption: appendDay(
      countdown.state === 'running' ? 'Ends at' : 'Ended at',
      countdown.zeroAtEpochMs,
    ),
  };
}
