import type { HistoricDataSource } from '../../types/dataSource';
import { formatCount } from '../formatting/formatNumber';
import { convertToHst } from '../time/hawaiiTime';

/** Example: `27 quakes, 1908–2026`. */
export function describeCoverage({ count, oldestTime, newestTime }: HistoricDataSource): string {
  const firstYear = convertToHst(oldestTime).year();
  const lastYear = convertToHst(newestTime).year();
  const years = firstYear === lastYear ? firstYear : `${firstYear}–${lastYear}`;
  return `${formatCount(count, 'quake')}, ${years}`;
}
