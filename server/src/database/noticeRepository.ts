import { sql, type JSONColumnType } from 'kysely';
import { MAX_NOTICE_COUNT_PER_VOLCANO } from '../../../src/services/observatory/observatorySchemas';
import type {
  EruptionPhase,
  NewsItem,
  NoticeSummary,
  TextBlock,
} from '../../../src/types/observatory';
import type { Database } from './tables';

export interface NoticeTables {
  notices: {
    id: string;
    volcano: string;
    phase: EruptionPhase;
    published_at: Date;
    summary: JSONColumnType<NoticeSummary>;
    body: JSONColumnType<TextBlock[]>;
  };
}

/** A body has about 10 kB, and the app stores the whole list. */
const NEWS_ITEM_COUNT = 25;
const MIN_NEWS_ITEM_COUNT_PER_VOLCANO = 2;

const VOLCANO_RANK = sql<number>`row_number() over (partition by volcano order by published_at desc)`;
const OVERALL_RANK = sql<number>`row_number() over (order by published_at desc, id desc)`;

/** Replaces a stored notice of the same id, because HVO edits text under one identifier. */
export async function saveNotices(database: Database, items: NewsItem[]): Promise<void> {
  const rows = [...new Map(items.map((item) => [item.id, item])).values()].map(
    ({ body, ...summary }) => ({
      id: summary.id,
      volcano: summary.volcano,
      phase: summary.phase,
      published_at: new Date(summary.published),
      summary: JSON.stringify(summary),
      body: JSON.stringify(body),
    }),
  );
  if (rows.length === 0) return;
  await database
    .insertInto('notices')
    .values(rows)
    .onConflict((conflict) =>
      conflict.column('id').doUpdateSet(({ ref }) => ({
        phase: ref('excluded.phase'),
        published_at: ref('excluded.published_at'),
        summary: sql`excluded.summary`,
        body: sql`excluded.body`,
      })),
    )
    .execute();
}

/** Returns the recent notices of each volcano, in ascending send order. */
export async function listNoticeSummaries(database: Database): Promise<NoticeSummary[]> {
  const rows = await database
    .with('ranked', (query) =>
      query.selectFrom('notices').selectAll().select(VOLCANO_RANK.as('volcano_rank')),
    )
    .selectFrom('ranked')
    .select('summary')
    .where('volcano_rank', '<=', MAX_NOTICE_COUNT_PER_VOLCANO)
    .orderBy('published_at')
    .orderBy('id')
    .execute();
  return rows.map((row) => row.summary);
}

/** Returns each volcano's newest notice of a known phase, however old it is. */
export async function listPhaseNotices(database: Database): Promise<NoticeSummary[]> {
  const rows = await database
    .selectFrom('notices')
    .distinctOn('volcano')
    .select('summary')
    .where('phase', '!=', 'unknown')
    .orderBy('volcano')
    .orderBy('published_at', 'desc')
    .execute();
  return rows.map((row) => row.summary);
}

/** Returns the newest notices, newest first. Daily updates do not displace a quiet volcano's. */
export async function listNewsItems(database: Database): Promise<NewsItem[]> {
  const rows = await database
    .with('ranked', (query) =>
      query
        .selectFrom('notices')
        .select(['summary', 'body', VOLCANO_RANK.as('volcano_rank'), OVERALL_RANK.as('rank')]),
    )
    .selectFrom('ranked')
    .select(['summary', 'body'])
    .where((where) =>
      where('rank', '<=', NEWS_ITEM_COUNT).or(
        'volcano_rank',
        '<=',
        MIN_NEWS_ITEM_COUNT_PER_VOLCANO,
      ),
    )
    .orderBy('rank')
    .execute();
  return rows.map(({ summary, body }) => ({ ...summary, body }));
}
