import { advanceTime, launchRuntime } from '@/test/jest/launchRuntime';
import { createLiveCountdown, createReadyCountdown, createStoppedTimer } from '@/test/records';

import type { Actions } from './runtime';

const TIMERS = { A: createStoppedTimer('A', 8000), countdown: createLiveCountdown(60_000, 4000) };

it('restores a run timer after Reset', async () => {
  const { actions, readDisplay } = await launchRuntime(TIMERS);
  actions.resetRunTimer('A');
  actions.acceptUndoOffer();
  expect(readDisplay('runA')).toBe('00:00:08.0');
});

describe.each(['clearCountdown', 'resetCountdown'] as const)('after %s', (actionName) => {
  it.each([
    [3000, '00:00:01'],
    [5000, '+00:00:01'],
  ])('restores a live countdown %i ms later as if uninterrupted', async (delayMs, expected) => {
    const { actions, readDisplay } = await launchRuntime(TIMERS);
    actions[actionName]();
    await advanceTime(delayMs);
    actions.acceptUndoOffer();
    expect(readDisplay('countdown')).toBe(expected);
  });

  it('keeps the offer when the button is pressed twice', async () => {
    const { actions, readDisplay } = await launchRuntime(TIMERS);
    actions[actionName]();
    actions[actionName]();
    actions.acceptUndoOffer();
    expect(readDisplay('countdown')).toBe('00:00:04');
  });
});

it('makes no offer for Reset of a countdown that has not started', async () => {
  const { actions, store } = await launchRuntime({ countdown: createReadyCountdown(60_000) });
  actions.resetCountdown();
  expect(store.getState().undoOffer).toBeNull();
});

const resetA = (actions: Actions) => actions.resetRunTimer('A');
const resetCountdown = (actions: Actions) => actions.resetCountdown();

it.each([
  [
    'Start of the same timer withdraws',
    resetA,
    (actions: Actions) => actions.toggleRunTimer('A'),
    false,
  ],
  [
    'renaming the same timer withdraws',
    resetA,
    (actions: Actions) => actions.setRunTimerLabel('A', 'Act 1'),
    false,
  ],
  [
    'Start of the other timer keeps',
    resetA,
    (actions: Actions) => actions.toggleRunTimer('B'),
    true,
  ],
  ['Stop of the countdown keeps', resetA, (actions: Actions) => actions.stopCountdown(), true],
  [
    'Start of the reset countdown withdraws',
    resetCountdown,
    (actions: Actions) => actions.startCountdown(),
    false,
  ],
  [
    'an edit of the reset countdown withdraws',
    resetCountdown,
    (actions: Actions) => actions.changeUnit('hours', () => 1),
    false,
  ],
])('%s the offer', async (_name, makeOffer, laterAction, isOffered) => {
  const { actions, store } = await launchRuntime(TIMERS);
  makeOffer(actions);
  laterAction(actions);
  expect(store.getState().undoOffer !== null).toBe(isOffered);
});
