import { createLiveCountdown, createRecords, createRunningTimer, NOW } from '@/test/records';

import { getRefreshDelayMs } from './timerSource';

const records = createRecords({
  A: { ...createRunningTimer('A', 930), accumulatedMs: 40 },
  countdown: createLiveCountdown(60_000, 5_020),
});

it('aligns tenths to the timer, its accumulated time included', () => {
  expect(getRefreshDelayMs(records, ['runA'], 100, NOW + 50)).toBe(80);
});

it('waits for the earliest boundary of several sources', () => {
  expect(getRefreshDelayMs(records, ['tod', 'runA', 'countdown'], 1000, NOW)).toBe(20);
});

it('waits at most 100 ms', () => {
  expect(getRefreshDelayMs(records, ['tod'], 1000, NOW)).toBe(100);
});

it('does not refresh a stopped timer', () => {
  expect(getRefreshDelayMs(records, ['runB'], 100, NOW)).toBeNull();
});
