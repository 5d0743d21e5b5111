import ChartColumn from 'lucide-react-native/icons/chart-column';
import type { ReactElement } from 'react';
import { FilterPills } from '../../components/quakes/FilterPills';
import { ListGroup } from '../../components/ui/ListGroup';
import { ListRow } from '../../components/ui/ListRow';
import { Screen } from '../../components/ui/Screen';
import { ScrollContent } from '../../components/ui/ScrollContent';
import { TabHeader } from '../../components/ui/TabHeader';
import { useAppNavigation } from '../../hooks/useAppNavigation';

export function ExploreScreen(): ReactElement {
  const navigation = useAppNavigation();
  return (
    <Screen
      header={
        <>
          <TabHeader title="Explore" />
          <FilterPills />
        </>
      }
    >
      <ScrollContent>
        <ListGroup>
          <ListRow
            icon={ChartColumn}
            title="Trends"
            subtitle="Rate, depth and magnitude over time"
            onPress={() => navigation.navigate('Trends')}
          />
        </ListGroup>
      </ScrollContent>
    </Screen>
  );
}
