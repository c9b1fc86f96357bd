/** The stored records, their enumerations and their first-launch values. */

export const ACCENT_COLORS = [
  '#A78BFA',
  '#60A5FA',
  '#22D3EE',
  '#34D399',
  '#A3E635',
  '#FBBF24',
  '#FB923C',
  '#F472B6',
] as const;
export const CLOCK_FORMATS = ['12h', '24h'] as const;
export const PAGE_NAMES = ['tod', 'run', 'countdown'] as const;
export const RUN_TIMER_IDS = ['A', 'B'] as const;
export const COUNTDOWN_FORMATS = ['hms', 'timecode', 'ms', 'seconds'] as const;

export type AccentColor = (typeof ACCENT_COLORS)[number];
export type ClockFormat = (typeof CLOCK_FORMATS)[number];
export type PageName = (typeof PAGE_NAMES)[number];
export type RunTimerId = (typeof RUN_TIMER_IDS)[number];
export type CountdownFormat = (typeof COUNTDOWN_FORMATS)[number];

export interface Settings {
  accentColor: AccentColor;
  clockFormat: ClockFormat;
  lastPage: PageName;
  lastRunTab: RunTimerId;
  countdownFormat: CountdownFormat;
}

export interface RunTimer {
  id: RunTimerId;
  label: string;
  state: 'stopped' | 'running';
  /** Total of the completed runs, without the current one. */
  accumulatedMs: number;
  startedAtEpochMs: number | null;
}

export type RunTimers = Record<RunTimerId, RunTimer>;

export interface Countdown {
  /** The value that setH, setM and setS add up to, and that Reset restores. */
  originalMs: number;
  /** The remaining time while idle or paused; the overtime while the count-up is frozen. */
  remainingMsAtPause: number;
  state: 'idle' | 'running' | 'paused' | 'countingUp';
  /** Non-null exactly while the countdown is counting, down or up. */
  startedAtEpochMs: number | null;
  zeroAtEpochMs: number | null;
  /** Local "HH:MM", 24-hour. */
  targetClock: string | null;
  /** The instant that targetClock was resolved to. */
  targetEpochMs: number | null;
  setH: number;
  setM: number;
  setS: number;
}

/** One property for each storage key. */
export interface Records {
  settings: Settings;
  runTimers: RunTimers;
  countdown: Countdown;
}

export const DEFAULT_SETTINGS: Settings = {
  accentColor: ACCENT_COLORS[0],
  clockFormat: '24h',
  lastPage: 'tod',
  lastRunTab: 'A',
  countdownFormat: 'hms',
};

export const DEFAULT_RUN_TIMERS: RunTimers = {
  A: { id: 'A', label: 'Run A', state: 'stopped', accumulatedMs: 0, startedAtEpochMs: null },
  B: { id: 'B', label: 'Run B', state: 'stopped', accumulatedMs: 0, startedAtEpochMs: null },
};

export const DEFAULT_COUNTDOWN: Countdown = {
  originalMs: 0,
  remainingMsAtPause: 0,
  state: 'idle',
  startedAtEpochMs: null,
  zeroAtEpochMs: null,
  targetClock: null,
  targetEpochMs: null,
  setH: 0,
  setM: 0,
  setS: 0,
};

export const DEFAULT_RECORDS: Records = {
  settings: DEFAULT_SETTINGS,
  runTimers: DEFAULT_RUN_TIMERS,
  countdown: DEFAULT_COUNTDOWN,
};
