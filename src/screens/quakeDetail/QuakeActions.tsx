import ExternalLink from 'lucide-react-native/icons/external-link';
import type { ReactElement } from 'react';
import { Button } from '../../components/ui/Button';
import { useOpenWebPage } from '../../hooks/useOpenWebPage';
import { getFeltReportUrl, isWebUrl, USGS_URL } from '../../services/http/officialLinks';
import { LIVE_SOURCE_ID } from '../../services/quakes/parseFeed';
import type { Quake } from '../../types/quake';
import { SeeIn3dButton } from './SeeIn3dButton';

export function QuakeActions({ quake }: { quake: Quake }): ReactElement {
  const openWebPage = useOpenWebPage();
  return (
    <>
      {quake.sourceId === LIVE_SOURCE_ID && (
        <Button label="I felt it" onPress={() => openWebPage(getFeltReportUrl(quake.id))} />
      )}
      <SeeIn3dButton quake={quake} />
      {isWebUrl(quake.url) && (
        <Button
          label={quake.url.startsWith(`${USGS_URL}/`) ? 'Open USGS event page' : 'Open event page'}
          variant="secondary"
          icon={ExternalLink}
          onPress={() => openWebPage(quake.url)}
        />
      )}
    </>
  );
}
