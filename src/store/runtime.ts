import { ignoreRejection } from '@/src/services/ignoreRejection';
import type { Haptic, Services } from '@/src/services/services';

import type { ActionContext } from './actionContext';
import { type AppStatus, type AppStore, createAppStore } from './appStore';
import { createClockSync } from './clock';
import { type CountdownActions, createCountdownActions } from './countdownActions';
import { createInterfaceActions, type InterfaceActions } from './interfaceActions';
import { applyAppStatus } from './lifecycle';
import type { LoadResult } from './loadRecords';
import { startPersistence } from './persistence';
import { createRunTimerActions, type RunTimerActions } from './runTimerActions';
import { startZeroTimeout } from './zeroTimeout';

export type Actions = RunTimerActions & CountdownActions & InterfaceActions;

/** The app without its views. It outlives a render error, so the timers do too. */
export interface Runtime {
  store: AppStore;
  actions: Actions;
  syncClock: ActionContext['syncClock'];
  setAppStatus(appStatus: AppStatus): void;
  stop(): void;
}

export function startRuntime(
  services: Pick<Services, 'storage' | 'playHaptic' | 'refreshTimeZone'>,
  { records, lostRecordNames, invalidKeys }: LoadResult,
): Runtime {
  const hasLostRecords = lostRecordNames.length > 0;
  const store = createAppStore(
    records,
    hasLostRecords ? { type: 'recordsLost', recordNames: lostRecordNames } : null,
  );
  const playHaptic = (haptic: Haptic): void => ignoreRejection(services.playHaptic(haptic));
  const syncClock = createClockSync(store, () => playHaptic('zero'));
  const context: ActionContext = { store, syncClock, playHaptic };
  const persistence = startPersistence(store, services.storage, invalidKeys);
  const stopZeroTimeout = startZeroTimeout(context);

  async function saveAndRefreshTimeZone(appStatus: AppStatus): Promise<void> {
    const isSaved = await persistence.flushPendingWrites();
    if (isSaved && appStatus === 'active') await services.refreshTimeZone();
  }

  return {
    store,
    syncClock,
    actions: {
      ...createRunTimerActions(context),
      ...createCountdownActions(context),
      ...createInterfaceActions(context),
    },
    setAppStatus(appStatus) {
      applyAppStatus(context, appStatus);
      ignoreRejection(saveAndRefreshTimeZone(appStatus));
    },
    stop() {
      persistence.stop();
      stopZeroTimeout();
    },
  };
}
