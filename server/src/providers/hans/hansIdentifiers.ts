import { VOLCANO_IDS } from '../../../../src/services/geometry/volcanoes';
import { ALERT_LEVELS, COLOR_CODES } from '../../../../src/services/observatory/observatorySchemas';
import type { AlertLevel, ColorCode } from '../../../../src/types/observatory';
import type { VolcanoId } from '../../../../src/types/volcano';

/** HANS is the USGS Hazard Notification System. */
export const HANS_API_PATH = '/hans-public/api';

export const HANS_VOLCANOES: Record<VolcanoId, { vnum: string; code: string }> = {
  kilauea: { vnum: '332010', code: 'hi3' },
  maunaLoa: { vnum: '332020', code: 'hi6' },
  hualalai: { vnum: '332040', code: 'hi2' },
  maunaKea: { vnum: '332030', code: 'hi5' },
  kamaehuakanaloa: { vnum: '332000', code: 'hi4' },
};

export function findVolcanoId(vnum: string | null): VolcanoId | undefined {
  return VOLCANO_IDS.find((volcanoId) => HANS_VOLCANOES[volcanoId].vnum === vnum);
}

export function parseAlertLevel(text: string | null | undefined): AlertLevel | null {
  return ALERT_LEVELS.find((level) => level === text?.toLowerCase()) ?? null;
}

export function parseColorCode(text: string | null | undefined): ColorCode | null {
  return COLOR_CODES.find((code) => code === text?.toLowerCase()) ?? null;
}
