import { z } from 'zod';
import type { LevelStatement } from '../../../../src/services/observatory/createVolcanoStatus';
import { SECOND_MS } from '../../../../src/services/time/durations';
import { findVolcanoId, parseAlertLevel, parseColorCode } from './hansIdentifiers';

const responseSchema = z.array(
  z.object({
    vnum: z.string().nullable(),
    alert_level: z.string().nullish(),
    color_code: z.string().nullish(),
    sent_unixtime: z.number().nullish(),
  }),
);

/** Parses `getMonitoredVolcanoes`, which omits Kamaʻehuakanaloa. */
export function parseAlertLevels(responseBody: unknown): LevelStatement[] {
  const statements = responseSchema.parse(responseBody).flatMap((row) => {
    const volcano = findVolcanoId(row.vnum);
    const alertLevel = parseAlertLevel(row.alert_level);
    if (!volcano || !alertLevel) return [];
    const published = (row.sent_unixtime ?? 0) * SECOND_MS;
    return [{ volcano, alertLevel, colorCode: parseColorCode(row.color_code), published }];
  });
  if (statements.length === 0) throw new Error('Response has no alert level for Hawaii Island');
  return statements;
}
