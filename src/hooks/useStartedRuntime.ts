import { useEffect, useState } from 'react';
import { AppState, type AppStateStatus } from 'react-native';

import type { Services } from '@/src/services/services';
import type { AppStatus } from '@/src/store/appStore';
import { loadRecords, type LoadResult } from '@/src/store/loadRecords';
import { type Runtime, startRuntime } from '@/src/store/runtime';

/** iOS reports "unknown" until the launch completes; the app is then about to be visible. */
function toAppStatus(status: AppStateStatus): AppStatus {
  return status === 'active' || status === 'background' ? status : 'inactive';
}

/** Loads the stored records and runs the app on them. Returns null until they have loaded. */
export function useStartedRuntime(services: Services): Runtime | null {
  const [runtime, setRuntime] = useState<Runtime | null>(null);

  useEffect(() => {
    let isMounted = true;
    let stop: (() => void) | undefined;

    function start(loadResult: LoadResult): void {
      if (!isMounted) return;
      const started = startRuntime(services, loadResult);
      const applyStatus = (status: AppStateStatus): void =>
        started.setAppStatus(toAppStatus(status));
      const subscription = AppState.addEventListener('change', applyStatus);
      applyStatus(AppState.currentState);
      stop = () => {
        subscription.remove();
        started.stop();
      };
      setRuntime(started);
    }

    loadRecords(services.storage).then(start);
    return () => {
      isMounted = false;
      stop?.();
    };
  }, [services]);

  return runtime;
}
