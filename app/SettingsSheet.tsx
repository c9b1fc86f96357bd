import { useBottomSheet } from '@gorhom/bottom-sheet';
import { type ReactElement, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import appConfig from '@/app.json';
import { AppText } from '@/src/components/common/AppText';
import { Icon } from '@/src/components/common/Icon';
import { Sheet } from '@/src/components/common/Sheet';
import { TapTarget } from '@/src/components/common/TapTarget';
import { AccentPicker } from '@/src/components/settings/AccentPicker';
import { ClockFormatToggle } from '@/src/components/settings/ClockFormatToggle';
import { LabelField } from '@/src/components/settings/LabelField';
import { useAccent } from '@/src/context/RuntimeContext';
import { RUN_TIMER_IDS } from '@/src/lib/records';
import { COLORS } from '@/src/theme/colors';

export function SettingsSheet(): ReactElement {
  const [focusedOffsetY, setFocusedOffsetY] = useState<number>();

  return (
    <Sheet Header={SettingsHeader} isContentDraggable focusedOffsetY={focusedOffsetY}>
      <SectionTitle title="Accent colour" />
      <AccentPicker />
      <SectionTitle title="Clock" />
      <ClockFormatToggle />
      <SectionTitle title="Timer names" />
      {RUN_TIMER_IDS.map((id) => (
        <LabelField key={id} id={id} onFocusChange={setFocusedOffsetY} />
      ))}
      <View style={styles.tip}>
        <Icon name="moon" size={14} color={COLORS.secondaryText} />
        <AppText variant="caption" color={COLORS.secondaryText} style={styles.footerText}>
          Turn on Do Not Disturb before mirroring
        </AppText>
      </View>
      <AppText variant="caption" color={COLORS.secondaryText} style={styles.footerText}>
        {appConfig.expo.name} {appConfig.expo.version} · Everything stays on this device
      </AppText>
    </Sheet>
  );
}

function SettingsHeader(): ReactElement {
  const accent = useAccent();
  const { close } = useBottomSheet();
  return (
    <View style={styles.header}>
      <AppText role="heading" variant="title">
        Settings
      </AppText>
      <TapTarget onPress={close} style={styles.done}>
        <AppText variant="button" color={accent.color}>
          Done
        </AppText>
      </TapTarget>
    </View>
  );
}

function SectionTitle({ title }: { title: string }): ReactElement {
  return (
    <AppText
      role="heading"
      variant="caption"
      color={COLORS.secondaryText}
      style={styles.sectionTitle}
    >
      {title}
    </AppText>
  );
}

const styles = StyleSheet.create({
  header: { flexDirection: 'row', alignItems: 'center', justifyContent: 'space-between' },
  done: { justifyContent: 'center', paddingHorizontal: 16, marginRight: -16 },
  sectionTitle: { marginTop: 4, marginBottom: -2 },
  tip: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 6,
    marginTop: 10,
    marginBottom: -4,
  },
  footerText: { flexShrink: 1, textAlign: 'center' },
});
