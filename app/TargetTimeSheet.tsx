import { useBottomSheet } from '@gorhom/bottom-sheet';
import { type ReactElement, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/src/components/common/AppText';
import { Button } from '@/src/components/common/Button';
import { Sheet } from '@/src/components/common/Sheet';
import { TargetPreview } from '@/src/components/countdown/TargetPreview';
import { useActions, useAppState } from '@/src/context/RuntimeContext';
import { useServices } from '@/src/context/ServicesContext';
import { SnapshotProvider } from '@/src/context/SnapshotContext';
import { suggestTargetClock } from '@/src/lib/targetTime';
import type { TimerSource } from '@/src/lib/timerSource';
import { COLORS } from '@/src/theme/colors';

const SOURCES: TimerSource[] = ['tod'];

export function TargetTimeSheet(): ReactElement {
  return (
    <Sheet Header={TargetTimeHeader} isContentDraggable={false}>
      <TargetTimeForm />
    </Sheet>
  );
}

function TargetTimeHeader(): ReactElement {
  return (
    <View style={styles.header}>
      <AppText role="heading" variant="title">
        Target time
      </AppText>
      <AppText variant="caption" color={COLORS.secondaryText}>
        Count down to a time on the clock
      </AppText>
    </View>
  );
}

function TargetTimeForm(): ReactElement {
  const { TimePicker } = useServices();
  const { close } = useBottomSheet();
  const actions = useActions();
  const clockFormat = useAppState((state) => state.settings.clockFormat);
  const storedClock = useAppState((state) => state.countdown.targetClock);
  const [draftClock, setDraftClock] = useState(() => storedClock ?? suggestTargetClock(Date.now()));

  function setTarget(targetClock: string): void {
    setDraftClock(targetClock);
    actions.setTarget(targetClock);
    close();
  }

  return (
    <>
      <TimePicker
        value={draftClock}
        clockFormat={clockFormat}
        onChange={setDraftClock}
        onSet={setTarget}
        onCancel={close}
      />
      <SnapshotProvider sources={SOURCES}>
        <TargetPreview targetClock={draftClock} />
      </SnapshotProvider>
      <View style={styles.buttons}>
        <Button title="Cancel" onPress={close} style={styles.button} />
        <Button
          title="Set"
          variant="primary"
          onPress={() => setTarget(draftClock)}
          style={styles.button}
        />
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  header: { gap: 2, paddingTop: 4, paddingBottom: 4 },
  buttons: { flexDirection: 'row', gap: 10, marginTop: 6 },
  button: { flex: 1 },
});
