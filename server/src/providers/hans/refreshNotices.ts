import { max } from 'd3-array';
import type { LevelStatement } from '../../../../src/services/observatory/createVolcanoStatus';
import { MINUTE_MS } from '../../../../src/services/time/durations';
import type { ServerContext } from '../../createServerContext';
import { listNoticeSummaries, saveNotices } from '../../database/noticeRepository';
import { readProviderCopy, type ProviderCopy } from '../../database/providerStateRepository';
import type { Database } from '../../database/tables';
import { fetchFromProvider } from '../fetchFromProvider';
import { refreshProviderCopy } from '../refreshProviderCopy';
import { HANS_API_PATH, HANS_VOLCANOES } from './hansIdentifiers';
import { parseAlertLevels } from './parseAlertLevels';
import { parseNewestNotice, parseNoticeSearch } from './parseNotices';

const LEVELS_PROVIDER = 'hans:levels';
const SEARCH_PROVIDER = 'hans:search';

/** Mauna Loa's monthly notice also covers the other quiet volcanoes. */
const NEWEST_NOTICE_PROVIDERS = [
  { name: 'hans:newest:kilauea', vnum: HANS_VOLCANOES.kilauea.vnum },
  { name: 'hans:newest:maunaLoa', vnum: HANS_VOLCANOES.maunaLoa.vnum },
];

/** An edited notice keeps its send time, so only a periodic search finds the new text. */
const SEARCH_INTERVAL_MS = 10 * MINUTE_MS;

const SEARCH_REQUEST = {
  obsAbbr: 'hvo',
  volcCd: '',
  noticeTypeCd: '',
  searchText: '',
  startUnixtime: null,
  endUnixtime: null,
  pageIndex: 0,
};

export function readAlertLevels(
  database: Database,
): Promise<ProviderCopy<LevelStatement[]> | null> {
  return readProviderCopy(database, LEVELS_PROVIDER);
}

/** Returns when a response that would contain Kīlauea's newest notice was last read. */
export async function readNoticeFetchTime(database: Database): Promise<number | undefined> {
  const names = [SEARCH_PROVIDER, NEWEST_NOTICE_PROVIDERS[0].name];
  const copies = await Promise.all(names.map((name) => readProviderCopy(database, name)));
  return max(copies, (copy) => copy?.fetchedAt);
}

/** Whether the last search is recent and every notice that the level list dates is stored. */
async function areNoticesCurrent(database: Database): Promise<boolean> {
  const search = await readProviderCopy(database, SEARCH_PROVIDER);
  if (!search || Date.now() - search.fetchedAt >= SEARCH_INTERVAL_MS) return false;
  const levels = (await readAlertLevels(database))?.data ?? [];
  const notices = await listNoticeSummaries(database);
  return levels.every(({ volcano, published }) =>
    notices.some((notice) => notice.volcano === volcano && notice.published >= published),
  );
}

/** Fetches the small list of alert levels, and the notices only if they may have changed. */
export async function refreshNotices(context: ServerContext): Promise<void> {
  const { config, database } = context;
  async function fetchJson(path: string, jsonBody?: object): Promise<unknown> {
    const response = await fetchFromProvider(`${config.HVO_URL}${HANS_API_PATH}/${path}`, jsonBody);
    return response.json();
  }

  const hasLevels = await refreshProviderCopy(context, LEVELS_PROVIDER, async () =>
    parseAlertLevels(await fetchJson('volcano/getMonitoredVolcanoes')),
  );
  if (hasLevels && (await areNoticesCurrent(database))) return;

  await refreshProviderCopy(context, SEARCH_PROVIDER, async () =>
    saveNotices(database, parseNoticeSearch(await fetchJson('search/search', SEARCH_REQUEST))),
  );
  for (const { name, vnum } of NEWEST_NOTICE_PROVIDERS) {
    await refreshProviderCopy(context, name, async () =>
      saveNotices(database, parseNewestNotice(await fetchJson(`volcano/newestForVolcano/${vnum}`))),
    );
  }
}
