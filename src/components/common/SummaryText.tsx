import { useSnapshot } from '@/src/context/SnapshotContext';
import { getSummaryText } from '@/src/lib/reading';
import type { TimerSource } from '@/src/lib/timerSource';

/** The source's live value in whole seconds, for use inside a Text. */
export function SummaryText({ source }: { source: TimerSource }): string {
  return useSnapshot((snapshot) => getSummaryText(snapshot, source));
}
