import { z } from 'zod';
import type { Settings } from '../../types/settings';
import type { RecordDefinition } from '../../types/storage';

export const coordinatesSchema = z.object({
  lat: z.number().min(-90).max(90),
  lon: z.number().min(-180).max(180),
});

const storedSettingsSchema = z
  .object({
    homePoint: coordinatesSchema.nullable(),
    units: z.enum(['km', 'mi']),
    theme: z.enum(['system', 'light', 'dark']),
  })
  .partial();

/** Holds only the settings that the user has chosen. */
export const settingsRecord: RecordDefinition<Partial<Settings>> = {
  key: 'settings',
  version: 1,
  schema: storedSettingsSchema,
  defaultValue: {},
  recoverValue(storedValue) {
    const validFields = Object.entries(storedValue ?? {}).map(
      ([name, value]) => storedSettingsSchema.safeParse({ [name]: value }).data,
    );
    return Object.assign({}, ...validFields);
  },
};

/** Fills in the defaults for a device whose region setting is `regionCode`. */
export function resolveSettings(
  storedSettings: Partial<Settings>,
  regionCode: string | null,
): Settings {
  return {
    homePoint: null,
    units: regionCode === 'US' ? 'mi' : 'km',
    theme: 'system',
    ...storedSettings,
  };
}
