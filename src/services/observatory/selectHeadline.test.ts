import { createNotice, createStatusReport } from '../../../dev/factories/createObservatoryReports';
import { selectHeadline } from './selectHeadline';

it('prefers an elevated volcano to a newer notice about a quiet one', () => {
  const report = createStatusReport([
    createNotice({ alertLevel: 'watch', published: 1000 }),
    createNotice({ volcano: 'maunaKea', alertLevel: 'normal', published: 2000 }),
  ]);

  expect(selectHeadline(report)?.volcano).toBe('kilauea');
});
