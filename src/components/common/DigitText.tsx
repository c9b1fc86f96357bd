import type { ReactElement } from 'react';
import { Text, type TextProps } from 'react-native';

import { DIGIT_STYLE } from '@/src/theme/typography';

interface DigitTextProps extends TextProps {
  fontSize: number;
  color: string;
}

/** Tabular digits on one line. They ignore the system font size, being sized to their space. */
export function DigitText({ fontSize, color, style, ...props }: DigitTextProps): ReactElement {
  return (
    <Text
      allowFontScaling={false}
      numberOfLines={1}
      style={[DIGIT_STYLE, { fontSize, color }, style]}
      {...props}
    />
  );
}
