import { act, cleanup } from '@testing-library/react-native';
import { Dimensions, NativeModules } from 'react-native';
import { setUpTests } from 'react-native-reanimated';

import { NOW } from '../records';

jest.mock(
  'react-native-safe-area-context',
  () => jest.requireActual('react-native-safe-area-context/jest/mock').default,
);
jest.mock('@react-native-async-storage/async-storage', () =>
  jest.requireActual('@react-native-async-storage/async-storage/jest/async-storage-mock'),
);

// The native halves of Android's picker. Its dialog stays open until a test resolves `open`.
for (const name of [
  'RNCDatePicker',
  'RNCTimePicker',
  'RNCMaterialDatePicker',
  'RNCMaterialTimePicker',
]) {
  NativeModules[name] = {
    open: jest.fn(() => new Promise(() => {})),
    dismiss: jest.fn(async () => true),
  };
}

const PHONE_SIZE = { width: 390, height: 844, scale: 3, fontScale: 1 };
Dimensions.set({ window: PHONE_SIZE, screen: PHONE_SIZE });

jest.useFakeTimers();
setUpTests();

beforeEach(() => {
  jest.setSystemTime(NOW);
  jest.spyOn(console, 'error');
});

afterEach(async () => {
  // Reanimated's frame loop must run once after the unmount, or it stays stopped in later tests.
  cleanup();
  await act(() => jest.advanceTimersByTimeAsync(100));
  const errors = [...jest.mocked(console.error).mock.calls];
  jest.clearAllMocks();
  expect(errors).toEqual([]);
});
