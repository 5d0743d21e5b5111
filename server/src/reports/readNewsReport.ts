import type { NewsReport } from '../../../src/types/observatory';
import type { ServerContext } from '../createServerContext';
import { listNewsItems } from '../database/noticeRepository';
import { readNoticeFetchTime } from '../providers/hans/refreshNotices';

/** Resolves to null until a fetch has succeeded. */
export async function readNewsReport({ database }: ServerContext): Promise<NewsReport | null> {
  const fetchedAt = await readNoticeFetchTime(database);
  return fetchedAt === undefined ? null : { fetchedAt, items: await listNewsItems(database) };
}
