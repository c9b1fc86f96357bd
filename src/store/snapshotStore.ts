import { createStore, type StoreApi } from 'zustand/vanilla';

import type { Snapshot } from '@/src/lib/reading';
import type { Records } from '@/src/lib/records';
import { getNextBoundaryEpochMs, type TimerSource } from '@/src/lib/timerSource';

import type { Runtime } from './runtime';

/** The clock is read at least this often, so that a change of the device clock shows promptly. */
const POLL_INTERVAL_MS = 100;

export type SnapshotStore = StoreApi<Snapshot>;

function createSnapshot({ settings, runTimers, countdown }: Records, nowEpochMs: number): Snapshot {
  return { settings, runTimers, countdown, nowEpochMs };
}

/** Safe to call while rendering: unlike syncClock, it never changes the app store. */
export function createSnapshotStore(runtime: Runtime): SnapshotStore {
  return createStore(() => createSnapshot(runtime.store.getState(), Date.now()));
}

/**
 * Refreshes snapshotStore now, on every change of the app state, and, outside the background, on
 * each resolutionMs boundary of the `sources` that are counting. Returns a function that stops it.
 */
export function startSnapshotRefresh(
  runtime: Runtime,
  snapshotStore: SnapshotStore,
  sources: readonly TimerSource[],
  resolutionMs: number,
): () => void {
  let timeout: ReturnType<typeof setTimeout> | undefined;
  let boundaryEpochMs = Infinity;

  function schedulePoll(nowEpochMs: number): void {
    clearTimeout(timeout);
    if (boundaryEpochMs === Infinity) return;
    timeout = setTimeout(poll, Math.min(boundaryEpochMs - nowEpochMs, POLL_INTERVAL_MS));
  }

  function poll(): void {
    const nowEpochMs = runtime.syncClock();
    if (nowEpochMs >= boundaryEpochMs) refresh();
    else schedulePoll(nowEpochMs);
  }

  function refresh(): void {
    const nowEpochMs = runtime.syncClock();
    const state = runtime.store.getState();
    const activeSources = state.appStatus === 'background' ? [] : sources;
    boundaryEpochMs = getNextBoundaryEpochMs(state, activeSources, resolutionMs, nowEpochMs);
    schedulePoll(nowEpochMs);
    snapshotStore.setState(createSnapshot(state, nowEpochMs), true);
  }

  refresh();
  const unsubscribe = runtime.store.subscribe(refresh);
  return () => {
    unsubscribe();
    clearTimeout(timeout);
  };
}
