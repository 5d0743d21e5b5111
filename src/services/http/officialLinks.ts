export const USGS_URL = 'https://earthquake.usgs.gov';
export const CIVIL_DEFENSE_URL = 'https://www.hawaiicounty.gov/departments/civil-defense';
export const TSUNAMI_CENTER_URL = 'https://www.tsunami.gov';
export const TSUNAMI_ZONES_URL = 'https://dod.hawaii.gov/hiema/tsunami';
export const HVO_URL = 'https://www.usgs.gov/observatories/hvo';
export const VOG_DASHBOARD_URL = 'https://vog.ivhhn.org';

export function getEventPageUrl(quakeId: string): string {
  return `${USGS_URL}/earthquakes/eventpage/${encodeURIComponent(quakeId)}`;
}

/** Returns the URL of the USGS "Did You Feel It?" form. */
export function getFeltReportUrl(quakeId: string): string {
  return `${getEventPageUrl(quakeId)}/tellus`;
}

export function isWebUrl(url: string): boolean {
  return /^https?:\/\//i.test(url);
}
