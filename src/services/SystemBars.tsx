import { NavigationBar } from 'expo-navigation-bar';
import { StatusBar } from 'expo-status-bar';
import type { ReactElement } from 'react';
import { Platform, StyleSheet, View } from 'react-native';
import { ScreenStack, ScreenStackItem } from 'react-native-screens';

/** Must stay mounted: NavigationBar keeps its last state when it unmounts. */
export function SystemBars({ isHidden }: { isHidden: boolean }): ReactElement {
  return (
    <>
      <StatusBar style="light" hidden={isHidden} />
      <NavigationBar style="light" hidden={isHidden} />
      {Platform.OS === 'ios' && <HomeIndicator isHidden={isHidden} />}
    </>
  );
}

/**
 * iOS asks the root view controller's last child whether to hide the home indicator. bottom-tabs
 * has no option for it, so this empty native stack provides that child.
 */
function HomeIndicator({ isHidden }: { isHidden: boolean }): ReactElement {
  return (
    <View aria-hidden style={styles.invisible}>
      <ScreenStack style={StyleSheet.absoluteFill}>
        <ScreenStackItem
          screenId="home-indicator"
          headerConfig={{ hidden: true }}
          homeIndicatorHidden={isHidden}
          style={StyleSheet.absoluteFill}
        />
      </ScreenStack>
    </View>
  );
}

const styles = StyleSheet.create({
  invisible: { position: 'absolute', width: 1, height: 1, opacity: 0, pointerEvents: 'none' },
});
