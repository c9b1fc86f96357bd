import { createLiveCountdown, createRecords, createRunningTimer, NOW } from '@/test/records';

import { getNextBoundaryEpochMs } from './timerSource';

const records = createRecords({
  A: { ...createRunningTimer('A', 930), accumulatedMs: 40 },
  countdown: createLiveCountdown(60_000, 5_020),
});

it('aligns tenths to the timer, its accumulated time included', () => {
  expect(getNextBoundaryEpochMs(records, ['runA'], 100, NOW + 50)).toBe(NOW + 130);
});

it('returns the earliest boundary of several sources', () => {
  expect(getNextBoundaryEpochMs(records, ['tod', 'runA', 'countdown'], 1000, NOW)).toBe(NOW + 20);
});

it('returns the following boundary when now lies on one', () => {
  expect(getNextBoundaryEpochMs(records, ['tod'], 1000, NOW)).toBe(NOW + 1000);
});

it('has no boundary for a stopped timer', () => {
  expect(getNextBoundaryEpochMs(records, ['runB'], 100, NOW)).toBe(Infinity);
});
