import Clock from 'lucide-react-native/icons/clock';
import { useMemo, useState, type ReactElement } from 'react';
import { Button } from '../../components/ui/Button';
import { ListGroup } from '../../components/ui/ListGroup';
import { ListRow } from '../../components/ui/ListRow';
import { SectionHeader } from '../../components/ui/SectionHeader';
import { selectRecentEvents } from '../../services/alerts/log/compareAlertEvents';
import type { AlertEvent } from '../../types/alertEvent';
import { AlertEventRow } from './AlertEventRow';
import { useTestAction } from './useTestAction';

const PAGE_SIZE = 20;

export function AlertLog({ log }: { log: AlertEvent[] }): ReactElement {
  const testAction = useTestAction();
  const [rowCount, setRowCount] = useState(PAGE_SIZE);
  // The extra event tells whether there is another page.
  const events = useMemo(() => selectRecentEvents(log, rowCount + 1), [log, rowCount]);
  return (
    <>
      <SectionHeader title="Recent" action={testAction} />
      <ListGroup>
        {events.length === 0 && (
          <ListRow
            icon={Clock}
            iconColor="textTertiary"
            title="Nothing yet"
            subtitle="Alerts appear here, even in quiet hours."
          />
        )}
        {events.slice(0, rowCount).map((event) => (
          <AlertEventRow key={event.id} event={event} />
        ))}
      </ListGroup>
      {events.length > rowCount && (
        <Button
          label="Show earlier alerts"
          variant="secondary"
          onPress={() => setRowCount(rowCount + PAGE_SIZE)}
        />
      )}
    </>
  );
}
