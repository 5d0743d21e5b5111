import { useMemo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { ListGroup } from '../../components/ui/ListGroup';
import { ListRow } from '../../components/ui/ListRow';
import { Pill } from '../../components/ui/Pill';
import { useDeviceComponents } from '../../hooks/DependencyContext';
import { listDateShortcuts, moveDateBound, roundToDays } from '../../services/historic/dateRanges';
import { getHistoricWindow } from '../../services/quakes/timeRanges';
import { HOUR_MS } from '../../services/time/durations';
import { SPACING } from '../../styles/tokens';
import type { QuakeCatalog } from '../../types/catalog';
import type { TimeRange, TimeWindow } from '../../types/filter';

const BOUND_FIELDS = [
  { bound: 'start', title: 'From', label: 'Start date' },
  { bound: 'end', title: 'To', label: 'End date' },
] as const;

/** The picker's zone was UTC-10:30 before 1947, so midnight HST would fall on the previous day. */
function getHstNoon(time: number): number {
  return roundToDays({ start: time, end: time }).start + 12 * HOUR_MS;
}

interface DateRangeFieldsProps {
  catalog: QuakeCatalog;
  range: TimeRange;
  onChange: (timeWindow: TimeWindow) => void;
}

/** Shows the dates that `range` covers. Changing one, or choosing a shortcut, sets a custom range. */
export function DateRangeFields({ catalog, range, onChange }: DateRangeFieldsProps): ReactElement {
  const { DateTimePicker } = useDeviceComponents();
  const shortcuts = useMemo(() => listDateShortcuts(catalog), [catalog]);
  const currentWindow = getHistoricWindow(range, catalog);
  const sourceWindow = getHistoricWindow('all', catalog);

  return (
    <ListGroup>
      {BOUND_FIELDS.map(({ bound, title, label }) => (
        <ListRow
          key={bound}
          title={title}
          trailing={
            <DateTimePicker
              label={label}
              mode="date"
              timeZone="Pacific/Honolulu"
              value={getHstNoon(currentWindow[bound])}
              min={getHstNoon(Math.min(sourceWindow.start, currentWindow.start))}
              max={getHstNoon(Math.max(sourceWindow.end, currentWindow.end))}
              onChange={(time) => onChange(moveDateBound(currentWindow, bound, time))}
            />
          }
        />
      ))}
      {shortcuts.length > 0 && (
        <View role="radiogroup" aria-label="Eruption dates" style={styles.shortcuts}>
          {shortcuts.map(({ label, timeWindow }) => (
            <Pill
              key={label}
              text={label}
              isSelected={
                timeWindow.start === currentWindow.start && timeWindow.end === currentWindow.end
              }
              onPress={() => onChange(timeWindow)}
            />
          ))}
        </View>
      )}
    </ListGroup>
  );
}

const styles = StyleSheet.create({
  shortcuts: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    columnGap: SPACING.sm,
    paddingVertical: SPACING.xs,
  },
});
