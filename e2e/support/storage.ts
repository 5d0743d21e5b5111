import type { Page } from '@playwright/test';
import { encodeRecord } from '../../src/services/storage/recordEncoding';
import type { RecordDefinition } from '../../src/types/storage';

/** Stores a record before the app's first launch. */
export async function seedRecord<Value>(
  page: Page,
  definition: RecordDefinition<Value>,
  value: Value,
) {
  await page.addInitScript(
    ([key, text]) => {
      if (localStorage.getItem(key) === null) localStorage.setItem(key, text);
    },
    [`record:${definition.key}`, encodeRecord(definition, value)],
  );
}
