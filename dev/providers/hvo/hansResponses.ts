import { HANS_VOLCANOES } from '../../../server/src/providers/hans/hansIdentifiers';
import { normalizeSearchText } from '../../../src/services/formatting/normalizeSearchText';
import { VOLCANO_IDS, VOLCANOES } from '../../../src/services/geometry/volcanoes';
import { SECOND_MS } from '../../../src/services/time/durations';
import type { VolcanoId } from '../../../src/types/volcano';
import type { MockNotice, MockSection } from './createNoticeHistory';

// The bodies of the HANS API. Every `notices` parameter is oldest first.

const SEARCH_PAGE_SIZE = 20;
const SIMULATION_NOTE = '<p>This notice is simulated for development. USGS did not issue it.</p>';

function getSendFields({ sentTime }: MockNotice): { id: string; utc: string; unixtime: number } {
  const isoTime = new Date(sentTime).toISOString().slice(0, 19);
  return {
    id: `DOI-USGS-HVO-${isoTime}+00:00`,
    utc: isoTime.replace('T', ' '),
    unixtime: Math.floor(sentTime / SECOND_MS),
  };
}

function getHansName(volcano: VolcanoId): string {
  return normalizeSearchText(VOLCANOES[volcano].name).replace(/\b\w/g, (letter) =>
    letter.toUpperCase(),
  );
}

function createBodyHtml({ bodyHtml = '' }: MockSection): string {
  return bodyHtml + SIMULATION_NOTE;
}

function createSectionHtml(section: MockSection): string {
  const { volcano, alertLevel, colorCode, synopsis } = section;
  return [
    `<b>${getHansName(volcano).toUpperCase()}</b> (VNUM #${HANS_VOLCANOES[volcano].vnum})`,
    `Current Volcano Alert Level: ${alertLevel.toUpperCase()}`,
    `Current Aviation Color Code: ${colorCode.toUpperCase()}<br/>`,
    `<span name="synopsis"><b>Summary:</b> ${synopsis}</span><br/>`,
    `<span name="summary">${createBodyHtml(section)}</span><br/><br/>`,
  ].join('<br/>');
}

function createNoticeHtml({ sections }: MockNotice): string {
  return `<center><p><b>HAWAIIAN VOLCANO OBSERVATORY</b></p></center>${sections.map(createSectionHtml).join('')}`;
}

export function findNewestNotice(
  notices: MockNotice[],
  volcano?: VolcanoId,
): MockNotice | undefined {
  return notices
    .filter(({ sections }) => sections.some((section) => section.volcano === volcano))
    .at(-1);
}

export function createMonitoredResponse(notices: MockNotice[]): object[] {
  return VOLCANO_IDS.filter((volcano) => volcano !== 'kamaehuakanaloa').flatMap((volcano) => {
    const notice = findNewestNotice(notices, volcano);
    const section = notice?.sections.find((candidate) => candidate.volcano === volcano);
    if (!notice || !section) return [];
    const { id, utc, unixtime } = getSendFields(notice);
    return {
      volcano_name: getHansName(volcano),
      vnum: HANS_VOLCANOES[volcano].vnum,
      volcano_cd: HANS_VOLCANOES[volcano].code,
      sent_utc: utc,
      sent_unixtime: unixtime,
      alert_level: section.alertLevel.toUpperCase(),
      color_code: section.colorCode.toUpperCase(),
      obs_abbr: 'hvo',
      notice_type_cd: notice.typeCode,
      notice_identifier: id,
    };
  });
}

export function createNewestResponse(notice: MockNotice): object {
  const { id, utc, unixtime } = getSendFields(notice);
  return {
    noticeId: id,
    noticeTypeCd: notice.typeCode,
    sentUtc: utc.slice(0, 10),
    sent_unixtime: unixtime,
    obs: 'hvo',
    noticeHtml: createNoticeHtml(notice),
    noticeSections: notice.sections.map((section) => {
      const vName = getHansName(section.volcano);
      const alertLevel = section.alertLevel.toUpperCase();
      const colorCode = section.colorCode.toUpperCase();
      return {
        vnum: HANS_VOLCANOES[section.volcano].vnum,
        vName,
        alertLevel,
        colorCode,
        synopsis: `HVO ${vName} ${colorCode}/${alertLevel} - ${section.synopsis}`,
        summary: createBodyHtml(section),
        sectionHtml: createSectionHtml(section),
      };
    }),
  };
}

export function createSearchResponse(notices: MockNotice[], pageIndex = 0): object {
  const rows = [...notices].reverse().flatMap((notice) => {
    const { id, utc, unixtime } = getSendFields(notice);
    const row = {
      noticeIdentifier: id,
      noticeTypeCd: notice.typeCode,
      sentUtc: utc,
      sentUnixtime: unixtime,
      obsAbbr: 'hvo',
      volcCds: notice.sections.map(({ volcano }) => HANS_VOLCANOES[volcano].code).join(','),
      noticeHtml: createNoticeHtml(notice),
    };
    const aviationRow = {
      ...row,
      noticeTypeCd: 'VV',
      noticeHtml: '<pre>VONA\nRMK: SIMULATED\nNNNN</pre>',
    };
    return notice.typeCode === 'VAN' ? [row, aviationRow] : [row];
  });
  const startIndex = pageIndex * SEARCH_PAGE_SIZE;
  return {
    noticeTotal: rows.length,
    noticeData: rows.slice(startIndex, startIndex + SEARCH_PAGE_SIZE),
    searchOptions: {},
  };
}
