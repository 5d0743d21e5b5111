import { VOLCANO_IDS } from '../../../src/services/geometry/volcanoes';
import { createVolcanoStatus } from '../../../src/services/observatory/createVolcanoStatus';
import type { StatusReport } from '../../../src/types/observatory';
import type { ServerContext } from '../createServerContext';
import { listNoticeSummaries, listPhaseNotices } from '../database/noticeRepository';
import { readAlertLevels, readNoticeFetchTime } from '../providers/hans/refreshNotices';

/** Resolves to null until a fetch has succeeded. */
export async function readStatusReport({ database }: ServerContext): Promise<StatusReport | null> {
  const levels = await readAlertLevels(database);
  const fetchedAt = (await readNoticeFetchTime(database)) ?? levels?.fetchedAt;
  if (fetchedAt === undefined) return null;

  const notices = await listNoticeSummaries(database);
  const knownNotices = [...notices, ...(await listPhaseNotices(database))];
  const volcanoes = VOLCANO_IDS.map((volcano) =>
    createVolcanoStatus(volcano, knownNotices, levels?.data ?? []),
  );
  return { fetchedAt, volcanoes, notices };
}
