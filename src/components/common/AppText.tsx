import type { ReactElement } from 'react';
import { StyleSheet, Text, type TextProps } from 'react-native';

import { useLayout } from '@/src/context/LayoutContext';
import { COLORS } from '@/src/theme/colors';
import { TEXT_STYLES, type TextVariant } from '@/src/theme/typography';

interface AppTextProps extends TextProps {
  variant: TextVariant;
  color?: string;
}

/** Text that follows the system font size through the layout's text scale. */
export function AppText({
  variant,
  color = COLORS.text,
  style,
  ...props
}: AppTextProps): ReactElement {
  const { textScale } = useLayout();
  const textStyle = TEXT_STYLES[variant];
  return (
    <Text
      allowFontScaling={false}
      style={[styles.text, textStyle, { color, fontSize: textStyle.fontSize * textScale }, style]}
      {...props}
    />
  );
}

const styles = StyleSheet.create({
  text: { includeFontPadding: false },
});
