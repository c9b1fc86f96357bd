import {
  createContext,
  type ReactElement,
  type ReactNode,
  useContext,
  useLayoutEffect,
  useState,
} from 'react';
import { useStore } from 'zustand';
import { useShallow } from 'zustand/react/shallow';

import { SECOND_MS, TENTH_MS } from '@/src/lib/duration';
import type { Snapshot } from '@/src/lib/reading';
import type { TimerSource } from '@/src/lib/timerSource';
import {
  createSnapshotStore,
  type SnapshotStore,
  startSnapshotRefresh,
} from '@/src/store/snapshotStore';

import { createRequiredContext } from './createRequiredContext';
import { useRuntime } from './RuntimeContext';

/** False inside a page or card that is off screen. */
export const VisibilityContext = createContext(true);

const [SnapshotContext, useSnapshotStore] = createRequiredContext<SnapshotStore>('SnapshotContext');

interface SnapshotProviderProps {
  /** What the children display. The array must keep its identity between renders. */
  sources: readonly TimerSource[];
  showsTenths?: boolean;
  children: ReactNode;
}

/** Keeps useSnapshot current for its children while they are visible. */
export function SnapshotProvider({
  sources,
  showsTenths,
  children,
}: SnapshotProviderProps): ReactElement {
  const runtime = useRuntime();
  const isVisible = useContext(VisibilityContext);
  const [snapshotStore] = useState(() => createSnapshotStore(runtime));
  const resolutionMs = showsTenths ? TENTH_MS : SECOND_MS;

  // A layout effect, so that children are current on the first frame in which they are visible.
  useLayoutEffect(
    () => startSnapshotRefresh(runtime, snapshotStore, isVisible ? sources : [], resolutionMs),
    [runtime, snapshotStore, isVisible, sources, resolutionMs],
  );

  return <SnapshotContext value={snapshotStore}>{children}</SnapshotContext>;
}

/** Derives a value from the current time. Re-renders only when the value changes, shallowly. */
export function useSnapshot<T>(selectValue: (snapshot: Snapshot) => T): T {
  return useStore(useSnapshotStore(), useShallow(selectValue));
}
