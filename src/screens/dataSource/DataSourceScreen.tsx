import type { ReactElement } from 'react';
import { Screen } from '../../components/ui/Screen';
import { ScreenHeader } from '../../components/ui/ScreenHeader';
import { ScrollContent } from '../../components/ui/ScrollContent';
import { LiveSourceGroup } from './LiveSourceGroup';

export function DataSourceScreen(): ReactElement {
  return (
    <Screen header={<ScreenHeader title="Data source" />}>
      <ScrollContent>
        <LiveSourceGroup />
      </ScrollContent>
    </Screen>
  );
}
