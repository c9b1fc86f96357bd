import type { BottomTabNavigationProp } from '@react-navigation/bottom-tabs';
import { useNavigation } from '@react-navigation/native';

import type { PageName } from '@/src/lib/records';
import type { TimerSource } from '@/src/lib/timerSource';

export type RouteParams = Record<PageName, undefined> & { fullscreen: { source: TimerSource } };

export function useAppNavigation(): BottomTabNavigationProp<RouteParams> {
  return useNavigation();
}

export function useOpenFullscreen(source: TimerSource): () => void {
  const navigation = useAppNavigation();
  return () => navigation.navigate('fullscreen', { source });
}
