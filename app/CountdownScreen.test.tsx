import { act, fireEvent, screen } from '@testing-library/react-native';
import { DeviceEventEmitter } from 'react-native';
import { State } from 'react-native-gesture-handler';
import { getByGestureTestId } from 'react-native-gesture-handler/jest-utils';

import { COLORS } from '@/src/theme/colors';
import {
  activate,
  advanceTime,
  fireGesture,
  getElement,
  renderApp,
  setAppStatus,
  swipe,
  tap,
} from '@/test/jest/renderApp';
import {
  createFrozenCountdown,
  createLiveCountdown,
  createPausedCountdown,
  createReadyCountdown,
  type RecordOverrides,
} from '@/test/records';

const RUNNING = createLiveCountdown(300_000, 190_000);

function renderCountdown(overrides: RecordOverrides = {}) {
  return renderApp({ lastPage: 'countdown', ...overrides });
}

/** fireGestureHandler always ends a gesture, so a held press is sent as single state changes. */
async function sendLongPressState(unit: string, oldState: State, state: State) {
  const { handlerTag } = getByGestureTestId(`${unit}-long-press`);
  act(() =>
    DeviceEventEmitter.emit('onGestureHandlerStateChange', { handlerTag, oldState, state }),
  );
  await advanceTime();
}

async function holdUnit(unit: string, heldMs: number) {
  await advanceTime(500);
  await sendLongPressState(unit, State.BEGAN, State.ACTIVE);
  await advanceTime(heldMs - 500);
}

describe.each([
  ['Not set', undefined, ['target']],
  ['Ready', createReadyCountdown(300_000), ['reset', 'clear', 'target', 'start']],
  ['Running', RUNNING, ['subtract-minute', 'add-minute', 'reset', 'clear', 'stop']],
  ['Paused', createPausedCountdown(300_000, 1000), ['reset', 'clear', 'target', 'start']],
  ['Overtime', createLiveCountdown(300_000, -1000), ['add-minute', 'reset', 'clear', 'stop']],
  ['Overtime stopped', createFrozenCountdown(300_000, 1000), ['reset', 'clear', 'start']],
])('in the state "%s"', (stateName, countdown, expectedControls) => {
  it('names the state', async () => {
    await renderCountdown({ countdown });
    expect(screen.getByText(stateName)).toBeOnTheScreen();
  });

  it(`enables only ${expectedControls.join(', ')}`, async () => {
    await renderCountdown({ countdown });
    const testIds = screen
      .getAllByRole('button', { disabled: false })
      .map(({ props }) => props.testID);
    expect(testIds.filter(Boolean)).toEqual(expectedControls.map((name) => `countdown-${name}`));
  });
});

it('measures a drag from the touch-down point', async () => {
  await renderCountdown();
  await fireGesture('minutes-drag', [
    { state: State.BEGAN, absoluteX: 100, absoluteY: 500 },
    { state: State.ACTIVE, absoluteX: 120, absoluteY: 500, translationX: 0 },
    { state: State.ACTIVE, absoluteX: 340, absoluteY: 545, translationX: 220 },
  ]);
  expect(getElement('countdown-display')).toHaveTextContent('00:20:00');
});

describe('a long press of S', () => {
  it.each([
    [500, '00:00:01'],
    [1499, '00:00:05'],
    [2000, '00:00:16'],
    [4149, '00:00:58'],
    [4150, '00:00:59'],
    [8000, '00:00:59'],
  ])('after %i ms reads %s', async (heldMs, expected) => {
    await renderCountdown();
    await holdUnit('seconds', heldMs);
    expect(getElement('countdown-display')).toHaveTextContent(expected);
  });

  it.each([
    ['release', () => sendLongPressState('seconds', State.ACTIVE, State.END)],
    ['cancellation', () => sendLongPressState('seconds', State.ACTIVE, State.CANCELLED)],
    ['an incoming call', () => setAppStatus('inactive')],
    ['Start by a second finger', () => tap('countdown-start')],
  ])('stops and saves on %s', async (_name, interrupt) => {
    const { storage } = await renderCountdown();
    await holdUnit('seconds', 2000);
    await interrupt();
    await advanceTime(1000);
    expect(storage.readRecord('countdown').setS).toBe(16);
  });
});

describe('while locked', () => {
  it.each(['minutes-drag', 'countdown-target'])(
    'plays the refusal haptic for %s',
    async (gestureTestId) => {
      const { services } = await renderCountdown({ countdown: RUNNING });
      await fireGesture(gestureTestId);
      expect(jest.mocked(services.playHaptic).mock.calls).toEqual([['refusal']]);
    },
  );

  it('says why', async () => {
    await renderCountdown({ countdown: RUNNING });
    expect(screen.getByText('Stop to change the time')).toBeOnTheScreen();
  });
});

it.each([
  ['increment', '6 minutes'],
  ['decrement', '4 minutes'],
  ['clear', '0 minutes'],
])('lets a screen reader %s a unit', async (actionName, text) => {
  await renderCountdown({ countdown: createReadyCountdown(300_000) });
  const minutes = screen.getByRole('adjustable', { name: 'Minutes' });
  fireEvent(minutes, 'accessibilityAction', { nativeEvent: { actionName } });
  expect(minutes).toHaveAccessibilityValue({ text });
});

it('turns amber at 00:01:00', async () => {
  await renderCountdown({ countdown: createLiveCountdown(300_000, 61_000) });
  await advanceTime(1000);
  expect(getElement('countdown-display')).toHaveStyle({ color: COLORS.warning });
});

it('selects the previous format, wrapping, on a swipe to the right', async () => {
  await renderCountdown({ countdown: createReadyCountdown(300_000) });
  await swipe('format-swipe', 150);
  expect(getElement('countdown-display')).toHaveTextContent('300');
});

it('selects the next format from its caption', async () => {
  await renderCountdown({ countdown: createReadyCountdown(300_000) });
  await activate('button', /^Format/);
  expect(getElement('countdown-display')).toHaveTextContent('00:05:00:00');
});

describe('a live timecode', () => {
  const getTimecodeInput = () =>
    getElement('countdown-display')
      .findByProps({ editable: false })
      .findByType('TextInput' as never);
  const readTimecode = () => getTimecodeInput().props.jestAnimatedProps.value.text;

  it('shows all 30 frames of a second', async () => {
    await renderCountdown({ countdown: RUNNING, countdownFormat: 'timecode' });
    await advanceTime(100);
    const frames = new Set<string>();
    for (let step = 0; step < 125; step++) {
      await advanceTime(8);
      frames.add(readTimecode().slice(-2));
    }
    expect(frames.size).toBe(30);
  });

  it('does not commit a React render between seconds', async () => {
    const { onCommit } = await renderCountdown({ countdown: RUNNING, countdownFormat: 'timecode' });
    await advanceTime(1050);
    onCommit.mockClear();
    await advanceTime(900);
    expect(onCommit).not.toHaveBeenCalled();
  });

  it('shows no wrong frame when the device clock changes', async () => {
    await renderCountdown({ countdown: RUNNING, countdownFormat: 'timecode' });
    await advanceTime(110);
    jest.setSystemTime(Date.now() + 60_000);
    const seconds = new Set<string>();
    for (let step = 0; step < 30; step++) {
      await advanceTime(16);
      seconds.add(readTimecode().slice(0, 8));
    }
    expect([...seconds]).toEqual(['00:03:09']);
  });
});
