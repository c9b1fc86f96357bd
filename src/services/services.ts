import type { ComponentType } from 'react';
import type { TextInputProps } from 'react-native';

import type { ClockFormat } from '@/src/lib/records';

export interface Storage {
  getItem(key: string): Promise<string | null>;
  setItem(key: string, value: string): Promise<void>;
  removeItem(key: string): Promise<void>;
}

export type Haptic = 'press' | 'step' | 'refusal' | 'zero';
export type Orientation = 'portrait' | 'landscape' | 'any';

export interface TimePickerProps {
  /** "HH:MM", 24-hour, as are the callbacks' arguments. */
  value: string;
  clockFormat: ClockFormat;
  /** Called by an inline picker when its wheel comes to rest. */
  onChange(value: string): void;
  /** Called by a picker that has Set and Cancel buttons of its own. */
  onSet(value: string): void;
  onCancel(): void;
}

/** Everything that the app needs from the device. The entry point passes it to App. */
export interface Services {
  storage: Storage;
  playHaptic(haptic: Haptic): Promise<void>;
  /** The screen stays awake while any tag is active. */
  activateKeepAwake(tag: string): Promise<void>;
  deactivateKeepAwake(tag: string): Promise<void>;
  lockOrientation(orientation: Orientation): Promise<void>;
  hideSplashScreen(): Promise<void>;
  /** Makes Date use the device's current time zone. It may restart the app, so save first. */
  refreshTimeZone(): Promise<void>;
  /** A hook that returns the system font scale, where 1 is the default size. */
  useFontScale(): number;
  SystemBars: ComponentType<{ isHidden: boolean }>;
  TimePicker: ComponentType<TimePickerProps>;
  SheetTextInput: ComponentType<TextInputProps>;
}
