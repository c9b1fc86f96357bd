import { type ReactElement, useEffect } from 'react';
import { AccessibilityInfo, StyleSheet, View } from 'react-native';
import { useReducedMotion } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import Toast, { type ToastConfig } from 'react-native-toast-message';

import { useAccent, useActions, useAppState } from '@/src/context/RuntimeContext';
import type { Notice, UndoOffer } from '@/src/store/appStore';
import type { RecordName } from '@/src/store/loadRecords';
import { applyOpacity, COLORS } from '@/src/theme/colors';
import { MAX_OVERLAY_WIDTH, PAGE_MARGIN, RADII } from '@/src/theme/sizes';

import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';
import { TapTarget } from './TapTarget';

const VISIBLE_MS = 6000;

const RECORD_TITLES: Record<RecordName, string> = {
  settings: 'preferences',
  runA: 'Run A',
  runB: 'Run B',
  countdown: 'countdown',
};

interface ToastContent {
  icon: IconName;
  title: string;
  detail?: string;
  canUndo?: boolean;
}

function getToastContent(message: UndoOffer | Notice): ToastContent {
  switch (message.type) {
    case 'runTimerReset':
      return { icon: 'refresh', title: `${message.timer.label} reset`, canUndo: true };
    case 'countdownReset':
      return { icon: 'refresh', title: 'Countdown reset', canUndo: true };
    case 'countdownClear':
      return { icon: 'close-circle-outline', title: 'Countdown cleared', canUndo: true };
    case 'recordsLost':
      return {
        icon: 'alert-circle-outline',
        title: 'Settings were reset',
        detail: `Could not read: ${message.recordNames.map((name) => RECORD_TITLES[name]).join(', ')}`,
      };
    case 'writeFailed':
      return {
        icon: 'alert-circle-outline',
        title: 'Could not save',
        detail: 'Timers still run. Keep the app open and free up storage.',
      };
  }
}

const TOAST_CONFIG: ToastConfig = {
  message: ({ isVisible, props }) => isVisible && <ToastCard {...props} />,
  // The library renders this type, off screen, until the first toast.
  success: () => null,
};

/** Shows the store's undo offer, or else its notice. Each is shown once. */
export function ToastHost(): ReactElement {
  const actions = useActions();
  const message = useAppState((state) => state.undoOffer ?? state.notice);
  const insets = useSafeAreaInsets();
  const animationMs = useReducedMotion() ? 0 : 160;

  useEffect(() => {
    if (message === null) return;
    const dismiss = (): void => actions.dismissToast(message);
    const content = getToastContent(message);
    Toast.show({ type: 'message', props: content, onHide: dismiss });
    AccessibilityInfo.announceForAccessibility(
      [content.title, content.detail].filter(Boolean).join('. '),
    );
    return () => {
      Toast.hide();
      dismiss();
    };
  }, [actions, message]);

  return (
    <Toast
      config={TOAST_CONFIG}
      visibilityTime={VISIBLE_MS}
      topOffset={insets.top + 2}
      animationConfig={{ type: 'timing', duration: animationMs }}
    />
  );
}

function ToastCard({ icon, title, detail, canUndo }: ToastContent): ReactElement {
  const actions = useActions();
  const accent = useAccent();
  return (
    <View style={styles.row}>
      <View style={[styles.card, { borderColor: applyOpacity(accent.color, 0.3) }]}>
        <Icon name={icon} size={22} color={accent.color} />
        <View style={styles.text}>
          <AppText variant="body">{title}</AppText>
          {detail && (
            <AppText variant="caption" color={COLORS.secondaryText}>
              {detail}
            </AppText>
          )}
        </View>
        {canUndo && (
          <TapTarget testID="toast-undo" onPress={actions.acceptUndoOffer} style={styles.undo}>
            <AppText variant="button" color={accent.color}>
              Undo
            </AppText>
          </TapTarget>
        )}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { width: '100%', maxWidth: MAX_OVERLAY_WIDTH, paddingHorizontal: PAGE_MARGIN },
  card: {
    minHeight: 52,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 12,
    paddingLeft: 16,
    borderWidth: 1,
    borderRadius: RADII.medium,
    backgroundColor: COLORS.toast,
    boxShadow: `0 8px 24px ${COLORS.shadow}`,
  },
  text: { flex: 1, paddingVertical: 7, paddingRight: 8 },
  undo: { alignSelf: 'stretch', justifyContent: 'center', paddingHorizontal: 18 },
});
