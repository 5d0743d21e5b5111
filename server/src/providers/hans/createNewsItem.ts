import { VOLCANOES } from '../../../../src/services/geometry/volcanoes';
import {
  classifyEruptionPhase,
  type PhaseClassification,
} from '../../../../src/services/observatory/classifyEruptionPhase';
import { findForecast } from '../../../../src/services/observatory/findForecast';
import { findEpisodeNumber } from '../../../../src/services/observatory/parseObservations';
import { SECOND_MS } from '../../../../src/services/time/durations';
import type { NewsItem, NoticeType } from '../../../../src/types/observatory';
import { convertHtmlToBlocks, getBlockText } from './convertHtmlToBlocks';

const NOTICE_PAGE_URL = 'https://volcanoes.usgs.gov/hans-public/notice';

/** Later paragraphs are background and standing hazard text. */
const LEAD_PARAGRAPH_COUNT = 2;

const ACTIVITY_NOTICE = { type: 'activityNotice', name: 'activity notice' } as const;
const OTHER_NOTICE = { type: 'update', name: 'update' } as const;

/** HANS sometimes lists an activity notice under the code of its aviation copy, VV. */
const NOTICE_KINDS: Partial<Record<string, { type: NoticeType; name: string }>> = {
  DU: { type: 'update', name: 'daily update' },
  WU: { type: 'update', name: 'weekly update' },
  MU: { type: 'update', name: 'monthly update' },
  SR: { type: 'statusReport', name: 'status report' },
  IS: { type: 'informationStatement', name: 'information statement' },
  VAN: ACTIVITY_NOTICE,
  VV: ACTIVITY_NOTICE,
};

export interface NoticeHeader {
  noticeId: string;
  typeCode: string;
  sentUnixtime: number;
}

export interface NoticeSection extends Pick<NewsItem, 'volcano' | 'alertLevel' | 'colorCode'> {
  /** Empty if the notice has none. */
  synopsis: string;
  bodyHtml: string;
}

/** The synopsis of an unnumbered eruption may say only "is erupting", so its body is read too. */
function classifyNotice(
  type: NoticeType,
  synopsis: string,
  paragraphs: string[],
): PhaseClassification {
  const classification = classifyEruptionPhase(synopsis);
  const isEventNotice = type === 'activityNotice' || type === 'statusReport';
  const isConclusive = classification.phase === 'inactive' || findEpisodeNumber(synopsis) !== null;
  if (!isEventNotice || isConclusive) return classification;
  const leadText = [synopsis, ...paragraphs.slice(0, LEAD_PARAGRAPH_COUNT)].join(' ');
  const leadClassification = classifyEruptionPhase(leadText);
  // The body recounts earlier endings, so it can add activity but never cancel it.
  return leadClassification.phase === 'inactive' ? classification : leadClassification;
}

export function createNewsItem(header: NoticeHeader, section: NoticeSection): NewsItem {
  const { volcano, alertLevel, colorCode } = section;
  const { type, name } = NOTICE_KINDS[header.typeCode] ?? OTHER_NOTICE;
  const body = convertHtmlToBlocks(section.bodyHtml);
  const paragraphs = body
    .filter(({ kind }) => kind === 'paragraph')
    .map(getBlockText)
    .filter((text) => text.endsWith('.'));
  const synopsis = section.synopsis || (paragraphs.at(0) ?? '');
  return {
    id: `${header.noticeId}_${volcano}`,
    volcano,
    type,
    title: `${VOLCANOES[volcano].name} ${name}`,
    published: header.sentUnixtime * SECOND_MS,
    alertLevel,
    colorCode,
    synopsis,
    ...classifyNotice(type, synopsis, paragraphs),
    forecast: findForecast(synopsis),
    url: `${NOTICE_PAGE_URL}/${encodeURI(header.noticeId)}`,
    body,
  };
}
