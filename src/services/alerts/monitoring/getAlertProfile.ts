import type { AlertProfile } from '../../../types/alertRule';
import type { Coordinates } from '../../../types/geometry';
import type { AppServices } from '../../../types/services';
import { resolveSettings, settingsRecord } from '../../storage/settingsRecord';
import { alertRulesRecord } from '../rules/alertRulesRecord';

/** About 100 m. */
const HOME_POINT_DECIMALS = 3;

function roundCoordinates({ lat, lon }: Coordinates): Coordinates {
  return {
    lat: Number(lat.toFixed(HOME_POINT_DECIMALS)),
    lon: Number(lon.toFixed(HOME_POINT_DECIMALS)),
  };
}

/** Returns the enabled rules with only the settings that they need. Both sides evaluate this. */
export function getAlertProfile(services: AppServices): AlertProfile {
  const { recordStore } = services;
  const rules = recordStore.getRecord(alertRulesRecord).filter(({ enabled }) => enabled);
  const { homePoint, units } = resolveSettings(
    recordStore.getRecord(settingsRecord),
    services.getRegionCode(),
  );
  const hasProximityRule = rules.some(({ type }) => type === 'proximity');
  return {
    rules,
    homePoint: hasProximityRule && homePoint ? roundCoordinates(homePoint) : null,
    units,
    timeZone: services.getTimeZone(),
  };
}
