import { LinearGradient } from 'expo-linear-gradient';
import type { ReactElement } from 'react';
import { type AccessibilityActionEvent, StyleSheet, View } from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';
import Animated, { useAnimatedStyle, withTiming } from 'react-native-reanimated';

import { AppText } from '@/src/components/common/AppText';
import { DigitText } from '@/src/components/common/DigitText';
import { useLayout } from '@/src/context/LayoutContext';
import { useAccent, useActions, useAppState } from '@/src/context/RuntimeContext';
import { useUnitGesture } from '@/src/hooks/useUnitGesture';
import { canEditCountdown } from '@/src/lib/countdownStatus';
import { formatQuantity, padTwoDigits } from '@/src/lib/durationFormat';
import { clampUnitValue, getUnitValue, type Unit, UNIT_MAXIMUMS } from '@/src/lib/units';
import { applyOpacity, COLORS, DISABLED_OPACITY } from '@/src/theme/colors';
import { RADII } from '@/src/theme/sizes';

import { UnitBubble } from './UnitBubble';

const UNIT_TEXTS: Record<Unit, { letter: string; name: string; noun: string; symbol: string }> = {
  hours: { letter: 'H', name: 'Hours', noun: 'hour', symbol: 'h' },
  minutes: { letter: 'M', name: 'Minutes', noun: 'minute', symbol: 'min' },
  seconds: { letter: 'S', name: 'Seconds', noun: 'second', symbol: 'sec' },
};

/** Also bridges the frames between a tap's cancellation and the start of a drag or long press. */
const HIGHLIGHT_FADE = { duration: 160 };

const ACCESSIBILITY_ACTIONS = [
  { name: 'increment', label: 'Increase' },
  { name: 'decrement', label: 'Decrease' },
  { name: 'clear', label: 'Clear' },
];

function getActionValue(actionName: string, unit: Unit, value: number): number {
  if (actionName === 'clear') return 0;
  return clampUnitValue(unit, actionName === 'increment' ? value + 1 : value - 1);
}

export function UnitButton({ unit }: { unit: Unit }): ReactElement {
  const accent = useAccent();
  const actions = useActions();
  const { unitButtonHeight, unitFontSize, density } = useLayout();
  const value = useAppState(({ countdown }) => getUnitValue(countdown, unit));
  const isLocked = useAppState(({ countdown }) => !canEditCountdown(countdown));
  const isEditing = useAppState(({ unitEdit }) => unitEdit?.unit === unit);
  const { gesture, isPressed, touch, isClearing } = useUnitGesture(unit);
  const { letter, name, noun, symbol } = UNIT_TEXTS[unit];

  const highlightStyle = useAnimatedStyle(() => ({
    opacity: isEditing || (isPressed.get() && !isLocked) ? 1 : withTiming(0, HIGHLIGHT_FADE),
  }));
  const highlightColors = {
    borderColor: accent.color,
    backgroundColor: applyOpacity(accent.color, 0.16),
    boxShadow: `0 0 20px ${applyOpacity(accent.color, 0.35)}`,
  };

  function handleAccessibilityAction({ nativeEvent }: AccessibilityActionEvent): void {
    if (actions.refuseIfLocked()) return;
    actions.changeUnit(unit, (current) => getActionValue(nativeEvent.actionName, unit, current));
  }

  return (
    <View style={styles.container}>
      <GestureDetector gesture={gesture}>
        <View
          testID={`countdown-unit-${letter}`}
          accessible
          // role="slider" does not give the adjustable trait on iOS.
          accessibilityRole="adjustable"
          aria-label={name}
          aria-disabled={isLocked}
          aria-valuemin={0}
          aria-valuemax={UNIT_MAXIMUMS[unit]}
          aria-valuenow={value}
          aria-valuetext={formatQuantity(value, noun)}
          accessibilityActions={ACCESSIBILITY_ACTIONS}
          onAccessibilityAction={handleAccessibilityAction}
          style={[
            styles.button,
            { minHeight: unitButtonHeight },
            density === 'large' && styles.wide,
            isLocked && styles.locked,
          ]}
        >
          <LinearGradient colors={COLORS.unitGradient} style={[styles.layer, styles.surface]} />
          <Animated.View
            style={[styles.layer, styles.highlight, highlightColors, highlightStyle]}
          />
          <DigitText fontSize={unitFontSize} color={COLORS.text} style={styles.value}>
            {padTwoDigits(value)}
          </DigitText>
          <AppText variant={density === 'large' ? 'title' : 'button'} color={accent.color}>
            {letter}
          </AppText>
        </View>
      </GestureDetector>
      {isEditing && <UnitBubble text={isClearing ? 'Clear' : `${value} ${symbol}`} touch={touch} />}
    </View>
  );
}

const styles = StyleSheet.create({
  container: { flex: 1 },
  button: { flexGrow: 1, alignItems: 'center', justifyContent: 'center' },
  wide: { flexDirection: 'row', gap: 16 },
  locked: { opacity: DISABLED_OPACITY },
  layer: { ...StyleSheet.absoluteFill, borderRadius: RADII.large },
  surface: { borderWidth: 1, borderColor: COLORS.controlBorder },
  highlight: { borderWidth: 2 },
  value: { marginVertical: -2 },
});
