import FileText from 'lucide-react-native/icons/file-text';
import House from 'lucide-react-native/icons/house';
import Info from 'lucide-react-native/icons/info';
import MessageSquare from 'lucide-react-native/icons/message-square';
import Shield from 'lucide-react-native/icons/shield';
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
import { PlanSettings } from './PlanSettings';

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
        <PlanSettings />
        <SectionHeader title="Ōlaʻi" />
        <ListGroup>
          <ListRow
            icon={MessageSquare}
            title="Send feedback"
            subtitle="Ideas, questions and bug reports"
            onPress={() => navigation.navigate('Feedback')}
          />
          <ListRow
            icon={Info}
            title="About"
            subtitle="Version and data credits"
            onPress={() => navigation.navigate('About')}
          />
          <ListRow icon={Shield} title="Privacy" onPress={() => navigation.navigate('Privacy')} />
          <ListRow
            icon={FileText}
            title="Terms of use"
            onPress={() => navigation.navigate('Terms')}
          />
        </ListGroup>
      </ScrollContent>
    </Screen>
  );
}
