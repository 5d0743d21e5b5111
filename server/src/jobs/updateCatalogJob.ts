import { createHash } from 'node:crypto';
import { promisify } from 'node:util';
import { gzip } from 'node:zlib';
import { encodeCatalog } from '../../../src/services/catalog/catalogFormat';
import { computeWebSha256 } from '../../../src/services/catalog/computeWebSha256';
import { createCatalogBuilder } from '../../../src/services/catalog/createCatalogBuilder';
import { CATALOG_START_TIME, fetchFdsnPages } from '../../../src/services/quakes/fetchFdsnPages';
import { runTaskInSlices } from '../../../src/services/scheduling/slicedTasks';
import { DAY_MS, HOUR_MS } from '../../../src/services/time/durations';
import type { QuakeCatalog } from '../../../src/types/catalog';
import type { ServerContext } from '../createServerContext';
import {
  deleteProvisionalPages,
  findCatalogVersion,
  insertCatalogPage,
  listPageEndTimes,
  publishCatalogFile,
  readPageQuakes,
  type CatalogFile,
} from '../database/catalogRepository';
import type { Database } from '../database/tables';
import type { JobDefinition } from './JobDefinition';

/** Analysts revise, add and delete events for about this long. */
const REVIEW_PERIOD_MS = 90 * DAY_MS;
/** With the hourly schedule, this publishes once a day. */
const MIN_PUBLISH_INTERVAL_MS = 23 * HOUR_MS;

/** Fetches everything after the last final page. Each page is stored as soon as it arrives. */
async function storeNewPages(
  { config, database }: ServerContext,
  signal?: AbortSignal,
): Promise<void> {
  await deleteProvisionalPages(database);
  const endTimes = await listPageEndTimes(database);
  const now = Date.now();
  const pages = fetchFdsnPages({
    usgsUrl: config.USGS_URL,
    requestIntervalMs: config.FDSN_REQUEST_INTERVAL_MS,
    startTime: endTimes.at(-1)?.getTime() ?? CATALOG_START_TIME,
    endTime: now,
    signal,
  });
  for await (const page of pages) {
    await insertCatalogPage(database, { ...page, isFinal: page.endTime < now - REVIEW_PERIOD_MS });
  }
}

/** Reads one page at a time, which bounds both the memory and the time between yields. */
async function buildStoredCatalog(database: Database): Promise<QuakeCatalog> {
  const builder = createCatalogBuilder('download');
  // A revised origin time can put an event on two pages; the later page has the newer version.
  for (const endTime of (await listPageEndTimes(database)).reverse()) {
    for (const quake of await readPageQuakes(database, endTime)) {
      if (!builder.hasId(quake.id)) builder.addQuake(quake);
    }
  }
  return runTaskInSlices(builder.buildCatalog());
}

async function createCatalogFile(catalog: QuakeCatalog): Promise<CatalogFile> {
  const content = await encodeCatalog(catalog, computeWebSha256);
  const gzipContent = await promisify(gzip)(content);
  const etag = `"${createHash('sha256').update(gzipContent).digest('base64url')}"`;
  return { etag, uncompressedLength: content.length, gzipContent };
}

/** Does nothing if the file was published in the last day. A failure leaves that file in place. */
export async function updateCatalog(context: ServerContext, signal?: AbortSignal): Promise<void> {
  const { database } = context;
  const version = await findCatalogVersion(database);
  if (version && Date.now() - version.publishedAt.getTime() < MIN_PUBLISH_INTERVAL_MS) return;

  await storeNewPages(context, signal);
  const catalog = await buildStoredCatalog(database);
  if (catalog.count === 0) throw new Error('The FDSN service returned no events since 1900');
  await publishCatalogFile(database, await createCatalogFile(catalog));
}

export const updateCatalogJob: JobDefinition = {
  name: 'updateCatalog',
  // Hourly, so that a failed run resumes soon.
  schedule: '17 * * * *',
  runJob: (context, _payload, helpers) => updateCatalog(context, helpers.abortSignal),
};
