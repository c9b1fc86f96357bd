import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/src/components/common/AppText';
import { DigitText } from '@/src/components/common/DigitText';
import { Dot } from '@/src/components/common/Dot';
import { SummaryText } from '@/src/components/common/SummaryText';
import { TapTarget } from '@/src/components/common/TapTarget';
import { PageMargins } from '@/src/components/pager/Page';
import { useLayout } from '@/src/context/LayoutContext';
import { useAccent, useActions, useAppState } from '@/src/context/RuntimeContext';
import { getStateName } from '@/src/lib/reading';
import { RUN_TIMER_IDS, type RunTimerId } from '@/src/lib/records';
import { RUN_SOURCES } from '@/src/lib/timerSource';
import { applyOpacity, COLORS } from '@/src/theme/colors';
import { RADII } from '@/src/theme/sizes';

/** Shows both timers live, and selects the card in view. */
export function RunTimerTabs(): ReactElement {
  const { gap } = useLayout();
  return (
    <PageMargins role="tablist" style={[styles.row, { gap, marginBottom: gap }]}>
      {RUN_TIMER_IDS.map((id) => (
        <RunTimerTab key={id} id={id} />
      ))}
    </PageMargins>
  );
}

function RunTimerTab({ id }: { id: RunTimerId }): ReactElement {
  const accent = useAccent();
  const actions = useActions();
  const { summaryFontSize, gap } = useLayout();
  const { label, state } = useAppState(({ runTimers }) => runTimers[id]);
  const isSelected = useAppState(({ settings }) => settings.lastRunTab === id);
  const stateName = useAppState((records) => getStateName(records, RUN_SOURCES[id]));
  const isRunning = state === 'running';
  const selectedStyle = {
    borderColor: accent.color,
    backgroundColor: applyOpacity(accent.color, 0.12),
  };

  return (
    <TapTarget
      role="tab"
      accessibilityHint={stateName}
      aria-selected={isSelected}
      onPress={() => actions.setSetting('lastRunTab', id)}
      style={[styles.tab, { paddingVertical: gap }, isSelected && selectedStyle]}
    >
      <View style={styles.labelRow}>
        <AppText
          variant="smallLabel"
          color={isSelected ? accent.color : COLORS.secondaryText}
          numberOfLines={1}
          style={styles.label}
        >
          {label}
        </AppText>
        {isRunning && <Dot color={accent.color} />}
      </View>
      <DigitText
        fontSize={summaryFontSize + 3}
        color={isSelected || isRunning ? COLORS.text : COLORS.secondaryText}
      >
        <SummaryText source={RUN_SOURCES[id]} />
      </DigitText>
    </TapTarget>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row' },
  tab: {
    flex: 1,
    justifyContent: 'space-between',
    paddingHorizontal: 14,
    borderWidth: 1,
    borderColor: 'transparent',
    borderRadius: RADII.medium,
    backgroundColor: COLORS.control,
  },
  labelRow: { flexDirection: 'row', alignItems: 'center', gap: 6 },
  label: { flex: 1 },
});
