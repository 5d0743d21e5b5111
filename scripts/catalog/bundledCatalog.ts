import { writeFile } from 'node:fs/promises';
import { encodeCatalog } from '../../src/services/catalog/catalogFormat';
import { computeWebSha256 } from '../../src/services/catalog/computeWebSha256';
import { createCatalog } from '../../src/services/catalog/createCatalog';
import { deduplicateQuakes } from '../../src/services/quakes/deduplicateQuakes';
import { CATALOG_START_TIME, fetchFdsnPages } from '../../src/services/quakes/fetchFdsnPages';
import type { Quake } from '../../src/types/quake';

/** The smallest magnitude that is displayed as 3.0. */
const MIN_MAGNITUDE = 2.95;

/** Fetches every M3+ event in Hawaii since 1900. */
export async function fetchBundledQuakes(
  usgsUrl: string,
  requestIntervalMs: number,
): Promise<Quake[]> {
  const pages = fetchFdsnPages({
    usgsUrl,
    requestIntervalMs,
    startTime: CATALOG_START_TIME,
    endTime: Date.now(),
    minMagnitude: MIN_MAGNITUDE,
  });
  const quakes: Quake[] = [];
  for await (const page of pages) quakes.push(...page.quakes);
  return deduplicateQuakes(quakes);
}

export async function writeBundledCatalog(quakes: Quake[], outputPath: string): Promise<void> {
  if (quakes.length === 0) throw new Error(`quakes is empty; ${outputPath} is unchanged`);
  const bytes = await encodeCatalog(createCatalog(quakes, 'bundled'), computeWebSha256);
  await writeFile(outputPath, bytes);
}
