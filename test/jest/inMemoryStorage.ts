import type { Storage } from '@/src/services/services';

export interface InMemoryStorage extends Storage {
  values: Record<string, string>;
  /** The key of each write that completed, in order. */
  writtenKeys: string[];
  /** How many of the next reads of each key fail. */
  readFailureCounts: Record<string, number>;
  isWriteFailing: boolean;
  /** The delays of the next writes. A long delay before a short one reorders them. */
  writeDelaysMs: number[];
  readRecord(key: string): any;
}

/** A stand-in for AsyncStorage that can throw, delay, reorder and hold any text. */
export function createInMemoryStorage(initialValues: Record<string, string> = {}): InMemoryStorage {
  const storage: InMemoryStorage = {
    values: { ...initialValues },
    writtenKeys: [],
    readFailureCounts: {},
    isWriteFailing: false,
    writeDelaysMs: [],
    readRecord: (key) => JSON.parse(storage.values[key] ?? 'null'),

    async getItem(key) {
      if (storage.readFailureCounts[key]) {
        storage.readFailureCounts[key] -= 1;
        throw new Error(`Injected read failure for key ${key}.`);
      }
      return storage.values[key] ?? null;
    },

    async setItem(key, value) {
      const isFailing = storage.isWriteFailing;
      const delayMs = storage.writeDelaysMs.shift();
      if (delayMs) await new Promise((resolve) => setTimeout(resolve, delayMs));
      if (isFailing) throw new Error(`Injected write failure for key ${key}.`);
      storage.values[key] = value;
      storage.writtenKeys.push(key);
    },

    async removeItem(key) {
      if (storage.isWriteFailing) throw new Error(`Injected remove failure for key ${key}.`);
      delete storage.values[key];
    },
  };
  return storage;
}
