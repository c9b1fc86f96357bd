import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import {
  DarkTheme,
  NavigationContainer,
  useNavigationContainerRef,
} from '@react-navigation/native';
import { type ReactElement, useCallback, useState } from 'react';
import { enableScreens } from 'react-native-screens';

import { PagerPage } from '@/src/components/pager/Pager';
import { useRuntime } from '@/src/context/RuntimeContext';
import type { RouteParams } from '@/src/hooks/useAppNavigation';
import { getWrappedItem } from '@/src/lib/math';
import { PAGE_NAMES } from '@/src/lib/records';

import { CountdownScreen } from './CountdownScreen';
import { FullscreenScreen } from './FullscreenScreen';
import { NavigatorLayout } from './NavigatorLayout';
import { RunTimeScreen } from './RunTimeScreen';
import { TimeOfDayScreen } from './TimeOfDayScreen';

// With native screens, an unfocused scene is display: 'none', so no neighbour shows in a swipe.
enableScreens(false);

const Tab = createBottomTabNavigator<RouteParams>();

const THEME = { ...DarkTheme, colors: { ...DarkTheme.colors, background: 'transparent' } };

export function Navigator(): ReactElement {
  const { store } = useRuntime();
  const [initialPage] = useState(() => store.getState().settings.lastPage);
  const navigationRef = useNavigationContainerRef<RouteParams>();
  const selectPage = useCallback(
    (index: number) => navigationRef.navigate(getWrappedItem(PAGE_NAMES, index)),
    [navigationRef],
  );

  return (
    <NavigationContainer ref={navigationRef} theme={THEME} documentTitle={{ enabled: false }}>
      <Tab.Navigator
        initialRouteName={initialPage}
        backBehavior="none"
        detachInactiveScreens={false}
        tabBar={() => null}
        screenOptions={{ headerShown: false, lazy: false }}
        layout={({ state, children }) => (
          <NavigatorLayout
            routeName={state.routeNames[state.index] as keyof RouteParams}
            onSelectPage={selectPage}
          >
            {children}
          </NavigatorLayout>
        )}
        screenLayout={({ route, children }) =>
          route.name === 'fullscreen' ? (
            children
          ) : (
            <PagerPage name={route.name}>{children}</PagerPage>
          )
        }
      >
        <Tab.Screen name="tod" component={TimeOfDayScreen} />
        <Tab.Screen name="run" component={RunTimeScreen} />
        <Tab.Screen name="countdown" component={CountdownScreen} />
        <Tab.Screen name="fullscreen" component={FullscreenScreen} />
      </Tab.Navigator>
    </NavigationContainer>
  );
}
