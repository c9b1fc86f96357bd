import type { BottomTabScreenProps } from '@react-navigation/bottom-tabs';
import { useIsFocused } from '@react-navigation/native';
import { type ReactElement, useMemo } from 'react';
import { StyleSheet, View } from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';
import { useSafeAreaFrame, useSafeAreaInsets } from 'react-native-safe-area-context';

import { AppText } from '@/src/components/common/AppText';
import { Icon } from '@/src/components/common/Icon';
import { TapTarget } from '@/src/components/common/TapTarget';
import { TimerDisplay } from '@/src/components/common/TimerDisplay';
import { useAccent, useAppState } from '@/src/context/RuntimeContext';
import { SnapshotProvider } from '@/src/context/SnapshotContext';
import { useTapGesture } from '@/src/hooks/useTapGesture';
import { type RouteParams, useAppNavigation } from '@/src/hooks/useAppNavigation';
import { useBackButton } from '@/src/hooks/useBackButton';
import { useTimedFlag } from '@/src/hooks/useTimedFlag';
import { getFullscreenLabel } from '@/src/lib/reading';
import type { TimerSource } from '@/src/lib/timerSource';
import { COLORS } from '@/src/theme/colors';
import { PAGE_MARGIN } from '@/src/theme/sizes';

const CLOSE_VISIBLE_MS = 4000;
const DIGITS_WIDTH_FRACTION = 0.96;
const DIGITS_HEIGHT_FRACTION = 0.54;
/** The label's font size as a fraction of the window's shorter side. */
const LABEL_SIZE_FRACTION = 0.054;

export function FullscreenScreen({
  route,
}: BottomTabScreenProps<RouteParams, 'fullscreen'>): ReactElement | null {
  return useIsFocused() ? <FullscreenView source={route.params.source} /> : null;
}

function FullscreenView({ source }: { source: TimerSource }): ReactElement {
  const navigation = useAppNavigation();
  const accent = useAccent();
  const frame = useSafeAreaFrame();
  const insets = useSafeAreaInsets();
  const label = useAppState((state) => getFullscreenLabel(state, source));
  const lastPage = useAppState((state) => state.settings.lastPage);
  const sources = useMemo(() => [source], [source]);
  const [isCloseVisible, showClose] = useTimedFlag(CLOSE_VISIBLE_MS);
  const tap = useTapGesture(showClose);
  const close = (): void => navigation.navigate(lastPage);
  useBackButton(close);

  const digitsBox = {
    width: (frame.width - insets.left - insets.right) * DIGITS_WIDTH_FRACTION,
    height: frame.height * DIGITS_HEIGHT_FRACTION,
  };
  const labelSize = Math.min(frame.width, frame.height) * LABEL_SIZE_FRACTION;

  return (
    <View style={styles.screen} onAccessibilityEscape={close}>
      <GestureDetector gesture={tap}>
        <View
          collapsable={false}
          style={[styles.picture, { marginLeft: insets.left, marginRight: insets.right }]}
        >
          <View style={styles.above}>
            <AppText
              variant="label"
              color={accent.color}
              style={[
                styles.label,
                {
                  fontSize: labelSize,
                  letterSpacing: labelSize * 0.16,
                  marginBottom: labelSize / 4,
                },
              ]}
            >
              {label}
            </AppText>
          </View>
          <SnapshotProvider sources={sources} showsTenths={source === 'runA' || source === 'runB'}>
            <TimerDisplay
              source={source}
              box={digitsBox}
              testID="fullscreen-display"
              pressHint="Shows the Close button"
              onPress={showClose}
            />
          </SnapshotProvider>
          <View style={styles.below} />
        </View>
      </GestureDetector>
      {isCloseVisible && (
        <TapTarget
          testID="fullscreen-close"
          aria-label="Close"
          onPress={close}
          style={[
            styles.close,
            { top: insets.top + PAGE_MARGIN, right: insets.right + PAGE_MARGIN },
          ]}
        >
          <Icon name="close" size={20} color={COLORS.text} />
          <AppText variant="button">Close</AppText>
        </TapTarget>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1, backgroundColor: COLORS.fullscreen },
  picture: { flex: 1, alignItems: 'center' },
  above: { flex: 1, justifyContent: 'flex-end' },
  below: { flex: 0.7 },
  label: { textAlign: 'center' },
  close: {
    position: 'absolute',
    minHeight: 48,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 8,
    paddingHorizontal: 20,
    borderWidth: 1,
    borderColor: COLORS.track,
    borderRadius: 24,
    backgroundColor: COLORS.fullscreenControl,
  },
});
