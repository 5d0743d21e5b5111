import { createNotice, createStatusReport } from '../../../dev/factories/createObservatoryReports';
import {
  describeActivity,
  findCurrentForecast,
  selectFeaturedVolcanoes,
} from './describeVolcanoStatus';

it('features a volcano at a higher level before Kīlauea', () => {
  const { volcanoes } = createStatusReport([
    createNotice(),
    createNotice({ volcano: 'maunaLoa', alertLevel: 'warning' }),
    createNotice({ volcano: 'maunaKea', alertLevel: 'normal' }),
  ]);

  expect(selectFeaturedVolcanoes(volcanoes).map(({ volcano }) => volcano)).toEqual([
    'maunaLoa',
    'kilauea',
  ]);
});

it.each([
  ['normal', 'Not erupting'],
  ['watch', null],
  ['unassigned', null],
] as const)('describes level %s without a stated phase as %s', (alertLevel, expectedText) => {
  const { volcanoes } = createStatusReport([createNotice({ alertLevel, phase: 'unknown' })]);

  expect(describeActivity(volcanoes[0])).toBe(expectedText);
});

it('keeps a forecast through a notice that states no phase', () => {
  const notices = [createNotice({ forecast: 'Likely today.' }), createNotice({ phase: 'unknown' })];

  expect(findCurrentForecast(notices, 'kilauea')).toBe('Likely today.');
});

it('drops a forecast once the episode begins', () => {
  const notices = [
    createNotice({ forecast: 'Likely today.' }),
    createNotice({ phase: 'fountaining' }),
  ];

  expect(findCurrentForecast(notices, 'kilauea')).toBeNull();
});
