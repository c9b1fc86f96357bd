import type { ReactElement } from 'react';
import type { FallbackProps } from 'react-error-boundary';
import { ScrollView, StyleSheet, View } from 'react-native';
import { SafeAreaView } from 'react-native-safe-area-context';

import { AppText } from '@/src/components/common/AppText';
import { Button } from '@/src/components/common/Button';
import { Icon } from '@/src/components/common/Icon';
import { FullTextScale } from '@/src/context/LayoutContext';
import { useAccent } from '@/src/context/RuntimeContext';
import { applyOpacity, COLORS } from '@/src/theme/colors';
import { MAX_OVERLAY_WIDTH, PAGE_MARGIN } from '@/src/theme/sizes';

/** Replaces the screens after a render error. The runtime is unaffected, so the timers go on. */
export function RecoveryScreen({ resetErrorBoundary }: FallbackProps): ReactElement {
  const accent = useAccent();
  return (
    <FullTextScale>
      <SafeAreaView style={styles.screen}>
        <ScrollView contentContainerStyle={styles.message}>
          <View style={[styles.badge, { backgroundColor: applyOpacity(accent.color, 0.14) }]}>
            <Icon name="timer-outline" size={48} color={accent.color} />
          </View>
          <AppText role="heading" variant="title" style={styles.text}>
            Your timers are safe
          </AppText>
          <AppText variant="body" color={COLORS.secondaryText} style={styles.text}>
            The screen could not be drawn. Anything that was running is still counting.
          </AppText>
        </ScrollView>
        <Button
          title="Try again"
          icon="refresh"
          variant="primary"
          isLarge
          onPress={resetErrorBoundary}
          style={styles.button}
        />
      </SafeAreaView>
    </FullTextScale>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1, width: '100%', maxWidth: MAX_OVERLAY_WIDTH, alignSelf: 'center' },
  message: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: 12,
    padding: PAGE_MARGIN * 2,
  },
  badge: { padding: 24, marginBottom: 12, borderRadius: 99 },
  text: { textAlign: 'center' },
  button: { margin: PAGE_MARGIN },
});
