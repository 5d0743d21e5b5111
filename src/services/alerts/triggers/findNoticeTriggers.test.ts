import { createNotice } from '../../../../dev/factories/createObservatoryReports';
import { DAY_MS } from '../../time/durations';
import { findNoticeTriggers } from './findNoticeTriggers';

const PAUSE = { phase: 'inactive' };
const LAVA = { phase: 'lavaActive' };
const FOUNTAIN = { phase: 'fountaining' };
const UNKNOWN = { phase: 'unknown' };

function createEpisode(episodeNumber) {
  return { ...FOUNTAIN, episodeNumber };
}

/** Publishes one notice a day, and returns the indexes of those that fire `ruleType`. */
function findFiringIndexes(ruleType, noticeFields) {
  const notices = noticeFields.map((fields, index) =>
    createNotice({ published: index * DAY_MS, ...fields }),
  );
  return findNoticeTriggers(notices)
    .filter(({ ruleTypes }) => ruleTypes.includes(ruleType))
    .map(({ notice }) => notices.indexOf(notice));
}

it.each([
  ['fires once per episode', [PAUSE, FOUNTAIN, FOUNTAIN, PAUSE, FOUNTAIN], [1, 4]],
  ['fires after precursory lava', [PAUSE, LAVA, FOUNTAIN], [2]],
  ['keeps its phase through an unknown one', [PAUSE, FOUNTAIN, UNKNOWN, FOUNTAIN], [1]],
  ['ignores an episode that resumes', [PAUSE, createEpisode(7), LAVA, createEpisode(7)], [1]],
  ['fires although an end notice was missed', [PAUSE, createEpisode(7), createEpisode(8)], [1, 2]],
  ['ignores a mistyped number', [PAUSE, ...[49, 9, 49].map(createEpisode)], [1]],
  ['keeps a state per volcano', [FOUNTAIN, { ...FOUNTAIN, volcano: 'maunaLoa' }], [0, 1]],
  ['takes the start of a truncated history as no onset', new Array(20).fill(FOUNTAIN), []],
])('a fountain rule %s', (_, notices, expectedIndexes) => {
  expect(findFiringIndexes('fountain', notices)).toEqual(expectedIndexes);
});

const FLOWS = { ...LAVA, reportsLavaFlows: true };
const WARNING = { ...UNKNOWN, alertLevel: 'warning' };

it.each([
  ['fires when lava starts', [PAUSE, LAVA, LAVA, FOUNTAIN], [1]],
  ['fires when fountaining starts from inactivity', [PAUSE, FOUNTAIN], [1]],
  ['ignores flows that stop and start', [PAUSE, LAVA, PAUSE, LAVA, PAUSE, PAUSE, LAVA], [1]],
  ['re-arms after three inactive days', [PAUSE, LAVA, PAUSE, PAUSE, PAUSE, LAVA], [1, 5]],
  ['re-arms when fountaining ends', [PAUSE, FOUNTAIN, PAUSE, LAVA], [1, 3]],
  ['stays armed through residual lava', [PAUSE, FOUNTAIN, LAVA, PAUSE, LAVA], [1, 4]],
  ['fires for flows in an activity notice', [LAVA, { ...FLOWS, type: 'activityNotice' }], [0, 1]],
  ['ignores flows in a daily update', [LAVA, FLOWS], [0]],
  ['fires once for a rise to warning', [PAUSE, WARNING, WARNING], [1]],
])('a lava rule %s', (_, notices, expectedIndexes) => {
  expect(findFiringIndexes('lava', notices)).toEqual(expectedIndexes);
});
