import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { useLayout } from '@/src/context/LayoutContext';

import { PageMargins } from './Page';

interface PageBodyProps {
  display: ReactNode;
  controls: ReactNode;
}

/** Puts the display above the controls, or beside them on a tablet or in a landscape window. */
export function PageBody({ display, controls }: PageBodyProps): ReactElement {
  const { isSideBySide, gap } = useLayout();
  return (
    <PageMargins
      style={[styles.body, isSideBySide ? { flexDirection: 'row', gap: gap * 1.5 } : { gap }]}
    >
      <View style={styles.display}>{display}</View>
      <View style={[{ gap }, isSideBySide && styles.sideControls]}>{controls}</View>
    </PageMargins>
  );
}

const styles = StyleSheet.create({
  body: { flex: 1 },
  display: { flex: 1.25 },
  sideControls: { flex: 1 },
});
