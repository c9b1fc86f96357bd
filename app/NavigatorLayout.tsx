import { type ReactElement, type ReactNode, useEffect } from 'react';
import { StyleSheet, View } from 'react-native';

import { ToastHost } from '@/src/components/common/ToastHost';
import { Pager } from '@/src/components/pager/Pager';
import { useActions, useAppState } from '@/src/context/RuntimeContext';
import { useServices } from '@/src/context/ServicesContext';
import type { RouteParams } from '@/src/hooks/useAppNavigation';
import { useKeepAwake } from '@/src/hooks/useKeepAwake';
import { useOrientationLock } from '@/src/hooks/useOrientationLock';
import { PAGE_NAMES } from '@/src/lib/records';

import { SettingsSheet } from './SettingsSheet';
import { TargetTimeSheet } from './TargetTimeSheet';

interface NavigatorLayoutProps {
  routeName: keyof RouteParams;
  onSelectPage(index: number): void;
  children: ReactNode;
}

/** Everything that follows the focused route. No sheet or toast is drawn over Fullscreen. */
export function NavigatorLayout({
  routeName,
  onSelectPage,
  children,
}: NavigatorLayoutProps): ReactElement {
  const { SystemBars } = useServices();
  const actions = useActions();
  const isFullscreen = routeName === 'fullscreen';
  const pageName = useAppState((state) => (isFullscreen ? state.settings.lastPage : routeName));
  const openSheet = useAppState((state) => (isFullscreen ? null : state.openSheet));

  useEffect(() => actions.setSetting('lastPage', pageName), [actions, pageName]);
  useOrientationLock(isFullscreen);
  useKeepAwake('fullscreen', isFullscreen);

  return (
    <>
      <View collapsable={false} aria-hidden={openSheet !== null} style={styles.pages}>
        <Pager
          selectedIndex={PAGE_NAMES.indexOf(pageName)}
          isCovered={isFullscreen}
          onSelect={onSelectPage}
        >
          {children}
        </Pager>
      </View>
      <SystemBars isHidden={isFullscreen} />
      {openSheet === 'settings' && <SettingsSheet />}
      {openSheet === 'target' && <TargetTimeSheet />}
      {!isFullscreen && <ToastHost />}
    </>
  );
}

const styles = StyleSheet.create({
  pages: { flex: 1 },
});
