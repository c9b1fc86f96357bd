import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Button } from '@/src/components/common/Button';
import { useLayout } from '@/src/context/LayoutContext';
import { useActions, useAppState } from '@/src/context/RuntimeContext';
import {
  canEditCountdown,
  canStartCountdown,
  isCountdownLive,
  isCountdownSet,
} from '@/src/lib/countdownStatus';

export function CountdownControls(): ReactElement {
  const actions = useActions();
  const { gap } = useLayout();
  const isSet = useAppState(({ countdown }) => isCountdownSet(countdown));
  const isLive = useAppState(({ countdown }) => isCountdownLive(countdown));
  const canStart = useAppState(({ countdown }) => canStartCountdown(countdown));
  const canEdit = useAppState(({ countdown }) => canEditCountdown(countdown));

  return (
    <>
      <View style={[styles.row, { gap }]}>
        <Button
          testID="countdown-reset"
          title="Reset"
          icon="refresh"
          isDisabled={!isSet}
          onPress={actions.resetCountdown}
          style={styles.button}
        />
        <Button
          testID="countdown-clear"
          title="Clear"
          letter="C"
          isDisabled={!isSet}
          onPress={actions.clearCountdown}
          style={styles.button}
        />
        <Button
          testID="countdown-target"
          title="Target"
          letter="T"
          isDisabled={!canEdit}
          onPress={() => actions.setOpenSheet('target')}
          onDisabledPress={actions.refuseIfLocked}
          style={styles.button}
        />
      </View>
      <View style={[styles.row, { gap }]}>
        <Button
          testID="countdown-stop"
          title="Stop"
          icon="pause"
          variant="outline"
          isLarge
          isDisabled={!isLive}
          onPress={actions.stopCountdown}
          style={styles.button}
        />
        <Button
          testID="countdown-start"
          title="Start"
          icon="play"
          variant="primary"
          isLarge
          isDisabled={!canStart}
          onPress={actions.startCountdown}
          style={styles.button}
        />
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row' },
  button: { flex: 1 },
});
