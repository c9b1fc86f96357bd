import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/src/components/common/AppText';
import { SecondsRing } from '@/src/components/common/SecondsRing';
import { TimerDisplay } from '@/src/components/common/TimerDisplay';
import { useAccent } from '@/src/context/RuntimeContext';
import { useSnapshot } from '@/src/context/SnapshotContext';
import { useOpenFullscreen } from '@/src/hooks/useAppNavigation';
import { formatDate } from '@/src/lib/clockFormat';
import { COLORS } from '@/src/theme/colors';

export function ClockDisplay(): ReactElement {
  const accent = useAccent();
  const openFullscreen = useOpenFullscreen('tod');
  const date = useSnapshot(({ nowEpochMs }) => formatDate(nowEpochMs));

  return (
    <SecondsRing source="tod">
      {(digitsBox) => (
        <View style={styles.center}>
          <AppText variant="label" color={accent.color}>
            Local time
          </AppText>
          <TimerDisplay
            source="tod"
            box={digitsBox}
            testID="clock-display"
            pressHint="Opens fullscreen"
            onPress={openFullscreen}
          />
          <AppText variant="body" color={COLORS.secondaryText}>
            {date}
          </AppText>
        </View>
      )}
    </SecondsRing>
  );
}

const styles = StyleSheet.create({
  center: { alignItems: 'center', gap: 6 },
});
