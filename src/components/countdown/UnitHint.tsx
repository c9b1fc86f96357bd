import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/src/components/common/AppText';
import { Icon, type IconName } from '@/src/components/common/Icon';
import { useAppState } from '@/src/context/RuntimeContext';
import type { Countdown } from '@/src/lib/records';
import { COLORS } from '@/src/theme/colors';

interface Hint {
  icon?: IconName;
  text: string;
}

const GESTURE_HINTS: Hint[] = [
  { text: 'Tap +1' },
  { text: 'Hold to repeat' },
  { icon: 'swap-horizontal', text: 'Drag' },
  { icon: 'arrow-down', text: 'Clear' },
];

const HINTS_BY_STATE: Record<Countdown['state'], Hint[]> = {
  idle: GESTURE_HINTS,
  paused: GESTURE_HINTS,
  running: [{ icon: 'lock-closed', text: 'Stop to change the time' }],
  countingUp: [{ icon: 'lock-closed', text: 'Reset to set a new time' }],
};

/** Lists the gestures of H, M and S, or says why they are locked. */
export function UnitHint(): ReactElement {
  const hints = useAppState(({ countdown }) => HINTS_BY_STATE[countdown.state]);
  return (
    <View style={styles.row}>
      {hints.map(({ icon, text }) => (
        <View key={text} style={styles.hint}>
          {icon && <Icon name={icon} size={14} color={COLORS.secondaryText} />}
          <AppText variant="caption" color={COLORS.secondaryText}>
            {text}
          </AppText>
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'center', columnGap: 16 },
  hint: { flexDirection: 'row', alignItems: 'center', gap: 4 },
});
