import * as fc from 'fast-check';

import {
  advanceTime,
  launchRuntime,
  moveWallClock,
  relaunchRuntime,
  type TestRuntime,
} from '@/test/jest/launchRuntime';
import { ReferenceModel } from '@/test/jest/ReferenceModel';
import { createLiveCountdown, createRunningTimer } from '@/test/records';

import { createSnapshotStore, startSnapshotRefresh } from './snapshotStore';

const HOUR = 3_600_000;

interface Simulation {
  runtime: TestRuntime;
  model: ReferenceModel;
}

async function passTime({ model }: Simulation, durationMs: number) {
  await advanceTime(durationMs);
  model.passTime(durationMs);
}

/** Each step receives a random integer from 0 to 99,999. */
const STEPS: Record<string, (simulation: Simulation, value: number) => void | Promise<void>> = {
  passTime,
  toggleRunTimer({ runtime, model }, value) {
    for (const subject of [runtime.actions, model]) subject.toggleRunTimer(value % 2 ? 'A' : 'B');
  },
  resetRunTimer({ runtime, model }, value) {
    for (const subject of [runtime.actions, model]) subject.resetRunTimer(value % 2 ? 'A' : 'B');
  },
  start({ runtime, model }) {
    runtime.actions.startCountdown();
    model.start();
  },
  stopOrReset({ runtime, model }, value) {
    runtime.actions[value % 3 ? 'stopCountdown' : 'resetCountdown']();
    model[value % 3 ? 'stop' : 'reset']();
  },
  async clear(simulation, value) {
    const { runtime, model } = simulation;
    const wasSet = model.countdown.setMs > 0;
    runtime.actions.clearCountdown();
    if (!wasSet || value % 2) return model.load(0);
    await passTime(simulation, value % 6000);
    runtime.actions.acceptUndoOffer();
  },
  tapUnit({ runtime, model }, value) {
    runtime.actions.changeUnit('seconds', () => value % 60);
    model.setUnit(1000, value % 60);
  },
  dragUnit({ runtime, model }, value) {
    runtime.actions.beginUnitEdit('minutes');
    for (const step of [7, value % 4]) runtime.actions.updateUnitEdit('minutes', () => step);
    model.setUnit(60_000, value % 4);
  },
  adjust({ runtime, model }, value) {
    runtime.actions.adjustCountdown(value % 2 ? 60_000 : -60_000);
    model.adjust(value % 2 ? 60_000 : -60_000);
  },
  setTarget({ runtime, model }, value) {
    const targetEpochMs = (Math.floor(Date.now() / 60_000) + 1 + (value % 10)) * 60_000;
    runtime.actions.setTarget(new Date(targetEpochMs).toISOString().slice(11, 16));
    model.setTarget(targetEpochMs - Date.now());
  },
  changeClock({ runtime, model }, value) {
    const changeMs = (value + 1001) * (value % 2 ? 1 : -1);
    moveWallClock(changeMs);
    model.changeClock(changeMs);
    runtime.syncClock();
  },
  sleep({ runtime, model }, value) {
    runtime.setAppStatus('background');
    moveWallClock(value);
    model.passTime(value);
    runtime.setAppStatus('active');
  },
  injectWriteFault({ runtime: { storage } }, value) {
    storage.isWriteFailing = value % 2 === 0;
    storage.writeDelaysMs = [value % 300, value % 7];
  },
  async restart(simulation, value) {
    const { runtime, model } = simulation;
    Object.assign(runtime.storage, {
      isWriteFailing: false,
      readFailureCounts: { runTimers: value % 2, countdown: 1 },
    });
    runtime.setAppStatus('background');
    await passTime(simulation, 1000);
    simulation.runtime = await relaunchRuntime(runtime, value);
    model.passTime(value);
  },
};

it('matches the reference model through 12,000 random actions, restarts and faults', async () => {
  const step = fc.tuple(fc.constantFrom(...Object.keys(STEPS)), fc.nat(99_999));
  const simulation = { runtime: await launchRuntime(), model: new ReferenceModel() };

  for (const [index, [stepName, value]] of fc.sample(fc.noBias(step), 12_000).entries()) {
    await STEPS[stepName](simulation, value);
    const { runtime, model } = simulation;
    const actual = (['runA', 'runB', 'countdown'] as const).map(runtime.readDisplay);
    const expected = [model.readRunTimer('A'), model.readRunTimer('B'), model.readCountdown()];
    expect({ index, stepName, displays: actual }).toEqual({ index, stepName, displays: expected });
  }
});

describe('over 100 hours, with the display visible for 5 minutes of each', () => {
  const VISIBLE_MS = 300_000;

  async function simulateHours() {
    const runtime = await launchRuntime({
      A: createRunningTimer('A', 0),
      countdown: createLiveCountdown(50 * HOUR, 50 * HOUR),
    });
    const snapshotStore = createSnapshotStore(runtime);
    const secondPhasesMs: number[] = [];
    const pendingTimeoutCounts = new Set<number>();
    snapshotStore.subscribe(({ nowEpochMs }, previous) => {
      if (Math.floor(nowEpochMs / 1000) > Math.floor(previous.nowEpochMs / 1000)) {
        secondPhasesMs.push(nowEpochMs % 1000);
      }
    });
    for (let hour = 0; hour < 100; hour++) {
      const stopRefresh = startSnapshotRefresh(runtime, snapshotStore, ['runA', 'countdown'], 1000);
      jest.advanceTimersByTime(VISIBLE_MS);
      stopRefresh();
      jest.advanceTimersByTime(HOUR - VISIBLE_MS);
      pendingTimeoutCounts.add(jest.getTimerCount());
    }
    return { runtime, secondPhasesMs, pendingTimeoutCounts };
  }

  it('refreshes every second on its boundary', async () => {
    const { secondPhasesMs } = await simulateHours();
    expect(secondPhasesMs).toEqual(Array(100 * 301 - 1).fill(0));
  });

  it('does not drift', async () => {
    const { runtime } = await simulateHours();
    runtime.actions.toggleRunTimer('A');
    runtime.actions.stopCountdown();
    expect(runtime.store.getState()).toMatchObject({
      runTimers: { A: { accumulatedMs: 100 * HOUR } },
      countdown: { remainingMsAtPause: 50 * HOUR },
    });
  });

  it('leaves only the zero timeout pending, and none after zero', async () => {
    const { pendingTimeoutCounts } = await simulateHours();
    expect([...pendingTimeoutCounts]).toEqual([1, 0]);
  });
});
