import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { COLORS } from '@/src/theme/colors';

import { Icon } from './Icon';
import { TapTarget } from './TapTarget';

export function FullscreenButton({ onPress }: { onPress(): void }): ReactElement {
  return (
    <TapTarget aria-label="Open fullscreen" onPress={onPress} style={styles.button}>
      <Icon name="expand" size={20} color={COLORS.secondaryText} />
    </TapTarget>
  );
}

const styles = StyleSheet.create({
  // The margin aligns the icon, not its touch target, with the card's padding.
  button: { margin: -12, alignItems: 'center', justifyContent: 'center' },
});
