import type { Haptic } from '@/src/services/services';

import type { AppStore } from './appStore';

export interface ActionContext {
  store: AppStore;
  /** Brings the records up to the current time, and returns that time as epoch milliseconds. */
  syncClock(): number;
  playHaptic(haptic: Haptic): void;
}
