import { useSnapshot } from '@/src/context/SnapshotContext';
import { getSummaryText } from '@/src/lib/reading';
import type { TimerSource } from '@/src/lib/timerSource';

/** The source's live value as a bare string, so that the Text around it does not render again. */
export function SummaryText({ source }: { source: TimerSource }): string {
  return useSnapshot((snapshot) => getSummaryText(snapshot, source));
}
