import type { ZodType } from 'zod';

/** The subset of AsyncStorage that the app uses. */
export interface KeyValueStore {
  getAllKeys(): Promise<readonly string[]>;
  getItem(key: string): Promise<string | null>;
  setItem(key: string, value: string): Promise<void>;
  removeItem(key: string): Promise<void>;
}

/** Named files in the app's document directory. A read resolves to null for a missing file. */
export interface FileStore {
  readText(filename: string): Promise<string | null>;
  readBytes(filename: string): Promise<Uint8Array | null>;
  /** Replaces the file only after `content` is completely written. */
  writeFile(filename: string, content: string | Uint8Array): Promise<void>;
  deleteFile(filename: string): Promise<void>;
}

export interface RecordDefinition<Value> {
  key: string;
  version: number;
  schema: ZodType<Value>;
  defaultValue: Value;
  /** Returns the valid part of a stored value that `schema` rejects. */
  recoverValue?: (storedValue: unknown) => Value;
}

/** Small versioned records, held in memory and written through to a `KeyValueStore`. */
export interface RecordStore {
  /** Reads the stored records once. `getRecord` returns defaults until this resolves. */
  loadRecords(): Promise<void>;
  getRecord<Value>(definition: RecordDefinition<Value>): Value;
  /** Whether storage holds more than `getRecord` could read. The next update backs that up. */
  isRecordUnreadable<Value>(definition: RecordDefinition<Value>): boolean;
  /** Updates run one at a time. If the write fails, this rejects and the record is unchanged. */
  updateRecord<Value>(
    definition: RecordDefinition<Value>,
    computeValue: (currentValue: Value) => Value,
  ): Promise<Value>;
  subscribe(listener: () => void): () => void;
}
