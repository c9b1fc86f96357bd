import { useFonts } from 'expo-font';
import type { ReactElement } from 'react';
import { ErrorBoundary } from 'react-error-boundary';
import { StyleSheet, View } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { SafeAreaProvider } from 'react-native-safe-area-context';

import { PageBackground } from '@/src/components/common/PageBackground';
import { LayoutProvider } from '@/src/context/LayoutContext';
import { RuntimeContext, useActions, useAppState } from '@/src/context/RuntimeContext';
import { ServicesContext, useServices } from '@/src/context/ServicesContext';
import { useKeepAwake } from '@/src/hooks/useKeepAwake';
import { useStartedRuntime } from '@/src/hooks/useStartedRuntime';
import { isAnyTimerCounting } from '@/src/lib/timerSource';
import { ignoreRejection } from '@/src/services/ignoreRejection';
import type { Services } from '@/src/services/services';
import { FONT_SOURCES } from '@/src/theme/typography';

import { Navigator } from './Navigator';
import { RecoveryScreen } from './RecoveryScreen';

/** Renders nothing, behind the splash screen, until the fonts and records have loaded. */
export function App({ services }: { services: Services }): ReactElement | null {
  const runtime = useStartedRuntime(services);
  const [areFontsLoaded, fontError] = useFonts(FONT_SOURCES);
  if (runtime === null || (!areFontsLoaded && fontError === null)) return null;

  return (
    <ServicesContext value={services}>
      <RuntimeContext value={runtime}>
        <GestureHandlerRootView>
          <SafeAreaProvider>
            <LayoutProvider>
              <AppContent />
            </LayoutProvider>
          </SafeAreaProvider>
        </GestureHandlerRootView>
      </RuntimeContext>
    </ServicesContext>
  );
}

function AppContent(): ReactElement {
  const services = useServices();
  const actions = useActions();

  return (
    <View style={styles.fill} onLayout={() => ignoreRejection(services.hideSplashScreen())}>
      <KeepAwakeWhileCounting />
      <PageBackground />
      <ErrorBoundary FallbackComponent={RecoveryScreen} onError={() => actions.setOpenSheet(null)}>
        <Navigator />
      </ErrorBoundary>
    </View>
  );
}

/** A component of its own, so that Start and Stop do not render the navigator again. */
function KeepAwakeWhileCounting(): null {
  useKeepAwake('counting', useAppState(isAnyTimerCounting));
  return null;
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
});
