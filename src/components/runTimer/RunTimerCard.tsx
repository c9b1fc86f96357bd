import { type ReactElement, useMemo } from 'react';
import { StyleSheet, View } from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';

import { AppText } from '@/src/components/common/AppText';
import { Card } from '@/src/components/common/Card';
import { FullscreenButton } from '@/src/components/common/FullscreenButton';
import { SecondsRing } from '@/src/components/common/SecondsRing';
import { StateChip } from '@/src/components/common/StateChip';
import { TimerDisplay } from '@/src/components/common/TimerDisplay';
import type { SwipeTrack } from '@/src/context/PagerContext';
import { useAccent, useAppState } from '@/src/context/RuntimeContext';
import { SnapshotProvider } from '@/src/context/SnapshotContext';
import { useOpenFullscreen } from '@/src/hooks/useAppNavigation';
import { useRunCardSwipe } from '@/src/hooks/useRunCardSwipe';
import { formatClockTime } from '@/src/lib/clockFormat';
import { getStateName } from '@/src/lib/reading';
import type { RunTimerId } from '@/src/lib/records';
import { RUN_SOURCES } from '@/src/lib/timerSource';
import { COLORS } from '@/src/theme/colors';

export function RunTimerCard({
  id,
  cardTrack,
}: {
  id: RunTimerId;
  cardTrack: SwipeTrack;
}): ReactElement {
  const source = RUN_SOURCES[id];
  const accent = useAccent();
  const { label, state, startedAtEpochMs } = useAppState(({ runTimers }) => runTimers[id]);
  const stateName = useAppState((records) => getStateName(records, source));
  const otherLabel = useAppState(({ runTimers }) => runTimers[id === 'A' ? 'B' : 'A'].label);
  const clockFormat = useAppState(({ settings }) => settings.clockFormat);
  const swipe = useRunCardSwipe(id, cardTrack);
  const openFullscreen = useOpenFullscreen(source);
  const sources = useMemo(() => [source], [source]);
  const footerText =
    startedAtEpochMs === null
      ? `Swipe for ${otherLabel}`
      : `Running since ${formatClockTime(startedAtEpochMs, clockFormat)}`;

  return (
    <GestureDetector gesture={swipe}>
      <Card collapsable={false} style={styles.card}>
        <View style={styles.row}>
          <AppText variant="label" color={accent.color} numberOfLines={1} style={styles.text}>
            {label}
          </AppText>
          <StateChip title={stateName} color={state === 'running' ? accent.color : undefined} />
        </View>
        <SnapshotProvider sources={sources} showsTenths>
          <SecondsRing source={source}>
            {(digitsBox) => (
              <TimerDisplay
                source={source}
                box={digitsBox}
                testID={`run-display-${id}`}
                pressHint="Opens fullscreen"
                onPress={openFullscreen}
              />
            )}
          </SecondsRing>
        </SnapshotProvider>
        <View style={styles.row}>
          <AppText
            variant="caption"
            color={COLORS.secondaryText}
            numberOfLines={1}
            style={styles.text}
          >
            {footerText}
          </AppText>
          <FullscreenButton onPress={openFullscreen} />
        </View>
      </Card>
    </GestureDetector>
  );
}

const styles = StyleSheet.create({
  card: { flex: 1, gap: 4 },
  row: { flexDirection: 'row', alignItems: 'center', gap: 16 },
  text: { flex: 1 },
});
