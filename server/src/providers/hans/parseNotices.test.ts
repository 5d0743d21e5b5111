import { KILAUEA_WATCH, type MockNotice } from '../../../../dev/providers/hvo/createNoticeHistory';
import {
  createNewestResponse,
  createSearchResponse,
} from '../../../../dev/providers/hvo/hansResponses';
import { parseNewestNotice, parseNoticeSearch } from './parseNotices';

const MONTHLY_NOTICE: MockNotice = {
  typeCode: 'MU',
  sentTime: 5000,
  sections: [
    {
      volcano: 'kamaehuakanaloa',
      alertLevel: 'unassigned',
      colorCode: 'unassigned',
      synopsis: 'Calm.',
    },
    { volcano: 'maunaLoa', alertLevel: 'warning', colorCode: 'orange', synopsis: 'Restless.' },
  ],
};

function parseKilaueaNotice(typeCode: MockNotice['typeCode'], synopsis: string, bodyHtml = '') {
  const sections = [{ ...KILAUEA_WATCH, synopsis, bodyHtml }];
  return parseNoticeSearch(createSearchResponse([{ typeCode, sentTime: 5000, sections }]));
}

function parseRow(volcCds: string, noticeHtml: string) {
  const row = { noticeIdentifier: 'n1', noticeTypeCd: 'IS', sentUnixtime: 5, volcCds, noticeHtml };
  return parseNoticeSearch({ noticeData: [row] });
}

it('gives each volcano of a notice its own levels and synopsis', () => {
  expect(parseNoticeSearch(createSearchResponse([MONTHLY_NOTICE]))).toMatchObject(
    MONTHLY_NOTICE.sections,
  );
});

it('reads a notice identically from both endpoints', () => {
  expect(parseNewestNotice(createNewestResponse(MONTHLY_NOTICE))).toEqual(
    parseNoticeSearch(createSearchResponse([MONTHLY_NOTICE])),
  );
});

it('lists an activity notice once, without its aviation copy', () => {
  expect(parseKilaueaNotice('VAN', 'Episode 7 began.')).toMatchObject([{ type: 'activityNotice' }]);
});

it('skips volcanoes of other islands', () => {
  expect(parseRow('hi1', '<b>HALEAKALA</b> (VNUM #332060)<br/>Quiet.')).toEqual([]);
});

it('reads a statement that has no sections', () => {
  expect(parseRow('hi1,hi6', '<b>STATEMENT</b><p>An earthquake shook Kaʻū.</p>')).toMatchObject([
    { volcano: 'maunaLoa', synopsis: 'An earthquake shook Kaʻū.', alertLevel: null },
  ]);
});

it.each([
  ['VAN', 'Kīlauea is erupting.', 'fountaining'],
  ['DU', 'Kīlauea is erupting.', 'lavaActive'],
  ['VAN', 'Precursory activity before episode 7 began.', 'lavaActive'],
] as const)(
  'with fountains in the body, classifies the %s "%s" as %s',
  (typeCode, synopsis, expectedPhase) => {
    const [item] = parseKilaueaNotice(typeCode, synopsis, '<p>Fountains are 40 m high.</p>');

    expect(item.phase).toBe(expectedPhase);
  },
);

it('does not let an earlier ending in the body cancel the synopsis', () => {
  const [item] = parseKilaueaNotice(
    'VAN',
    'Overflows occurred today.',
    '<p>Episode 7 ended in June.</p>',
  );

  expect(item.phase).toBe('lavaActive');
});

it.each([[null], [[]], [{ error: 'Unknown method' }]])('rejects the response %j', (body) => {
  expect(() => parseNoticeSearch(body)).toThrow();
});
