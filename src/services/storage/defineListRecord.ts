import { z, type ZodType } from 'zod';
import type { RecordDefinition } from '../../types/storage';

/** Defines a stored list in which one invalid item does not discard the others. */
export function defineListRecord<Item>(
  key: string,
  version: number,
  itemSchema: ZodType<Item>,
): RecordDefinition<Item[]> {
  return {
    key,
    version,
    schema: z.array(itemSchema),
    defaultValue: [],
    recoverValue: (storedValue) =>
      (Array.isArray(storedValue) ? storedValue : [])
        .map((item) => itemSchema.safeParse(item))
        .filter((result) => result.success)
        .map((result) => result.data),
  };
}
