import { LinearGradient } from 'expo-linear-gradient';
import type { ReactElement } from 'react';
import { StyleSheet, View, type ViewStyle } from 'react-native';

import { useLayout } from '@/src/context/LayoutContext';
import { useAccent } from '@/src/context/RuntimeContext';
import { type Accent, applyOpacity, COLORS, DISABLED_OPACITY } from '@/src/theme/colors';
import { RADII } from '@/src/theme/sizes';

import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';
import { TapTarget, type TapTargetProps } from './TapTarget';

type ButtonVariant = 'primary' | 'outline' | 'secondary';

interface ButtonProps extends TapTargetProps {
  title: string;
  variant?: ButtonVariant;
  isLarge?: boolean;
  icon?: IconName;
  /** A letter in the accent colour, in place of an icon. */
  letter?: string;
}

function getAppearance(
  variant: ButtonVariant,
  accent: Accent,
): { surface: ViewStyle; textColor: string } {
  switch (variant) {
    case 'primary':
      return {
        surface: { boxShadow: `0 6px 22px ${applyOpacity(accent.color, 0.4)}` },
        textColor: COLORS.onAccent,
      };
    case 'outline':
      return {
        surface: {
          borderWidth: 2,
          borderColor: accent.color,
          backgroundColor: applyOpacity(accent.color, 0.14),
        },
        textColor: accent.color,
      };
    case 'secondary':
      return { surface: styles.secondary, textColor: COLORS.text };
  }
}

export function Button({
  title,
  variant = 'secondary',
  isLarge,
  icon,
  letter,
  ...props
}: ButtonProps): ReactElement {
  const accent = useAccent();
  const { primaryButtonHeight, secondaryButtonHeight } = useLayout();
  const shownVariant = props.isDisabled ? 'secondary' : variant;
  const { surface, textColor } = getAppearance(shownVariant, accent);
  const borderRadius = isLarge ? RADII.large : RADII.medium;
  const minHeight = isLarge ? primaryButtonHeight : secondaryButtonHeight;

  return (
    <TapTarget aria-label={title} {...props}>
      <View
        style={[
          styles.surface,
          surface,
          { borderRadius, minHeight },
          props.isDisabled && styles.disabled,
        ]}
      >
        {shownVariant === 'primary' && (
          <LinearGradient
            colors={[accent.tint, accent.color]}
            start={{ x: 0, y: 0 }}
            end={{ x: 1, y: 1 }}
            style={[StyleSheet.absoluteFill, { borderRadius }]}
          />
        )}
        {icon && <Icon name={icon} size={isLarge ? 22 : 19} color={textColor} />}
        {letter && (
          <AppText variant="largeButton" color={accent.color}>
            {letter}
          </AppText>
        )}
        <AppText variant={isLarge ? 'largeButton' : 'button'} color={textColor} numberOfLines={1}>
          {title}
        </AppText>
      </View>
    </TapTarget>
  );
}

const styles = StyleSheet.create({
  surface: {
    flexGrow: 1,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 7,
  },
  secondary: { borderWidth: 1, borderColor: COLORS.controlBorder, backgroundColor: COLORS.control },
  disabled: { opacity: DISABLED_OPACITY },
});
