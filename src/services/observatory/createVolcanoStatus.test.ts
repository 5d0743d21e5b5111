import { createNotice } from '../../../dev/factories/createObservatoryReports';
import { createVolcanoStatus } from './createVolcanoStatus';

it('keeps the previous phase and its date after a notice of unknown phase', () => {
  const notices = [
    createNotice({ phase: 'lavaActive', published: 1000 }),
    createNotice({ phase: 'unknown', published: 2000 }),
  ];

  const { activity } = createVolcanoStatus('kilauea', notices, []);

  expect(activity).toMatchObject({ phase: 'lavaActive', published: 1000 });
});

it.each([
  [3000, 'warning'],
  [1000, 'advisory'],
])('takes the newer level when the level list is dated %d', (published, expectedLevel) => {
  const notice = createNotice({ alertLevel: 'advisory', published: 2000 });
  const level = { volcano: 'kilauea', alertLevel: 'warning', colorCode: 'red', published } as const;

  expect(createVolcanoStatus('kilauea', [notice], [level]).alertLevel).toBe(expectedLevel);
});

it('assumes no level for a volcano without data', () => {
  expect(createVolcanoStatus('maunaLoa', [createNotice()], []).alertLevel).toBeNull();
});

it('drops an eruptive phase once the level returns to normal', () => {
  const notices = [
    createNotice({ phase: 'lavaActive', published: 1000 }),
    createNotice({ phase: 'unknown', alertLevel: 'normal', published: 2000 }),
  ];

  expect(createVolcanoStatus('kilauea', notices, []).activity).toBeNull();
});
