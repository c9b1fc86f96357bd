import { launchRuntime } from '@/test/jest/launchRuntime';
import { createLiveCountdown, createPausedCountdown, createReadyCountdown } from '@/test/records';

it('restores a pause when a drag returns to its initial value', async () => {
  const countdown = createPausedCountdown(300_000, 190_000);
  const { actions, store } = await launchRuntime({ countdown });
  actions.beginUnitEdit('minutes');
  actions.updateUnitEdit('minutes', (initialValue) => initialValue + 3);
  actions.updateUnitEdit('minutes', (initialValue) => initialValue);
  expect(store.getState().countdown).toEqual(countdown);
});

it('plays one haptic for each change of value', async () => {
  const { actions, haptics } = await launchRuntime();
  actions.beginUnitEdit('minutes');
  for (const value of [0, 1, 1, 2]) actions.updateUnitEdit('minutes', () => value);
  expect(haptics).toEqual(['step', 'step']);
});

it('ends a drag when another finger presses Start and then Stop', async () => {
  const { actions, store } = await launchRuntime({ countdown: createReadyCountdown(300_000) });
  actions.beginUnitEdit('minutes');
  actions.startCountdown();
  actions.stopCountdown();
  actions.updateUnitEdit('minutes', () => 30);
  expect(store.getState().countdown).toMatchObject({ state: 'paused', setM: 5 });
});

it('keeps both values when a second drag takes over from the first', async () => {
  const { actions, store } = await launchRuntime();
  actions.beginUnitEdit('minutes');
  actions.updateUnitEdit('minutes', () => 5);
  actions.beginUnitEdit('seconds');
  actions.endUnitEdit('minutes');
  actions.updateUnitEdit('seconds', () => 30);
  expect(store.getState().countdown.originalMs).toBe(330_000);
});

it('ignores a drag while the countdown is running', async () => {
  const countdown = createLiveCountdown(300_000, 190_000);
  const { actions, store } = await launchRuntime({ countdown });
  actions.beginUnitEdit('minutes');
  actions.updateUnitEdit('minutes', () => 30);
  expect(store.getState().countdown).toEqual(countdown);
});
