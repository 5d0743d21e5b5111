import type { KeyValueStore, RecordDefinition, RecordStore } from '../../types/storage';
import { decodeRecord, encodeRecord, type DecodedRecord } from './recordEncoding';

const RECORD_PREFIX = 'record:';
const BACKUP_PREFIX = 'backup:';

export function createRecordStore(keyValueStore: KeyValueStore): RecordStore {
  const textByKey = new Map<string, string | null>();
  const recordByKey = new Map<string, DecodedRecord<unknown>>();
  const listeners = new Set<() => void>();
  let loadPromise: Promise<void> | undefined;
  let lastUpdate: Promise<unknown> = Promise.resolve();

  function notifyListeners(): void {
    listeners.forEach((listener) => listener());
  }

  async function readText(key: string): Promise<void> {
    textByKey.set(key, await keyValueStore.getItem(RECORD_PREFIX + key));
    recordByKey.delete(key);
  }

  /** A key that fails to read here is read again by `writeRecord`, so it is never overwritten. */
  async function readAllTexts(): Promise<void> {
    const storageKeys = await keyValueStore.getAllKeys().catch(() => []);
    await Promise.allSettled(
      storageKeys
        .filter((storageKey) => storageKey.startsWith(RECORD_PREFIX))
        .map((storageKey) => readText(storageKey.slice(RECORD_PREFIX.length))),
    );
    notifyListeners();
  }

  function loadRecords(): Promise<void> {
    loadPromise ??= readAllTexts();
    return loadPromise;
  }

  function getDecodedRecord<Value>(definition: RecordDefinition<Value>): DecodedRecord<Value> {
    const { key } = definition;
    if (!recordByKey.has(key)) {
      recordByKey.set(key, decodeRecord(definition, textByKey.get(key) ?? null));
    }
    // Each key has one definition, so its entry has that definition's value type.
    return recordByKey.get(key) as DecodedRecord<Value>;
  }

  async function writeRecord<Value>(
    definition: RecordDefinition<Value>,
    computeValue: (currentValue: Value) => Value,
  ): Promise<Value> {
    const { key } = definition;
    await loadRecords();
    if (!textByKey.has(key)) await readText(key);

    const { value: currentValue, unreadableText } = getDecodedRecord(definition);
    const value = computeValue(currentValue);
    if (value === currentValue && unreadableText === undefined) return value;

    if (unreadableText !== undefined) {
      const backupKey = `${BACKUP_PREFIX}${key}:${Date.now()}`;
      await keyValueStore.setItem(backupKey, unreadableText);
    }
    await keyValueStore.setItem(RECORD_PREFIX + key, encodeRecord(definition, value));
    recordByKey.set(key, { value });
    notifyListeners();
    return value;
  }

  return {
    loadRecords,
    getRecord: (definition) => getDecodedRecord(definition).value,
    isRecordUnreadable: (definition) => getDecodedRecord(definition).unreadableText !== undefined,
    updateRecord(definition, computeValue) {
      const update = lastUpdate.then(() => writeRecord(definition, computeValue));
      // The caller receives the rejection; the queue continues.
      lastUpdate = update.catch(() => undefined);
      return update;
    },
    subscribe(listener) {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },
  };
}
