import { z } from 'zod';
import type { RecordDefinition } from '../../types/storage';

const envelopeSchema = z.object({ version: z.number(), value: z.unknown() });

export interface DecodedRecord<Value> {
  value: Value;
  /** The stored text, when `value` does not hold all of it. */
  unreadableText?: string;
}

export function encodeRecord<Value>({ version }: RecordDefinition<Value>, value: Value): string {
  return JSON.stringify({ version, value });
}

function parseEnvelope(text: string): z.infer<typeof envelopeSchema> | null {
  try {
    return envelopeSchema.parse(JSON.parse(text));
  } catch {
    return null;
  }
}

export function decodeRecord<Value>(
  { version, schema, defaultValue, recoverValue }: RecordDefinition<Value>,
  text: string | null,
): DecodedRecord<Value> {
  if (text === null) return { value: defaultValue };
  const envelope = parseEnvelope(text);
  if (envelope?.version !== version) return { value: defaultValue, unreadableText: text };

  const result = schema.safeParse(envelope.value);
  if (result.success) return { value: result.data };
  return { value: recoverValue?.(envelope.value) ?? defaultValue, unreadableText: text };
}
