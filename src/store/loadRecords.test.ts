import { DEFAULT_RECORDS, DEFAULT_RUN_TIMERS } from '@/src/lib/records';
import { createInMemoryStorage } from '@/test/jest/inMemoryStorage';
import { launchOnStorage, relaunchRuntime } from '@/test/jest/launchRuntime';
import {
  createLiveCountdown,
  createRecords,
  createRunningTimer,
  createStoppedTimer,
  createStoredValues,
} from '@/test/records';

import { loadRecords } from './loadRecords';
import storedDataV1 from './storedData.v1.json';

const OVERRIDES = {
  clockFormat: '12h',
  A: createRunningTimer('A', 5000),
  B: createStoppedTimer('B', 3000),
  countdown: createLiveCountdown(300_000, 190_000),
} as const;
const RECORDS = createRecords(OVERRIDES);
const RECORD_NAMES = {
  settings: ['settings'],
  runTimers: ['runA', 'runB'],
  countdown: ['countdown'],
};

function createStorage(values: Record<string, string> = {}) {
  return createInMemoryStorage({ ...createStoredValues(OVERRIDES), ...values });
}

async function loadWithValue(key: string, value: unknown) {
  return loadRecords(createStorage({ [key]: JSON.stringify(value) }));
}

it('treats missing keys as a first launch', async () => {
  expect(await loadRecords(createInMemoryStorage())).toEqual({
    records: DEFAULT_RECORDS,
    lostRecordNames: [],
    invalidKeys: [],
  });
});

it.each(Object.entries(storedDataV1))('loads format 1 data whole: %s', async (_name, records) => {
  const values = Object.fromEntries(
    Object.entries(records).map(([key, value]) => [key, JSON.stringify(value)]),
  );
  expect(await loadRecords(createInMemoryStorage(values))).toEqual({
    records,
    lostRecordNames: [],
    invalidKeys: [],
  });
});

describe.each(['settings', 'runTimers', 'countdown'] as const)('key %s', (key) => {
  const expectedRecords = { ...RECORDS, [key]: DEFAULT_RECORDS[key] };

  it.each(['', 'null', '{}', '[]', '42', '"text"', '{"state":"runn', '\u0000\uFFFD'])(
    'resets only itself when it holds %j',
    async (text) => {
      expect(await loadRecords(createStorage({ [key]: text }))).toMatchObject({
        records: expectedRecords,
        lostRecordNames: RECORD_NAMES[key],
      });
    },
  );

  it('is not reported again on the launch after it was invalid', async () => {
    const runtime = await launchOnStorage(createStorage({ [key]: '{' }));
    expect((await relaunchRuntime(runtime)).store.getState().notice).toBeNull();
  });

  it('is not overwritten with defaults when it was invalid', async () => {
    const { storage } = await launchOnStorage(createStorage({ [key]: '{' }));
    expect(storage.writtenKeys).toEqual([]);
  });

  it('loads after one failed read', async () => {
    const storage = createStorage();
    storage.readFailureCounts[key] = 1;
    expect((await loadRecords(storage)).records).toEqual(RECORDS);
  });

  it('resets only itself after two failed reads', async () => {
    const storage = createStorage();
    storage.readFailureCounts[key] = 2;
    expect(await loadRecords(storage)).toMatchObject({
      records: expectedRecords,
      lostRecordNames: RECORD_NAMES[key],
    });
  });

  it('is intact on the launch after two failed reads', async () => {
    const storage = createStorage();
    storage.readFailureCounts[key] = 2;
    const runtime = await relaunchRuntime(await launchOnStorage(storage));
    expect(runtime.store.getState()).toMatchObject({ ...RECORDS, notice: null });
  });
});

it.each([
  { accentColor: '#123456' },
  { clockFormat: 24 },
  { lastPage: 'fullscreen' },
  { lastRunTab: 'C' },
  { countdownFormat: undefined },
])('rejects settings with %j', async (change) => {
  expect(
    (await loadWithValue('settings', { ...RECORDS.settings, ...change })).lostRecordNames,
  ).toEqual(['settings']);
});

it.each([
  { id: 'B' },
  { label: '' },
  { label: '13 characters' },
  { label: 7 },
  { state: 'paused' },
  { state: 'stopped' },
  { accumulatedMs: -1 },
  { accumulatedMs: 1e300 },
  { accumulatedMs: '5' },
  { startedAtEpochMs: null },
  { startedAtEpochMs: -1 },
])('keeps B when A has %j', async (change) => {
  const { A, B } = RECORDS.runTimers;
  expect(await loadWithValue('runTimers', { A: { ...A, ...change }, B })).toMatchObject({
    records: { runTimers: { A: DEFAULT_RUN_TIMERS.A, B } },
    lostRecordNames: ['runA'],
  });
});

it('keeps B, without a second notice, on the launch after A was invalid', async () => {
  const storage = createStorage({ runTimers: JSON.stringify({ A: null, B: OVERRIDES.B }) });
  const runtime = await relaunchRuntime(await launchOnStorage(storage));
  expect(runtime.store.getState()).toMatchObject({ runTimers: { B: OVERRIDES.B }, notice: null });
});

it.each([
  { state: 'done' },
  { startedAtEpochMs: null },
  { zeroAtEpochMs: null },
  { zeroAtEpochMs: 1e300 },
  { state: 'idle' },
  { state: 'idle', startedAtEpochMs: null, remainingMsAtPause: 1 },
  { state: 'paused' },
  { state: 'paused', startedAtEpochMs: null, remainingMsAtPause: 0 },
  { state: 'paused', startedAtEpochMs: null, remainingMsAtPause: 360_000_000 },
  { state: 'countingUp', zeroAtEpochMs: null },
  { remainingMsAtPause: -1 },
  { setM: 60, originalMs: 3_600_000 },
  { setH: 100, originalMs: 360_300_000 },
  { setM: 4.5, originalMs: 270_000 },
  { setM: 6 },
  { setM: 0, originalMs: 0 },
  { targetClock: '24:00', targetEpochMs: 1 },
  { targetClock: '19:30' },
])('rejects a countdown with %j', async (change) => {
  expect(
    (await loadWithValue('countdown', { ...RECORDS.countdown, ...change })).lostRecordNames,
  ).toEqual(['countdown']);
});
