import { eruptionSchema } from './eruptionSchema';
import { formatEruptionDates, formatEruptionSize, formatEruptionStatus } from './formatEruption';

function createEruption(fields: object) {
  const dating = { kind: 'ended', start: '1800', end: null };
  const row = { id: 'test', dating, types: ['summit'], title: 'Title', summary: 'Text', ...fields };
  return { ...eruptionSchema.parse(row), volcano: 'kilauea' as const };
}

describe('formatEruptionDates', () => {
  it.each([
    ['2018-05-03', '2018-09-05', 'May 3 to Sep 5, 2018'],
    ['2024-06-03', '2024-06-03', 'Jun 3, 2024'],
    ['1983-01-03', '2018-04', 'Jan 3, 1983 to Apr 2018'],
    ['1823-02', '1823-07', 'Feb to Jul 1823'],
    ['1800', '1801', '1800 to 1801'],
    ['about 1790-11', null, 'About Nov 1790, end unknown'],
    ['by 1823-08', '1894-12-06', 'By Aug 1823 to Dec 6, 1894'],
    ['1907-01-09', 'at least 1907-01-24', 'Jan 9 to at least Jan 24, 1907'],
  ])('formats %s to %s as "%s"', (start, end, expectedText) => {
    const { dating } = createEruption({ dating: { kind: 'ended', start, end } });

    expect(formatEruptionDates(dating)).toBe(expectedText);
  });

  it('gives the error of a radiocarbon date', () => {
    expect(formatEruptionDates({ kind: 'radiocarbon', yearBce: 2460, errorYears: 100 })).toBe(
      '2460 BCE ± 100 years',
    );
  });
});

describe('formatEruptionStatus', () => {
  it('says as of when an eruption is ongoing', () => {
    const dating = { kind: 'ongoing', start: '2024-12-23', asOf: '2027-01-01' };

    expect(formatEruptionStatus(createEruption({ dating }))).toBe('Ongoing as of Jan 1, 2027');
  });

  it('says that a radiocarbon date is uncalibrated', () => {
    const dating = { kind: 'radiocarbon', yearBce: 2460, errorYears: 100 };

    expect(formatEruptionStatus(createEruption({ dating }))).toBe('Uncalibrated radiocarbon date');
  });

  it('marks an uncertain eruption', () => {
    expect(formatEruptionStatus(createEruption({ isUncertain: true }))).toBe('Uncertain eruption');
  });
});

describe('formatEruptionSize', () => {
  it.each([
    [{ areaKm2: 35.5, volumeMillionM3: 1060 }, 'km', '1,060 million m³ of lava over 35.5 km²'],
    [{ areaKm2: 112, volumeMillionM3: 380 }, 'mi', '500 million cu yd of lava over 43 sq mi'],
    [{ areaKm2: 0.63 }, 'km', 'Lava over 0.63 km²'],
    [{ volumeMillionM3: 346 }, 'mi', '450 million cu yd of lava'],
    [{}, 'km', null],
  ] as const)('formats %j in %s', (size, units, expectedText) => {
    expect(formatEruptionSize(createEruption(size), units)).toBe(expectedText);
  });
});
