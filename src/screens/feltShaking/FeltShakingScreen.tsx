import Clock from 'lucide-react-native/icons/clock';
import MessageSquare from 'lucide-react-native/icons/message-square';
import ShieldAlert from 'lucide-react-native/icons/shield-alert';
import type { ReactElement } from 'react';
import { EmergencyLinks } from '../../components/quakes/EmergencyLinks';
import { TsunamiAdvice } from '../../components/quakes/TsunamiAdvice';
import { AppText } from '../../components/ui/AppText';
import { LinkRow } from '../../components/ui/LinkRow';
import { ListGroup } from '../../components/ui/ListGroup';
import { Notice } from '../../components/ui/Notice';
import { Screen } from '../../components/ui/Screen';
import { ScreenHeader } from '../../components/ui/ScreenHeader';
import { ScrollContent } from '../../components/ui/ScrollContent';
import { SectionHeader } from '../../components/ui/SectionHeader';
import { getFeltReportUrl } from '../../services/http/officialLinks';

/** The event id under which USGS takes reports of a quake that it does not list yet. */
const UNLISTED_EVENT_ID = 'unknown';

export function FeltShakingScreen(): ReactElement {
  return (
    <Screen header={<ScreenHeader title="Felt shaking?" />}>
      <ScrollContent>
        <Notice
          tone="warning"
          icon={ShieldAlert}
          title="Still shaking? Drop, cover and hold on"
          message="Get down, protect your head and neck, and stay there until it stops. Expect aftershocks."
        />
        <TsunamiAdvice />
        <Notice
          tone="accent"
          icon={Clock}
          title="Reports take a few minutes to appear"
          message="USGS has to locate a quake before Ōlaʻi can show it. Once it does, a quake that you may have felt appears at the top of Home."
        />
        <SectionHeader title="Official information" />
        <EmergencyLinks />
        <ListGroup>
          <LinkRow
            icon={MessageSquare}
            title="Tell USGS what you felt"
            subtitle="Even if the quake isn’t listed yet"
            url={getFeltReportUrl(UNLISTED_EVENT_ID)}
          />
        </ListGroup>
        <AppText preset="footnote" color="textTertiary" align="center">
          If someone is hurt or in danger, call 911.
        </AppText>
      </ScrollContent>
    </Screen>
  );
}
