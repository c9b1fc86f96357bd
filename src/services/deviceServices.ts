import { BottomSheetTextInput } from '@gorhom/bottom-sheet';
import AsyncStorage from '@react-native-async-storage/async-storage';
import { activateKeepAwakeAsync, deactivateKeepAwake } from 'expo-keep-awake';
import { lockAsync, OrientationLock } from 'expo-screen-orientation';
import { hideAsync } from 'expo-splash-screen';
import { Platform, useWindowDimensions } from 'react-native';

import { AndroidTimePicker } from './AndroidTimePicker';
import { playHaptic } from './haptics';
import { IosTimePicker } from './IosTimePicker';
import type { Orientation, Services } from './services';
import { SystemBars } from './SystemBars';
import { refreshTimeZone } from './timeZone';

const ORIENTATION_LOCKS: Record<Orientation, OrientationLock> = {
  portrait: OrientationLock.PORTRAIT_UP,
  landscape: OrientationLock.LANDSCAPE,
  any: OrientationLock.DEFAULT,
};

function useFontScale(): number {
  return useWindowDimensions().fontScale;
}

export const deviceServices: Services = {
  storage: AsyncStorage,
  playHaptic,
  activateKeepAwake: activateKeepAwakeAsync,
  deactivateKeepAwake,
  lockOrientation: (orientation) => lockAsync(ORIENTATION_LOCKS[orientation]),
  hideSplashScreen: hideAsync,
  refreshTimeZone,
  useFontScale,
  SystemBars,
  TimePicker: Platform.OS === 'android' ? AndroidTimePicker : IosTimePicker,
  SheetTextInput: BottomSheetTextInput,
};
