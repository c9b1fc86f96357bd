import { createStore, type StoreApi } from 'zustand/vanilla';

import type { Countdown, Records, RunTimer } from '@/src/lib/records';
import type { Unit } from '@/src/lib/units';

import type { RecordName } from './loadRecords';

/** "inactive" is iOS with Control Centre or a call on top: still visible, and still mirrored. */
export type AppStatus = 'active' | 'inactive' | 'background';

export type SheetName = 'settings' | 'target';

/** A drag or long press in progress. Any other change of the countdown ends it. */
export interface UnitEdit {
  unit: Unit;
  /** Each step applies to this record, so returning to its value restores a pause or a target. */
  initialCountdown: Countdown;
}

/** Holds the record from before the action that can be undone. */
export type UndoOffer =
  | { type: 'runTimerReset'; timer: RunTimer }
  | { type: 'countdownReset' | 'countdownClear'; countdown: Countdown };

export type Notice = { type: 'recordsLost'; recordNames: RecordName[] } | { type: 'writeFailed' };

export interface AppState extends Records {
  appStatus: AppStatus;
  openSheet: SheetName | null;
  unitEdit: UnitEdit | null;
  undoOffer: UndoOffer | null;
  notice: Notice | null;
}

export type AppStore = StoreApi<AppState>;

/** The store starts in the background, so that a launch counts as a return to the foreground. */
export function createAppStore(records: Records, notice: Notice | null): AppStore {
  return createStore<AppState>(() => ({
    ...records,
    appStatus: 'background',
    openSheet: null,
    unitEdit: null,
    undoOffer: null,
    notice,
  }));
}
