import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Card } from '@/src/components/common/Card';
import { FullscreenButton } from '@/src/components/common/FullscreenButton';
import { StateChip } from '@/src/components/common/StateChip';
import { Statistic, StatisticsRow } from '@/src/components/common/StatisticsRow';
import { useLayout } from '@/src/context/LayoutContext';
import { useAccent, useAppState } from '@/src/context/RuntimeContext';
import { useSnapshot } from '@/src/context/SnapshotContext';
import { useOpenFullscreen } from '@/src/hooks/useAppNavigation';
import { getCountdownEnd } from '@/src/lib/countdownEnd';
import { isCountdownLive } from '@/src/lib/countdownStatus';
import { MINUTE_MS } from '@/src/lib/duration';
import { formatDuration } from '@/src/lib/durationFormat';
import { getStateName, getTone } from '@/src/lib/reading';
import { applyOpacity, COLORS, TONE_COLORS } from '@/src/theme/colors';
import { MIN_TOUCH_SIZE } from '@/src/theme/sizes';

import { AdjustButton } from './AdjustButton';
import { CountdownDigits } from './CountdownDigits';
import { FormatButton } from './FormatButton';
import { ProgressBar } from './ProgressBar';

export function CountdownCard(): ReactElement {
  const accent = useAccent();
  const { density, gap } = useLayout();
  const openFullscreen = useOpenFullscreen('countdown');
  const stateName = useAppState((records) => getStateName(records, 'countdown'));
  const isLive = useAppState(({ countdown }) => isCountdownLive(countdown));
  const tone = useSnapshot((snapshot) => getTone(snapshot, 'countdown'));
  const alertColor = tone === 'warning' || tone === 'overtime' ? TONE_COLORS[tone] : undefined;
  const stateColor = alertColor ?? accent.color;
  const isCompact = density === 'compact';
  const formatButton = <FormatButton color={stateColor} />;

  return (
    <Card style={[styles.card, tone === 'overtime' && styles.overtimeCard]}>
      <View style={styles.row}>
        <StateChip title={stateName} color={isLive ? stateColor : undefined} />
        <FullscreenButton onPress={openFullscreen} />
      </View>
      <CountdownDigits caption={isCompact ? null : formatButton} onPress={openFullscreen} />
      <View style={{ gap: isCompact ? 6 : gap }}>
        <View style={[styles.row, styles.adjustRow, !isLive && styles.centeredRow]}>
          {isLive && <AdjustButton deltaMs={-MINUTE_MS} />}
          {isCompact && formatButton}
          {isLive && <AdjustButton deltaMs={MINUTE_MS} />}
        </View>
        <ProgressBar colors={alertColor ? [alertColor, alertColor] : [accent.color, accent.tint]} />
        <CountdownStatistics />
      </View>
    </Card>
  );
}

function CountdownStatistics(): ReactElement {
  const originalMs = useAppState(({ countdown }) => countdown.originalMs);
  const end = useSnapshot(getCountdownEnd);
  return (
    <StatisticsRow>
      <Statistic
        value={originalMs > 0 ? formatDuration(originalMs, 'hms') : '–'}
        caption="Set for"
      />
      <Statistic {...end} />
    </StatisticsRow>
  );
}

const styles = StyleSheet.create({
  card: { flex: 1 },
  overtimeCard: {
    borderColor: applyOpacity(COLORS.overtime, 0.36),
    backgroundColor: COLORS.overtimeCard,
  },
  row: { flexDirection: 'row', alignItems: 'center', justifyContent: 'space-between' },
  // The row keeps its height when its buttons are hidden, so that Start does not move the digits.
  adjustRow: { height: MIN_TOUCH_SIZE },
  centeredRow: { justifyContent: 'center' },
});
