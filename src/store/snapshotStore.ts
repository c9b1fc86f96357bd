import { createStore, type StoreApi } from 'zustand/vanilla';

import type { Snapshot } from '@/src/lib/reading';
import type { Records } from '@/src/lib/records';
import { getRefreshDelayMs, type TimerSource } from '@/src/lib/timerSource';

import type { Runtime } from './runtime';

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

  function refresh(): void {
    const nowEpochMs = runtime.syncClock();
    const state = runtime.store.getState();
    snapshotStore.setState(createSnapshot(state, nowEpochMs), true);
    clearTimeout(timeout);
    if (state.appStatus === 'background') return;
    const delayMs = getRefreshDelayMs(state, sources, resolutionMs, nowEpochMs);
    if (delayMs !== null) timeout = setTimeout(refresh, delayMs);
  }

  refresh();
  const unsubscribe = runtime.store.subscribe(refresh);
  return () => {
    unsubscribe();
    clearTimeout(timeout);
  };
}
