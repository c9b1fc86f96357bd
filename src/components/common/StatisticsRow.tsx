import { Children, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { useLayout } from '@/src/context/LayoutContext';
import { useMeasuredSize } from '@/src/hooks/useMeasuredSize';
import { getFittingFontSize, LINE_HEIGHT_EM } from '@/src/lib/digitMetrics';
import { COLORS } from '@/src/theme/colors';

import { AppText } from './AppText';
import { DigitText } from './DigitText';
import { Dot } from './Dot';

const VALUE_MARGIN = 3;

interface StatisticsRowProps {
  isVertical?: boolean;
  children: ReactNode;
}

/** Gives its children equal shares of the space, with dividers between them. */
export function StatisticsRow({ isVertical, children }: StatisticsRowProps): ReactElement {
  const dividerStyle = isVertical ? styles.topDivider : styles.leftDivider;
  return (
    <View style={isVertical ? styles.column : styles.row}>
      {Children.map(children, (child, index) => (
        <View style={[styles.cell, index > 0 && dividerStyle]}>{child}</View>
      ))}
    </View>
  );
}

interface StatisticProps {
  value: string;
  caption: string;
  maxFontSize?: number;
  valueColor?: string;
  dotColor?: string;
}

/** A value over its caption. A value that is too long for the cell shrinks to fit it. */
export function Statistic({
  value,
  caption,
  maxFontSize,
  valueColor = COLORS.text,
  dotColor,
}: StatisticProps): ReactElement {
  const { summaryFontSize } = useLayout();
  const [{ width }, onLayout] = useMeasuredSize();
  const fittingSize = getFittingFontSize(
    { digits: value, suffix: '' },
    { width: width - 2 * VALUE_MARGIN, height: Infinity },
  );
  const fullSize = maxFontSize ?? summaryFontSize;

  return (
    <View style={styles.statistic} onLayout={onLayout}>
      <View style={[styles.value, { height: Math.ceil(fullSize * LINE_HEIGHT_EM) }]}>
        <DigitText fontSize={Math.min(fullSize, fittingSize)} color={valueColor}>
          {value}
        </DigitText>
      </View>
      <View style={styles.captionRow}>
        {dotColor && <Dot color={dotColor} />}
        <AppText
          variant="caption"
          color={COLORS.secondaryText}
          numberOfLines={1}
          style={styles.caption}
        >
          {caption}
        </AppText>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row' },
  column: { flex: 1 },
  cell: { flex: 1, justifyContent: 'center', borderColor: COLORS.controlBorder },
  leftDivider: { borderLeftWidth: 1 },
  topDivider: { borderTopWidth: 1 },
  statistic: { alignItems: 'center' },
  value: { justifyContent: 'center' },
  captionRow: { maxWidth: '90%', flexDirection: 'row', alignItems: 'center', gap: 5 },
  caption: { flexShrink: 1 },
});
