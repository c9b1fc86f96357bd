import { useAppState } from '@/src/context/RuntimeContext';

export function useIsForeground(): boolean {
  return useAppState((state) => state.appStatus !== 'background');
}
