import Share from 'lucide-react-native/icons/share';
import type { ReactElement } from 'react';
import { IconButton } from '../../components/ui/IconButton';
import { useServices } from '../../hooks/DependencyContext';
import { useSettings } from '../../hooks/useSettings';
import { useShowToast } from '../../hooks/useShowToast';
import { formatDepth } from '../../services/formatting/formatDistance';
import { describeMagnitude, formatPlace } from '../../services/formatting/formatQuake';
import { formatDateTime } from '../../services/formatting/formatTime';
import { isWebUrl } from '../../services/http/officialLinks';
import type { Quake } from '../../types/quake';

export function ShareQuakeButton({ quake }: { quake: Quake }): ReactElement {
  const { shareText } = useServices();
  const { units } = useSettings();
  const showToast = useShowToast();

  function shareQuake(): void {
    const lines = [
      `${describeMagnitude(quake.mag)} ${quake.type || 'earthquake'}: ${formatPlace(quake, units)}`,
      `${formatDateTime(quake.time)}, ${formatDepth(quake.depthKm, units)}`,
    ];
    if (isWebUrl(quake.url)) lines.push(quake.url);
    shareText(lines.join('\n')).catch(() => showToast({ message: 'That couldn’t be shared.' }));
  }

  return <IconButton icon={Share} label="Share" onPress={shareQuake} />;
}
