import { type ReactElement, useMemo } from 'react';

import { Card } from '@/src/components/common/Card';
import { Statistic, StatisticsRow } from '@/src/components/common/StatisticsRow';
import { useSnapshot } from '@/src/context/SnapshotContext';
import { formatClockMinute, formatRelativeDay } from '@/src/lib/clockFormat';
import { MINUTE_MS } from '@/src/lib/duration';
import { formatDuration } from '@/src/lib/durationFormat';
import { roundDown } from '@/src/lib/math';
import { getTargetDurationMs, resolveTargetEpochMs } from '@/src/lib/targetTime';

/** Shows what Set would load for targetClock at this moment. */
export function TargetPreview({ targetClock }: { targetClock: string }): ReactElement {
  const minuteEpochMs = useSnapshot(({ nowEpochMs }) => roundDown(nowEpochMs, MINUTE_MS));
  const targetEpochMs = useMemo(
    () => resolveTargetEpochMs(targetClock, minuteEpochMs),
    [targetClock, minuteEpochMs],
  );
  const { time, isToday, duration } = useSnapshot(({ settings, nowEpochMs }) => ({
    time: formatClockMinute(targetEpochMs, settings.clockFormat),
    isToday: formatRelativeDay(targetEpochMs, nowEpochMs) === 'today',
    duration: formatDuration(getTargetDurationMs(targetEpochMs, nowEpochMs), 'hms'),
  }));

  return (
    <Card>
      <StatisticsRow>
        <Statistic value={time} caption={isToday ? 'Today' : 'Tomorrow'} />
        <Statistic value={duration} caption="From now" />
      </StatisticsRow>
    </Card>
  );
}
