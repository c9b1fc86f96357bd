import AsyncStorage from '@react-native-async-storage/async-storage';
import type { ReactElement } from 'react';
import { TextInput, type TextInputProps } from 'react-native';

import type { Services } from '@/src/services/services';

import { WheelTimePicker } from './WheelTimePicker';

const DEFAULT_ROOT_FONT_SIZE = 16;

async function doNothing(): Promise<void> {}

/** The browser's font size setting stands in for the phone's. */
function getFontScale(): number {
  return parseFloat(getComputedStyle(document.documentElement).fontSize) / DEFAULT_ROOT_FONT_SIZE;
}

/** BottomSheetTextInput throws on blur in a browser. The field draws its own focus ring. */
function PlainTextInput({ style, ...props }: TextInputProps): ReactElement {
  return <TextInput {...props} style={[style, { outlineStyle: 'solid', outlineWidth: 0 }]} />;
}

/** Stand-ins for the browser preview. Storage is the real library, which uses localStorage. */
export const browserServices: Services = {
  storage: AsyncStorage,
  playHaptic: doNothing,
  activateKeepAwake: doNothing,
  deactivateKeepAwake: doNothing,
  lockOrientation: doNothing,
  hideSplashScreen: doNothing,
  refreshTimeZone: doNothing,
  useFontScale: getFontScale,
  SystemBars: () => null,
  TimePicker: WheelTimePicker,
  SheetTextInput: PlainTextInput,
};
