import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/src/components/common/AppText';
import { TapTarget } from '@/src/components/common/TapTarget';
import { useLayout } from '@/src/context/LayoutContext';
import { useActions } from '@/src/context/RuntimeContext';
import { useSnapshot } from '@/src/context/SnapshotContext';
import { canAdjustRemainingMs } from '@/src/lib/countdownStatus';
import { COLORS, DISABLED_OPACITY } from '@/src/theme/colors';
import { RADII } from '@/src/theme/sizes';

const ADD_MINUTE = { title: '+1 min', name: 'Add one minute', testID: 'countdown-add-minute' };
const SUBTRACT_MINUTE = {
  title: '−1 min',
  name: 'Subtract one minute',
  testID: 'countdown-subtract-minute',
};

/** deltaMs is one minute, positive or negative. */
export function AdjustButton({ deltaMs }: { deltaMs: number }): ReactElement {
  const actions = useActions();
  const { cardPadding } = useLayout();
  const isDisabled = useSnapshot(
    ({ countdown, nowEpochMs }) => !canAdjustRemainingMs(countdown, deltaMs, nowEpochMs),
  );
  const { title, name, testID } = deltaMs > 0 ? ADD_MINUTE : SUBTRACT_MINUTE;

  return (
    <TapTarget
      testID={testID}
      aria-label={name}
      isDisabled={isDisabled}
      onPress={() => actions.adjustCountdown(deltaMs)}
    >
      <View
        style={[
          styles.surface,
          { paddingHorizontal: cardPadding - 2 },
          isDisabled && styles.disabled,
        ]}
      >
        <AppText variant="button">{title}</AppText>
      </View>
    </TapTarget>
  );
}

const styles = StyleSheet.create({
  surface: {
    flexGrow: 1,
    justifyContent: 'center',
    borderRadius: RADII.small,
    backgroundColor: COLORS.control,
  },
  disabled: { opacity: DISABLED_OPACITY },
});
