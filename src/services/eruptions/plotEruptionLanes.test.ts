import type { EruptionFilter } from '../../types/eruption';
import { VOLCANO_IDS } from '../geometry/volcanoes';
import { ERUPTIONS } from './eruptions';
import { plotEruptionLanes } from './plotEruptionLanes';

/** One dp for each year from 1780 to 2030. */
const LANE_WIDTH = 250;

function plotLanes(filter: Partial<EruptionFilter> = {}) {
  const fullFilter = { volcano: null, type: null, period: null, ...filter };
  return plotEruptionLanes(ERUPTIONS, fullFilter, LANE_WIDTH).lanes;
}

function findMark(eruptionId: string, filter?: Partial<EruptionFilter>) {
  return plotLanes(filter)
    .flatMap(({ marks }) => marks)
    .find(({ eruption }) => eruption.id === eruptionId);
}

it('has one lane for each volcano', () => {
  expect(plotLanes().map(({ volcano }) => volcano)).toEqual(VOLCANO_IDS);
});

it('spans a mark from the start of an eruption to its end', () => {
  expect(findMark('kilauea-1983-01-03')).toMatchObject({
    x: expect.closeTo(1983 - 1780, 1),
    width: expect.closeTo(35.25, 1),
  });
});

it('keeps a one-day eruption visible', () => {
  expect(findMark('kilauea-2024-06-03')?.width).toBeGreaterThanOrEqual(1);
});

it('clips a mark to the period', () => {
  expect(findMark('kilauea-1983-01-03', { period: 'since2000' })?.x).toBe(0);
});

it('keeps an excluded eruption as context', () => {
  expect(findMark('hualalai-1800', { volcano: 'kilauea' })?.isMatch).toBe(false);
});

it('gives Mauna Kea a note instead of marks on the historical axis', () => {
  expect(plotLanes()).toContainEqual({
    volcano: 'maunaKea',
    marks: [],
    note: 'Quiet for ~4,600 years',
  });
});

it('plots the error interval of a radiocarbon date when Mauna Kea is selected', () => {
  const expectedWidth = (LANE_WIDTH * 2 * 100) / (5500 - 2200);

  expect(findMark('mauna-kea-2460-bce', { volcano: 'maunaKea' })?.width).toBeCloseTo(expectedWidth);
});
