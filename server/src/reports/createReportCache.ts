import { setTimeout as waitFor } from 'node:timers/promises';
import { promisify } from 'node:util';
import { gzip } from 'node:zlib';
import type { ServerContext } from '../createServerContext';
import { computeContentHash } from '../database/imageRepository';
import { readDataRevision } from '../database/providerStateRepository';

/** How long a request waits for PostgreSQL if there is an earlier report to serve. */
const REFRESH_TIMEOUT_MS = 3000;

export type ReportReader = (context: ServerContext) => Promise<object | null>;

interface EncodedReport {
  json: Buffer;
  gzippedJson: Buffer;
  etag: string;
}

async function encodeReport(report: object): Promise<EncodedReport> {
  const json = Buffer.from(JSON.stringify(report));
  // The tag is weak because it covers both encodings.
  return {
    json,
    gzippedJson: await promisify(gzip)(json),
    etag: `W/"${computeContentHash(json)}"`,
  };
}

/**
 * The returned function builds and encodes the report once per data revision. Concurrent calls
 * share one database query, and while PostgreSQL is slow or unreachable they get the last report.
 */
export function createReportCache(
  context: ServerContext,
  readReport: ReportReader,
): () => Promise<EncodedReport | null> {
  let cachedRevision: number | undefined;
  let cachedReport: EncodedReport | null = null;
  let pendingRefresh: Promise<void> | undefined;

  async function refreshCache(): Promise<void> {
    try {
      const revision = await readDataRevision(context.database);
      if (revision === cachedRevision) return;
      const report = await readReport(context);
      cachedReport = report && (await encodeReport(report));
      cachedRevision = revision;
    } catch (error) {
      context.logger.warn(`${readReport.name} failed: ${String(error)}`);
    }
  }

  function startRefresh(): Promise<void> {
    const refresh = refreshCache().finally(() => (pendingRefresh = undefined));
    if (!cachedReport) return refresh;
    return Promise.race([refresh, waitFor(REFRESH_TIMEOUT_MS, undefined, { ref: false })]);
  }

  return async () => {
    pendingRefresh ??= startRefresh();
    await pendingRefresh;
    return cachedReport;
  };
}
