import {
  advanceTime,
  launchRuntime,
  relaunchRuntime,
  type TestRuntime,
} from '@/test/jest/launchRuntime';
import { createReadyCountdown, createRunningTimer } from '@/test/records';

function dragMinutesTo({ actions }: TestRuntime, value: number) {
  actions.beginUnitEdit('minutes');
  for (let step = 1; step <= value; step++) actions.updateUnitEdit('minutes', () => step);
}

it('writes nothing on a first launch', async () => {
  const { storage } = await launchRuntime();
  expect(storage.values).toEqual({});
});

it('writes nothing when it loads running timers', async () => {
  const { storage } = await launchRuntime({ A: createRunningTimer('A', 5000) });
  expect(storage.writtenKeys).toEqual([]);
});

it('writes only the key that changed, at once', async () => {
  const { actions, storage } = await launchRuntime();
  actions.toggleRunTimer('A');
  await advanceTime();
  expect(storage.writtenKeys).toEqual(['runTimers']);
});

describe('during a drag', () => {
  it('writes nothing for 149 ms', async () => {
    const runtime = await launchRuntime();
    dragMinutesTo(runtime, 20);
    await advanceTime(149);
    expect(runtime.storage.writtenKeys).toEqual([]);
  });

  it('writes a burst of steps once, after 150 ms', async () => {
    const runtime = await launchRuntime();
    dragMinutesTo(runtime, 20);
    await advanceTime(150);
    expect(runtime.storage.writtenKeys).toEqual(['countdown']);
  });

  it.each([
    ['the gesture ends', (runtime: TestRuntime) => runtime.actions.endUnitEdit('minutes')],
    ['the app becomes inactive', (runtime: TestRuntime) => runtime.setAppStatus('inactive')],
    ['the app enters the background', (runtime: TestRuntime) => runtime.setAppStatus('background')],
  ])('flushes when %s', async (_name, interrupt) => {
    const runtime = await launchRuntime();
    dragMinutesTo(runtime, 20);
    interrupt(runtime);
    await advanceTime();
    expect(runtime.storage.readRecord('countdown').setM).toBe(20);
  });

  it('does not overwrite a later Start', async () => {
    const runtime = await launchRuntime();
    dragMinutesTo(runtime, 20);
    runtime.actions.startCountdown();
    await advanceTime(1000);
    expect(runtime.storage.readRecord('countdown')).toMatchObject({ state: 'running', setM: 20 });
  });
});

describe('with slow writes', () => {
  it('never lands an older value last', async () => {
    const { actions, storage } = await launchRuntime();
    storage.writeDelaysMs = [500, 10];
    actions.toggleRunTimer('A');
    await advanceTime(100);
    actions.toggleRunTimer('A');
    await advanceTime(1000);
    expect(storage.readRecord('runTimers').A).toMatchObject({
      state: 'stopped',
      accumulatedMs: 100,
    });
  });

  it('does not delay a timer behind another key', async () => {
    const { actions, storage } = await launchRuntime();
    storage.writeDelaysMs = [60_000];
    actions.setSetting('clockFormat', '12h');
    await advanceTime();
    actions.toggleRunTimer('A');
    await advanceTime();
    expect(storage.readRecord('runTimers').A.state).toBe('running');
  });

  it('saves an Undo that comes while the Clear is being written', async () => {
    const countdown = createReadyCountdown(60_000);
    const { actions, storage } = await launchRuntime({ countdown });
    storage.writeDelaysMs = [500];
    actions.clearCountdown();
    await advanceTime(100);
    actions.acceptUndoOffer();
    await advanceTime(1000);
    expect(storage.readRecord('countdown')).toEqual(countdown);
  });
});

describe('after a failed write', () => {
  async function startWithFailedWrite() {
    const runtime = await launchRuntime();
    runtime.storage.isWriteFailing = true;
    runtime.actions.toggleRunTimer('A');
    await advanceTime(2000);
    return runtime;
  }

  it('keeps the timer running in memory', async () => {
    const runtime = await startWithFailedWrite();
    expect(runtime.readDisplay('runA')).toBe('00:00:02.0');
  });

  it('retries on the next change of any record', async () => {
    const runtime = await startWithFailedWrite();
    runtime.storage.isWriteFailing = false;
    runtime.actions.setSetting('clockFormat', '12h');
    expect((await relaunchRuntime(runtime)).readDisplay('runA')).toBe('00:00:02.0');
  });

  it('retries when the app enters the background', async () => {
    const runtime = await startWithFailedWrite();
    runtime.storage.isWriteFailing = false;
    runtime.setAppStatus('background');
    expect((await relaunchRuntime(runtime)).readDisplay('runA')).toBe('00:00:02.0');
  });

  it('tells the user', async () => {
    const { store } = await startWithFailedWrite();
    expect(store.getState().notice).toEqual({ type: 'writeFailed' });
  });

  it('does not tell the user again while writes keep failing', async () => {
    const { store, actions } = await startWithFailedWrite();
    actions.dismissToast(store.getState().notice!);
    actions.toggleRunTimer('B');
    await advanceTime();
    expect(store.getState().notice).toBeNull();
  });
});
