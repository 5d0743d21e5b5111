import { parse } from 'node-html-parser';
import { z } from 'zod';
import { VOLCANO_IDS } from '../../../../src/services/geometry/volcanoes';
import type { NewsItem } from '../../../../src/types/observatory';
import type { VolcanoId } from '../../../../src/types/volcano';
import { convertHtmlToText } from './convertHtmlToBlocks';
import { createNewsItem, type NoticeSection } from './createNewsItem';
import { findVolcanoId, HANS_VOLCANOES, parseAlertLevel, parseColorCode } from './hansIdentifiers';

/** In search results these rows repeat an activity notice in aviation shorthand. */
const AVIATION_TYPE_CODES = ['VV', 'VONA'];

const searchResponseSchema = z.object({
  noticeData: z.array(
    z.object({
      noticeIdentifier: z.string(),
      noticeTypeCd: z.string(),
      sentUnixtime: z.number(),
      volcCds: z.string().nullable(),
      noticeHtml: z.string().nullable(),
    }),
  ),
});

const newestResponseSchema = z.object({
  noticeId: z.string(),
  noticeTypeCd: z.string(),
  sent_unixtime: z.number(),
  noticeSections: z.array(
    z.object({
      vnum: z.string().nullable(),
      alertLevel: z.string().nullish(),
      colorCode: z.string().nullish(),
      synopsis: z.string().nullish(),
      summary: z.string().nullish(),
    }),
  ),
});

function parseSectionHtml(volcano: VolcanoId, html: string): NoticeSection {
  const root = parse(html);
  const text = convertHtmlToText(html);
  const synopsisHtml = root.querySelector('span[name=synopsis]')?.innerHTML ?? '';
  return {
    volcano,
    alertLevel: parseAlertLevel(/Current Volcano Alert Level:? (\w+)/.exec(text)?.[1]),
    colorCode: parseColorCode(/Current Aviation Color Code:? (\w+)/.exec(text)?.[1]),
    synopsis: convertHtmlToText(synopsisHtml).replace(/^(Activity )?Summary:?\s*/, ''),
    bodyHtml: root.querySelector('span[name=summary]')?.innerHTML ?? html,
  };
}

/** Each volcano's part starts at its number. A notice without numbers applies to `volcanoCodes`. */
function splitSections(html: string, volcanoCodes: string[]): NoticeSection[] {
  const matches = [...html.matchAll(/\(VNUM #(\d+)\)(.*?)(?=\(VNUM #|$)/gs)];
  if (matches.length === 0) {
    return VOLCANO_IDS.filter((volcano) => volcanoCodes.includes(HANS_VOLCANOES[volcano].code)).map(
      (volcano) => parseSectionHtml(volcano, html),
    );
  }
  return matches.flatMap(([, vnum, sectionHtml]) => {
    const volcano = findVolcanoId(vnum);
    return volcano ? [parseSectionHtml(volcano, sectionHtml)] : [];
  });
}

/** Parses `search/search` into one item per notice and Hawaiʻi Island volcano. */
export function parseNoticeSearch(responseBody: unknown): NewsItem[] {
  return searchResponseSchema
    .parse(responseBody)
    .noticeData.filter((row) => !AVIATION_TYPE_CODES.includes(row.noticeTypeCd))
    .flatMap(({ noticeIdentifier, noticeTypeCd, sentUnixtime, noticeHtml, volcCds }) => {
      const header = { noticeId: noticeIdentifier, typeCode: noticeTypeCd, sentUnixtime };
      const sections = splitSections(noticeHtml ?? '', volcCds?.split(',') ?? []);
      return sections.map((section) => createNewsItem(header, section));
    });
}

/** Parses `newestForVolcano`, whose notice can cover several volcanoes. */
export function parseNewestNotice(responseBody: unknown): NewsItem[] {
  const notice = newestResponseSchema.parse(responseBody);
  const header = {
    noticeId: notice.noticeId,
    typeCode: notice.noticeTypeCd,
    sentUnixtime: notice.sent_unixtime,
  };
  return notice.noticeSections.flatMap((section) => {
    const volcano = findVolcanoId(section.vnum);
    if (!volcano) return [];
    return createNewsItem(header, {
      volcano,
      alertLevel: parseAlertLevel(section.alertLevel),
      colorCode: parseColorCode(section.colorCode),
      synopsis: convertHtmlToText(section.synopsis ?? '').replace(/^HVO .+? \w+\/\w+ -\s*/, ''),
      bodyHtml: section.summary ?? '',
    });
  });
}
