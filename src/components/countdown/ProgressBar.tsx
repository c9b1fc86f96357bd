import { LinearGradient } from 'expo-linear-gradient';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { useSnapshot } from '@/src/context/SnapshotContext';
import { getProgressFraction } from '@/src/lib/countdownStatus';
import { COLORS } from '@/src/theme/colors';

const HEIGHT = 6;

export function ProgressBar({ colors }: { colors: [string, string] }): ReactElement {
  // Rounded to 0.1%, which is under one point, so that a long countdown seldom renders it.
  const percent = useSnapshot(
    ({ countdown, nowEpochMs }) =>
      Math.ceil(getProgressFraction(countdown, nowEpochMs) * 1000) / 10,
  );
  return (
    <View aria-hidden style={styles.track}>
      <LinearGradient
        colors={colors}
        start={{ x: 0, y: 0 }}
        end={{ x: 1, y: 0 }}
        style={[styles.fill, { width: `${percent}%` }]}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  track: { height: HEIGHT, borderRadius: HEIGHT / 2, backgroundColor: COLORS.controlBorder },
  fill: { height: HEIGHT, borderRadius: HEIGHT / 2 },
});
