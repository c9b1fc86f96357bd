import { useStore } from 'zustand';

import type { AppState } from '@/src/store/appStore';
import type { Actions, Runtime } from '@/src/store/runtime';
import { type Accent, ACCENTS } from '@/src/theme/colors';

import { createRequiredContext } from './createRequiredContext';

export const [RuntimeContext, useRuntime] = createRequiredContext<Runtime>('RuntimeContext');

export function useAppState<T>(selectValue: (state: AppState) => T): T {
  return useStore(useRuntime().store, selectValue);
}

export function useActions(): Actions {
  return useRuntime().actions;
}

export function useAccent(): Accent {
  return useAppState((state) => ACCENTS[state.settings.accentColor]);
}
