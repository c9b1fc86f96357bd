import { memo, type ReactElement, useCallback } from 'react';
import { StyleSheet, View } from 'react-native';

import { Page } from '@/src/components/pager/Page';
import { PageBody } from '@/src/components/pager/PageBody';
import { SlidingPanel } from '@/src/components/pager/SlidingPanel';
import { RunTimerCard } from '@/src/components/runTimer/RunTimerCard';
import { RunTimerControls } from '@/src/components/runTimer/RunTimerControls';
import { RunTimerTabs } from '@/src/components/runTimer/RunTimerTabs';
import type { SwipeTrack } from '@/src/context/PagerContext';
import { useActions, useAppState } from '@/src/context/RuntimeContext';
import { useSwipeTrack } from '@/src/hooks/useSwipeTrack';
import { getWrappedItem } from '@/src/lib/math';
import { RUN_TIMER_IDS, type RunTimerId } from '@/src/lib/records';
import type { TimerSource } from '@/src/lib/timerSource';

const SOURCES: TimerSource[] = ['tod', 'runA', 'runB'];

export function RunTimeScreen(): ReactElement {
  return (
    <Page name="run" sources={SOURCES}>
      <RunTimerTabs />
      <RunTimerPager />
    </Page>
  );
}

function RunTimerPager(): ReactElement {
  const actions = useActions();
  const selectedId = useAppState((state) => state.settings.lastRunTab);
  const selectCard = useCallback(
    (index: number) => actions.setSetting('lastRunTab', getWrappedItem(RUN_TIMER_IDS, index)),
    [actions],
  );
  const [cardTrack, isMoving] = useSwipeTrack(
    RUN_TIMER_IDS.indexOf(selectedId),
    RUN_TIMER_IDS.length,
    selectCard,
  );

  return (
    <View style={styles.pager}>
      {RUN_TIMER_IDS.map((id, index) => (
        <SlidingPanel
          key={id}
          track={cardTrack}
          index={index}
          isSelected={id === selectedId}
          isTrackMoving={isMoving}
        >
          <RunTimerPanel id={id} cardTrack={cardTrack} />
        </SlidingPanel>
      ))}
    </View>
  );
}

const RunTimerPanel = memo(function RunTimerPanel({
  id,
  cardTrack,
}: {
  id: RunTimerId;
  cardTrack: SwipeTrack;
}): ReactElement {
  return (
    <PageBody
      display={<RunTimerCard id={id} cardTrack={cardTrack} />}
      controls={<RunTimerControls id={id} />}
    />
  );
});

const styles = StyleSheet.create({
  pager: { flex: 1 },
});
