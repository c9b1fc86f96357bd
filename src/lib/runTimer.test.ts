import { createRunningTimer, createStoppedTimer, NOW } from '@/test/records';

import { getElapsedMs, resetRunTimer, startRunTimer, stopRunTimer } from './runTimer';

const running = createRunningTimer('A', 5000);
const stopped = createStoppedTimer('A', 3000);

it('adds the current run to the accumulated time', () => {
  expect(getElapsedMs(startRunTimer(stopped, NOW), NOW + 1500)).toBe(4500);
});

it('accumulates the current run on Stop', () => {
  expect(stopRunTimer(running, NOW)).toEqual(createStoppedTimer('A', 5000));
});

it('ignores Start while running', () => {
  expect(startRunTimer(running, NOW)).toBe(running);
});

it('ignores Stop while stopped', () => {
  expect(stopRunTimer(stopped, NOW)).toBe(stopped);
});

it('resets a stopped timer to zero', () => {
  expect(resetRunTimer(stopped).accumulatedMs).toBe(0);
});

it('ignores Reset while running', () => {
  const resumed = startRunTimer(stopped, NOW);
  expect(resetRunTimer(resumed)).toBe(resumed);
});

it('never returns a negative elapsed time', () => {
  expect(getElapsedMs(running, NOW - 60_000)).toBe(0);
});

it('keeps counting past 100 hours', () => {
  expect(getElapsedMs(running, NOW + 400_000_000)).toBe(400_005_000);
});
