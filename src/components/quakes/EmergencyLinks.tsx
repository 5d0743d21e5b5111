import Shield from 'lucide-react-native/icons/shield';
import Waves from 'lucide-react-native/icons/waves-horizontal';
import type { ReactElement } from 'react';
import { CIVIL_DEFENSE_URL, TSUNAMI_CENTER_URL } from '../../services/http/officialLinks';
import { LinkRow } from '../ui/LinkRow';
import { ListGroup } from '../ui/ListGroup';

export function EmergencyLinks(): ReactElement {
  return (
    <ListGroup>
      <LinkRow
        icon={Shield}
        title="Hawaiʻi County Civil Defense"
        subtitle="Evacuations, shelters and road closures"
        url={CIVIL_DEFENSE_URL}
      />
      <LinkRow
        icon={Waves}
        title="tsunami.gov"
        subtitle="Official tsunami warnings"
        url={TSUNAMI_CENTER_URL}
      />
    </ListGroup>
  );
}
