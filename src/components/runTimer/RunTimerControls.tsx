import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Button } from '@/src/components/common/Button';
import { useLayout } from '@/src/context/LayoutContext';
import { useActions, useAppState } from '@/src/context/RuntimeContext';
import type { RunTimerId } from '@/src/lib/records';
import { canResetRunTimer } from '@/src/lib/runTimer';

export function RunTimerControls({ id }: { id: RunTimerId }): ReactElement {
  const actions = useActions();
  const { gap, isSideBySide } = useLayout();
  const timer = useAppState(({ runTimers }) => runTimers[id]);
  const isRunning = timer.state === 'running';
  const toggleTitle = isRunning ? 'Stop' : 'Start';

  return (
    <View style={[isSideBySide ? styles.column : styles.row, { gap }]}>
      <Button
        testID={`run-reset-${id}`}
        title="Reset"
        aria-label={`Reset ${timer.label}`}
        icon="refresh"
        isDisabled={!canResetRunTimer(timer)}
        onPress={() => actions.resetRunTimer(id)}
        style={styles.reset}
      />
      <Button
        testID={`run-toggle-${id}`}
        title={toggleTitle}
        aria-label={`${toggleTitle} ${timer.label}`}
        icon={isRunning ? 'pause' : 'play'}
        variant={isRunning ? 'outline' : 'primary'}
        isLarge
        onPress={() => actions.toggleRunTimer(id)}
        style={styles.toggle}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row' },
  column: { flex: 1 },
  reset: { flex: 1 },
  toggle: { flex: 2 },
});
