import type { ReactElement } from 'react';
import { Sheet } from '../../components/ui/Sheet';
import { TimelineFilterControls } from './TimelineFilterControls';

export function TimelineFilterSheet(): ReactElement {
  return (
    <Sheet title="Filter eruptions">
      <TimelineFilterControls />
    </Sheet>
  );
}
