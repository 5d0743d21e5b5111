import type { DataSource } from '../../types/dataSource';
import type { RelativeRangeId, TimeRange } from '../../types/filter';
import { formatDate, formatHst } from './formatTime';

const SHORT_RANGE_LABELS = { h24: '24 h', d7: '7 d', d30: '30 d', all: 'All' };

export const RANGE_LABELS: Record<RelativeRangeId | 'all', string> = {
  h24: '24 hours',
  d7: '7 days',
  d30: '30 days',
  all: 'All',
};

/** Example: `24 h`, `Apr 30 – Sep 5, 2018`. */
export function formatRange(range: TimeRange): string {
  if (typeof range === 'string') return SHORT_RANGE_LABELS[range];
  const isOneYear = formatHst(range.start, 'YYYY') === formatHst(range.end, 'YYYY');
  const startText = isOneYear ? formatHst(range.start, 'MMM D') : formatDate(range.start);
  return `${startText} – ${formatDate(range.end)}`;
}

/** Returns a phrase that completes a sentence. Example: `in the last 24 hours`. */
export function describeRange(range: TimeRange, sourceKind: DataSource['kind']): string {
  if (range === 'all') return 'in this source';
  if (typeof range !== 'string') {
    return `from ${formatDate(range.start)} to ${formatDate(range.end)}`;
  }
  return `in the last ${RANGE_LABELS[range]}${sourceKind === 'live' ? '' : ' of this source'}`;
}
