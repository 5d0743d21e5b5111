import { useAtom } from 'jotai';
import type { ReactElement } from 'react';
import { Card } from '../../components/ui/Card';
import { ERUPTION_PERIOD_IDS, ERUPTION_PERIODS } from '../../services/eruptions/eruptionPeriods';
import { ERUPTION_TYPE_LABELS, ERUPTION_TYPES } from '../../services/eruptions/eruptionTypes';
import { OptionPills } from './OptionPills';
import { timelineFilterAtom } from './timelineFilterAtom';

const TYPE_OPTIONS = [
  { value: null, label: 'Any type' },
  ...ERUPTION_TYPES.map((type) => ({ value: type, label: ERUPTION_TYPE_LABELS[type] })),
];

const PERIOD_OPTIONS = [
  { value: null, label: 'Any time' },
  ...ERUPTION_PERIOD_IDS.map((period) => ({
    value: period,
    label: ERUPTION_PERIODS[period].label,
  })),
];

export function TimelineFilterControls(): ReactElement {
  const [filter, setFilter] = useAtom(timelineFilterAtom);
  return (
    <Card>
      <OptionPills
        label="Type"
        options={TYPE_OPTIONS}
        value={filter.type}
        onChange={(type) => setFilter({ ...filter, type })}
      />
      <OptionPills
        label="Period"
        options={PERIOD_OPTIONS}
        value={filter.period}
        onChange={(period) => setFilter({ ...filter, period })}
      />
    </Card>
  );
}
