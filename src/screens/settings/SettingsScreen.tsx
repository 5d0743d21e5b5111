import House from 'lucide-react-native/icons/house';
import Info from 'lucide-react-native/icons/info';
import type { ReactElement } from 'react';
import { ListGroup } from '../../components/ui/ListGroup';
import { ListRow } from '../../components/ui/ListRow';
import { Screen } from '../../components/ui/Screen';
import { ScreenHeader } from '../../components/ui/ScreenHeader';
import { ScrollContent } from '../../components/ui/ScrollContent';
import { SectionHeader } from '../../components/ui/SectionHeader';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { useSettings } from '../../hooks/useSettings';
import { formatCoordinates } from '../../services/formatting/formatDistance';
import { DisplaySettings } from './DisplaySettings';

export function SettingsScreen(): ReactElement {
  const navigation = useAppNavigation();
  const { homePoint } = useSettings();
  return (
    <Screen header={<ScreenHeader title="Settings" />}>
      <ScrollContent>
        <ListGroup>
          <ListRow
            icon={House}
            title="Home point"
            subtitle={homePoint ? formatCoordinates(homePoint) : 'Not set'}
            onPress={() => navigation.navigate('HomePoint')}
          />
        </ListGroup>
        <DisplaySettings />
        <SectionHeader title="Ōlaʻi" />
        <ListGroup>
          <ListRow
            icon={Info}
            title="About"
            subtitle="Version and data credits"
            onPress={() => navigation.navigate('About')}
          />
        </ListGroup>
      </ScrollContent>
    </Screen>
  );
}
