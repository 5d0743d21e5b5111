import { createAlertProfile, createAlertRule } from '../../../../dev/factories/createAlertRule';
import { createTiltReport } from '../../../../dev/factories/createObservatoryReports';
import { createQuakes } from '../../../../dev/factories/createQuake';
import { clampNumber } from '../../geometry/clampNumber';
import { HOUR_MS, MINUTE_MS } from '../../time/durations';
import { evaluateAlertRules } from '../evaluation/evaluateAlertRules';
import { readQuakeSource, readTiltSource } from './alertSources';
import { EMPTY_SWARM_TRACKING, trackSwarms } from './trackSwarms';

const START = Date.UTC(2026, 1, 9);

function getTime(hourOffset) {
  return START + hourOffset * HOUR_MS;
}

describe('a tilt rule', () => {
  /** Returns a tilt function that changes by `deltaMicrorad` in the hour after `hourOffset`. */
  function createRamp(hourOffset, deltaMicrorad) {
    return (time) => deltaMicrorad * clampNumber((time - getTime(hourOffset)) / HOUR_MS, 0, 1);
  }

  function replayPlots(getRadial, hourOffsets, { activeSince = 0, plotLagMs = 0 } = {}) {
    const rules = [createAlertRule({ type: 'tilt', tiltDeltaMicrorad: 2, activeSince })];
    const profile = createAlertProfile({ rules });
    const log = [];
    for (const now of hourOffsets.map(getTime)) {
      const report = createTiltReport((time) => getRadial(time, now), now - plotLagMs);
      const { triggers } = readTiltSource(report, now);
      log.push(...evaluateAlertRules({ profile, triggers, log, now }).events);
    }
    return log;
  }

  it.each([
    ['deflation', -3],
    ['inflation', 3],
  ])('fires once for a %s that several plots show', (direction, deltaMicrorad) => {
    const log = replayPlots(createRamp(0, deltaMicrorad), [1, 1.1, 2, 9]);

    expect(log).toMatchObject([{ title: `Rapid ${direction} at Kīlauea`, delivery: 'notified' }]);
  });

  it('fires once for a step whose time varies with the pixel grid', () => {
    const getRadial = (time) => (time < START ? 0 : 5);

    expect(replayPlots(getRadial, [0.5, 0.52, 0.54, 0.56, 0.58])).toHaveLength(1);
  });

  it('re-arms after the change falls below half the threshold', () => {
    const getRadial = (time) => createRamp(0, -3)(time) + createRamp(6, -3)(time);

    expect(replayPlots(getRadial, [1, 7.5])).toHaveLength(2);
  });

  it('does not re-arm while the change stays above half the threshold', () => {
    const getRadial = (time) =>
      (Math.max(0, time - START) / HOUR_MS) * 0.4 + createRamp(0, 3)(time) + createRamp(6, 3)(time);

    expect(replayPlots(getRadial, [1, 7.5])).toHaveLength(1);
  });

  it('ignores a slow change of the same size', () => {
    expect(replayPlots((time) => (Math.max(0, time - START) / HOUR_MS) * 0.6, [12])).toEqual([]);
  });

  it('ignores a spike of one column', () => {
    expect(replayPlots((time) => (time === START ? 9 : 0), [0])).toEqual([]);
  });

  it('ignores a change of baseline between two plots', () => {
    expect(replayPlots((_, now) => (now === START ? 0 : 20), [0, 1])).toEqual([]);
  });

  it('ignores a change that was in progress when the rule was enabled', () => {
    expect(replayPlots(createRamp(0, -9), [2], { activeSince: getTime(0.9) })).toEqual([]);
  });

  it('is paused while tilt is stale', () => {
    expect(replayPlots(createRamp(0, -3), [2.5], { plotLagMs: 61 * MINUTE_MS })).toEqual([]);
  });
});

describe('a swarm rule', () => {
  /** One quake every 30 minutes; the tenth is at hour 4.5. */
  const quakes = createQuakes(200, (index) => ({ time: getTime(index / 2) }));

  function createSwarmRule(overrides = {}) {
    return createAlertRule({ type: 'swarm', activeSince: 0, ...overrides });
  }

  function replayFeeds(rule, hourOffsets, { log = [], allQuakes = quakes } = {}) {
    const profile = createAlertProfile({ rules: [rule] });
    let tracking = EMPTY_SWARM_TRACKING;
    for (const now of hourOffsets.map(getTime)) {
      const feedStore = { quakes: allQuakes.filter(({ updated }) => updated <= now), windows: [] };
      tracking = trackSwarms(tracking, feedStore.quakes, now);
      const { triggers } = readQuakeSource(feedStore, tracking, now);
      log.push(...evaluateAlertRules({ profile, triggers, log, now }).events);
    }
    return log;
  }

  it('fires once for a swarm that lasts four days', () => {
    const log = replayFeeds(createSwarmRule(), [4, 4.6, 5, 20, 40, 60, 80, 96]);

    expect(log).toMatchObject([{ delivery: 'notified', firedAt: getTime(4.6) }]);
  });

  it('does not repeat a swarm that the other side detected under another id', () => {
    const rule = createSwarmRule();
    const log = replayFeeds(rule, [4.6]);

    expect(replayFeeds(rule, [26], { log })).toHaveLength(1);
  });

  it('ignores a swarm that began before the rule was enabled', () => {
    expect(replayFeeds(createSwarmRule({ activeSince: getTime(6) }), [6, 20, 40])).toEqual([]);
  });

  it('notifies when a late-published quake completes the swarm', () => {
    const allQuakes = [...quakes.slice(0, 9), { ...quakes[9], updated: getTime(8) }];

    const log = replayFeeds(createSwarmRule(), [7.9, 8], { allQuakes });

    expect(log).toMatchObject([{ delivery: 'notified' }]);
  });

  it('ignores a swarm outside its region', () => {
    const allQuakes = quakes.map((quake) => ({ ...quake, lat: 18.92 }));

    expect(replayFeeds(createSwarmRule({ region: 'bigIsland' }), [4.6], { allQuakes })).toEqual([]);
  });
});
