import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { Card } from '@/src/components/common/Card';
import { Statistic, StatisticsRow } from '@/src/components/common/StatisticsRow';
import { TapTarget } from '@/src/components/common/TapTarget';
import { useLayout } from '@/src/context/LayoutContext';
import { useAccent, useActions, useAppState } from '@/src/context/RuntimeContext';
import { useSnapshot } from '@/src/context/SnapshotContext';
import { useAppNavigation } from '@/src/hooks/useAppNavigation';
import type { Density } from '@/src/lib/layout';
import { getSourceName, getStateName, getSummaryText, getTone } from '@/src/lib/reading';
import {
  getRunTimerId,
  isSourceCounting,
  TIMER_SOURCES,
  type TimerSource,
} from '@/src/lib/timerSource';
import { TONE_COLORS } from '@/src/theme/colors';

const COLUMN_FONT_SIZES: Record<Density, number> = { compact: 28, regular: 40, large: 60 };

/** The three timers, live. Each opens its page. */
export function TimerSummary(): ReactElement {
  const { isSideBySide } = useLayout();
  return (
    <Card style={isSideBySide ? styles.column : styles.row}>
      <StatisticsRow isVertical={isSideBySide}>
        {TIMER_SOURCES.map((source) => (
          <SummaryButton key={source} source={source} />
        ))}
      </StatisticsRow>
    </Card>
  );
}

function SummaryButton({ source }: { source: (typeof TIMER_SOURCES)[number] }): ReactElement {
  const actions = useActions();
  const navigation = useAppNavigation();
  const stateName = useAppState((state) => getStateName(state, source));

  function openPage(): void {
    if (source !== 'countdown') actions.setSetting('lastRunTab', getRunTimerId(source));
    navigation.navigate(source === 'countdown' ? 'countdown' : 'run');
  }

  return (
    <TapTarget accessibilityHint={stateName} onPress={openPage} style={styles.button}>
      <SummaryStatistic source={source} />
    </TapTarget>
  );
}

function SummaryStatistic({ source }: { source: TimerSource }): ReactElement {
  const accent = useAccent();
  const { isSideBySide, density } = useLayout();
  const { name, value, tone, isCounting } = useSnapshot((snapshot) => ({
    name: getSourceName(snapshot, source),
    value: getSummaryText(snapshot, source),
    tone: getTone(snapshot, source),
    isCounting: isSourceCounting(snapshot, source),
  }));

  return (
    <Statistic
      value={value}
      caption={name}
      maxFontSize={isSideBySide ? COLUMN_FONT_SIZES[density] : undefined}
      valueColor={TONE_COLORS[tone === 'normal' && !isCounting ? 'inactive' : tone]}
      dotColor={isCounting ? accent.color : undefined}
    />
  );
}

const styles = StyleSheet.create({
  row: { paddingHorizontal: 2 },
  column: { flex: 1, paddingVertical: 0 },
  button: { justifyContent: 'center' },
});
