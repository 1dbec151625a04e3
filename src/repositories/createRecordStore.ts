import type { z } from 'zod';

import type { KeyValueStorage } from '../types/services';
import { runIgnoringErrors } from '../utils/async';
import { quarantineValue } from './quarantine';
import { decodeRecord, encodeRecord } from './recordEnvelope';

export class NewerVersionError extends Error {
  constructor(key: string) {
    super(`The record at key "${key}" has a newer format version than this release supports.`);
    this.name = 'NewerVersionError';
  }
}

/**
 * Stores each record at the key `prefix:id`. A storage error always rejects, so it never reads as an
 * absent record. A newer format version rejects with `NewerVersionError`. Callers serialize their calls.
 */
export function createRecordStore<Data>(storage: KeyValueStorage, prefix: string, schema: z.ZodType<Data>) {
  const getKey = (id: string) => `${prefix}:${id}`;

  async function inspectKeys(keys: readonly string[]) {
    const records: Data[] = [];
    const corruptEntries: [string, string][] = [];
    let newerKey: string | null = null;
    for (const [key, value] of keys.length > 0 ? await storage.getItems(keys) : []) {
      if (value === null) continue;
      const decoded = decodeRecord(value, schema);
      if (decoded.status === 'valid') records.push(decoded.record);
      else if (decoded.status === 'corrupt') corruptEntries.push([key, value]);
      else newerKey = key;
    }
    return { records, corruptEntries, newerKey };
  }

  async function readKeys(keys: readonly string[], skipNewerVersions: boolean): Promise<Data[]> {
    const { records, corruptEntries, newerKey } = await inspectKeys(keys);
    if (newerKey !== null && !skipNewerVersions) throw new NewerVersionError(newerKey);
    for (const [key, value] of corruptEntries) {
      // A full disk must not block reading. The value stays at its key, and `releaseKeys` still protects it.
      await runIgnoringErrors(() => quarantineValue(storage, key, value));
    }
    return records;
  }

  /** Resolves once the keys are safe to overwrite or remove. */
  async function releaseKeys(keys: string[]): Promise<void> {
    const { corruptEntries, newerKey } = await inspectKeys(keys);
    if (newerKey !== null) throw new NewerVersionError(newerKey);
    for (const [key, value] of corruptEntries) await quarantineValue(storage, key, value);
  }

  /** Returns the entries for `storage.setItems`, so that several stores can share one write. */
  async function prepareWrite(records: [id: string, record: Data][]): Promise<[string, string][]> {
    await releaseKeys(records.map(([id]) => getKey(id)));
    return records.map(([id, record]) => [getKey(id), encodeRecord(record)]);
  }

  /** Returns the keys for `storage.removeItems`, so that several stores can share one removal. */
  async function prepareRemoval(ids: string[]): Promise<string[]> {
    const keys = ids.map(getKey);
    await releaseKeys(keys);
    return keys;
  }

  async function listIds(): Promise<string[]> {
    const keyPrefix = getKey('');
    const keys = await storage.getAllKeys();
    return keys.filter((key) => key.startsWith(keyPrefix)).map((key) => key.slice(keyPrefix.length));
  }

  async function removeRecords(ids: string[]): Promise<void> {
    if (ids.length > 0) await storage.removeItems(await prepareRemoval(ids));
  }

  return {
    listIds,
    prepareWrite,
    prepareRemoval,
    removeRecords,

    /** Returns null for an absent record, and for a corrupt one, which it quarantines. */
    async readRecord(id: string): Promise<Data | null> {
      const [record] = await readKeys([getKey(id)], false);
      return record ?? null;
    },

    async readAllRecords({ skipNewerVersions = false } = {}): Promise<Data[]> {
      return readKeys((await listIds()).map(getKey), skipNewerVersions);
    },

    async writeRecord(id: string, record: Data): Promise<void> {
      await storage.setItems(await prepareWrite([[id, record]]));
    },

    removeRecord: (id: string) => removeRecords([id]),
  };
}
