import * as Haptics from 'expo-haptics';
import { lockAsync, OrientationLock } from 'expo-screen-orientation';
import { reloadAppAsync } from 'expo';
import { Platform } from 'react-native';

import { deviceServices } from './deviceServices';

jest.mock('expo', () => ({ ...jest.requireActual('expo'), reloadAppAsync: jest.fn() }));
jest.mock('expo-haptics');
jest.mock('expo-screen-orientation');

const HAPTICS = ['press', 'step', 'refusal', 'zero'] as const;

if (Platform.OS === 'android') {
  it.each(HAPTICS)(
    'plays the %s haptic with a type that needs no permission at any API level',
    async (haptic) => {
      await deviceServices.playHaptic(haptic);
      const universalType = expect.stringMatching(
        /^(clock-tick|context-click|keyboard-tap|long-press|virtual-key)$/,
      );
      expect(Haptics.performAndroidHapticsAsync).toHaveBeenCalledWith(universalType);
    },
  );
} else {
  it.each(HAPTICS)('plays the %s haptic once', async (haptic) => {
    await deviceServices.playHaptic(haptic);
    const calls = [Haptics.impactAsync, Haptics.selectionAsync].flatMap(
      (play) => jest.mocked(play).mock.calls as unknown[],
    );
    expect(calls).toHaveLength(1);
  });
}

it('accepts both landscape directions', async () => {
  await deviceServices.lockOrientation('landscape');
  expect(lockAsync).toHaveBeenCalledWith(OrientationLock.LANDSCAPE);
});

it('does not reload while the time zone is unchanged', async () => {
  await deviceServices.refreshTimeZone();
  expect(reloadAppAsync).not.toHaveBeenCalled();
});

it('reloads when the time zone has changed', async () => {
  const tokyoFormat = new Intl.DateTimeFormat('en', { timeZone: 'Asia/Tokyo' });
  jest.spyOn(Intl, 'DateTimeFormat').mockReturnValueOnce(tokyoFormat);
  await deviceServices.refreshTimeZone();
  expect(reloadAppAsync).toHaveBeenCalledTimes(1);
});
