import * as v from 'valibot';

import {
  DEFAULT_COUNTDOWN,
  DEFAULT_RECORDS,
  DEFAULT_RUN_TIMERS,
  DEFAULT_SETTINGS,
  type Records,
  type RunTimer,
  type RunTimerId,
} from '@/src/lib/records';
import { RUN_SOURCES } from '@/src/lib/timerSource';
import type { Storage } from '@/src/services/services';

import { countdownSchema, createRunTimerSchema, settingsSchema } from './schemas';

export type RecordName = 'settings' | 'runA' | 'runB' | 'countdown';

export interface LoadResult {
  records: Records;
  /** The records that took their defaults because they could not be read. */
  lostRecordNames: RecordName[];
  /** The keys that hold invalid data. A key whose read failed may be intact, and is not listed. */
  invalidKeys: (keyof Records)[];
}

interface StoredValue {
  key: keyof Records;
  hasReadFailed: boolean;
  /** The default for a missing key; undefined after a failed read or invalid JSON. */
  value: unknown;
}

function parseJson(text: string): unknown {
  try {
    return JSON.parse(text);
  } catch {
    return undefined;
  }
}

async function readKey(storage: Storage, key: keyof Records): Promise<StoredValue> {
  try {
    const text = await storage.getItem(key).catch(() => storage.getItem(key));
    return {
      key,
      hasReadFailed: false,
      value: text === null ? DEFAULT_RECORDS[key] : parseJson(text),
    };
  } catch {
    return { key, hasReadFailed: true, value: undefined };
  }
}

function selectRunTimer(stored: StoredValue, id: RunTimerId): StoredValue {
  const { value } = stored;
  return {
    ...stored,
    value: v.is(v.record(v.string(), v.unknown()), value) ? value[id] : undefined,
  };
}

/** Reads and validates the four records, each on its own. Never rejects and never writes. */
export async function loadRecords(storage: Storage): Promise<LoadResult> {
  const [settings, runTimers, countdown] = await Promise.all([
    readKey(storage, 'settings'),
    readKey(storage, 'runTimers'),
    readKey(storage, 'countdown'),
  ]);
  const lostRecordNames: RecordName[] = [];
  const invalidKeys = new Set<keyof Records>();

  function parseRecord<T>(
    name: RecordName,
    stored: StoredValue,
    schema: v.GenericSchema<T>,
    fallback: T,
  ): T {
    const result = v.safeParse(schema, stored.value);
    if (result.success) return result.output;
    lostRecordNames.push(name);
    if (!stored.hasReadFailed) invalidKeys.add(stored.key);
    return fallback;
  }

  function parseRunTimer(id: RunTimerId): RunTimer {
    const stored = selectRunTimer(runTimers, id);
    return parseRecord(RUN_SOURCES[id], stored, createRunTimerSchema(id), DEFAULT_RUN_TIMERS[id]);
  }

  const records: Records = {
    settings: parseRecord('settings', settings, settingsSchema, DEFAULT_SETTINGS),
    runTimers: { A: parseRunTimer('A'), B: parseRunTimer('B') },
    countdown: parseRecord('countdown', countdown, countdownSchema, DEFAULT_COUNTDOWN),
  };
  return { records, lostRecordNames, invalidKeys: [...invalidKeys] };
}
