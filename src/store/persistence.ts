import debounce from 'lodash.debounce';

import { DEFAULT_RECORDS, type Records } from '@/src/lib/records';
import type { Storage } from '@/src/services/services';

import type { AppStore } from './appStore';

const STORAGE_KEYS = ['settings', 'runTimers', 'countdown'] as const;
const UNIT_EDIT_DEBOUNCE_MS = 150;

export interface Persistence {
  /** Writes every unsaved record now. Resolves to whether storage then matches the store. */
  flushPendingWrites(): Promise<boolean>;
  stop(): void;
}

/**
 * Writes each changed record of `store` to `storage`. Writes of one key run in sequence, and each
 * takes the state as it is when it starts, so an older value never lands after a newer one.
 */
export function startPersistence(
  store: AppStore,
  storage: Storage,
  invalidKeys: (keyof Records)[],
): Persistence {
  /** The JSON that storage holds for each key. A key is absent when that is unknown. */
  const savedJson = new Map(
    STORAGE_KEYS.map((key) => [key, JSON.stringify(store.getState()[key])]),
  );
  const queues = new Map<keyof Records, Promise<void>>();
  let hasReportedFailure = false;

  function isSaved(key: keyof Records): boolean {
    return savedJson.get(key) === JSON.stringify(store.getState()[key]);
  }

  async function writeIfChanged(key: keyof Records): Promise<void> {
    if (isSaved(key)) return;
    const json = JSON.stringify(store.getState()[key]);
    savedJson.delete(key);
    await storage.setItem(key, json);
    savedJson.set(key, json);
    if (STORAGE_KEYS.every(isSaved)) hasReportedFailure = false;
  }

  function reportFailure(): void {
    if (hasReportedFailure) return;
    hasReportedFailure = true;
    store.setState((state) => ({ notice: state.notice ?? { type: 'writeFailed' } }));
  }

  function enqueue(key: keyof Records, operation: () => Promise<void>): Promise<void> {
    const queue = (queues.get(key) ?? Promise.resolve()).then(operation).catch(reportFailure);
    queues.set(key, queue);
    return queue;
  }

  async function flushPendingWrites(): Promise<boolean> {
    scheduleFlush.cancel();
    await Promise.all(STORAGE_KEYS.map((key) => enqueue(key, () => writeIfChanged(key))));
    return STORAGE_KEYS.every(isSaved);
  }

  const scheduleFlush = debounce(flushPendingWrites, UNIT_EDIT_DEBOUNCE_MS);

  // Invalid data must go, or every launch would report it again. A key with nothing left in it is
  // removed; runTimers is rewritten when one of its two timers survived.
  for (const key of invalidKeys) {
    const isDefault = savedJson.get(key) === JSON.stringify(DEFAULT_RECORDS[key]);
    if (!isDefault) savedJson.delete(key);
    enqueue(key, () => (isDefault ? storage.removeItem(key) : writeIfChanged(key)));
  }

  const unsubscribe = store.subscribe((state, previous) => {
    const hasRecordChanged = STORAGE_KEYS.some((key) => state[key] !== previous[key]);
    const isUnitEditStep = state.unitEdit !== null && state.countdown !== previous.countdown;
    const hasUnitEditEnded = state.unitEdit === null && previous.unitEdit !== null;
    if (isUnitEditStep) scheduleFlush();
    else if (hasRecordChanged || hasUnitEditEnded) flushPendingWrites();
  });

  return {
    flushPendingWrites,
    stop() {
      unsubscribe();
      scheduleFlush.cancel();
    },
  };
}
