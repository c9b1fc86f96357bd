import { fireEvent, screen } from '@testing-library/react-native';
import { NavigationBar } from 'expo-navigation-bar';
import { Platform, StatusBar } from 'react-native';

import {
  advanceTime,
  finishAnimations,
  getElement,
  getPageTitle,
  pressBack,
  renderApp,
  setAppStatus,
  tap,
} from '@/test/jest/renderApp';
import {
  createLiveCountdown,
  createRunningTimer,
  createStoppedTimer,
  type RecordOverrides,
} from '@/test/records';

async function openRunB(overrides: RecordOverrides = {}) {
  const app = await renderApp({
    lastPage: 'run',
    lastRunTab: 'B',
    B: createStoppedTimer('B', 3000),
    ...overrides,
  });
  await tap('run-display-B');
  return app;
}

async function closeFullscreen() {
  await tap('fullscreen-display');
  await tap('fullscreen-close');
}

/** Returns the hidden state of the status bar, and of the home indicator or navigation bar. */
function getHiddenBars() {
  const bottomBar =
    Platform.OS === 'ios'
      ? screen.UNSAFE_getByProps({ screenId: 'home-indicator' }).props.homeIndicatorHidden
      : screen.UNSAFE_getByType(NavigationBar).props.hidden;
  return [screen.UNSAFE_getByType(StatusBar).props.hidden, bottomBar];
}

it('shows only the label and the timer', async () => {
  await openRunB();
  expect(screen.getAllByText(/./).map(({ props }) => props.children)).toEqual(['Run B · Stopped']);
  expect(getElement('fullscreen-display')).toHaveTextContent('00:00:03.0');
});

it('hides the system bars', async () => {
  await openRunB();
  expect(getHiddenBars()).toEqual([true, true]);
});

it('restores the system bars on Close', async () => {
  await openRunB();
  await closeFullscreen();
  expect(getHiddenBars()).toEqual([false, false]);
});

it('locks landscape, and portrait again on Close', async () => {
  const { services } = await openRunB();
  await closeFullscreen();
  expect(jest.mocked(services.lockOrientation).mock.calls.flat()).toEqual([
    'portrait',
    'landscape',
    'portrait',
  ]);
});

it('locks landscape again on return from the background', async () => {
  const { services } = await openRunB();
  await setAppStatus('background');
  jest.mocked(services.lockOrientation).mockClear();
  await setAppStatus('active');
  expect(services.lockOrientation).toHaveBeenCalledWith('landscape');
});

it('keeps the screen awake for a stopped timer', async () => {
  expect((await openRunB()).isAwake()).toBe(true);
});

it.each([
  [3999, true],
  [4000, false],
])('%i ms after the second tap, Close is visible: %s', async (delayMs, expected) => {
  await openRunB();
  await tap('fullscreen-display');
  await advanceTime(3000);
  await tap('fullscreen-display');
  await advanceTime(delayMs);
  expect(screen.queryByTestId('fullscreen-close') !== null).toBe(expected);
});

it("closes on the screen reader's escape action", async () => {
  await openRunB();
  fireEvent(screen.getByRole('timer'), 'accessibilityEscape');
  await advanceTime();
  expect(getPageTitle()).toBe('Run Time');
});

if (Platform.OS === 'android') {
  it('closes on Back, to the page that opened it', async () => {
    await openRunB();
    await pressBack();
    expect(getPageTitle()).toBe('Run Time');
  });

  it('is not reopened by a second Back', async () => {
    await openRunB();
    await pressBack();
    expect(await pressBack()).toBe(false);
  });
}

it('shows no sheet that a second finger opened at the same moment', async () => {
  await renderApp({ lastPage: 'countdown' });
  await tap('countdown-target');
  await tap('countdown-display');
  expect(screen.queryByText('Target time', { includeHiddenElements: true })).toBeNull();
});

it('shows no toast', async () => {
  await renderApp({ lastPage: 'run', A: createStoppedTimer('A', 3000) });
  await tap('run-reset-A');
  await tap('run-display-A');
  expect(screen.queryByText('Run A reset', { includeHiddenElements: true })).toBeNull();
});

it("plays the countdown's zero haptic while it shows another timer", async () => {
  const { services } = await openRunB({ countdown: createLiveCountdown(60_000, 2000) });
  await advanceTime(5000);
  expect(jest.mocked(services.playHaptic).mock.calls).toEqual([['zero']]);
});

it('keeps counting under Control Centre, where mirroring is started', async () => {
  await openRunB({ B: createRunningTimer('B', 0) });
  await setAppStatus('inactive');
  await advanceTime(2000);
  expect(getElement('fullscreen-display')).toHaveTextContent('00:00:02.0');
});

it('sets no timeout for a stopped timer, even while another one runs', async () => {
  await openRunB({ A: createRunningTimer('A', 0) });
  await finishAnimations();
  await advanceTime(1000);
  expect(jest.getTimerCount()).toBe(0);
});
