import Flame from 'lucide-react-native/icons/flame';
import type { ReactElement } from 'react';
import { AlertLevelBadge } from '../../../components/observatory/AlertLevelBadge';
import { ListRow } from '../../../components/ui/ListRow';
import { TintedCard } from '../../../components/ui/TintedCard';
import { useStatusReport } from '../../../hooks/queries/useObservatoryReports';
import { useAppNavigation } from '../../../hooks/useAppNavigation';
import { useIsNarrowScreen } from '../../../hooks/useIsNarrowScreen';
import { useNow } from '../../../hooks/useNow';
import { formatAge } from '../../../services/formatting/formatTime';
import { VOLCANOES } from '../../../services/geometry/volcanoes';
import { isUrgentStatus } from '../../../services/observatory/describeVolcanoStatus';
import type { VolcanoStatus } from '../../../types/observatory';

function VolcanoBanner({ volcano, alertLevel, latestNotice }: VolcanoStatus): ReactElement {
  const navigation = useAppNavigation();
  const isNarrow = useIsNarrowScreen();
  const now = useNow();
  const { name } = VOLCANOES[volcano];
  const subtitle = latestNotice
    ? `“${latestNotice.sentence}” HVO, ${formatAge(latestNotice.published, now)}`
    : 'See its status';
  return (
    <TintedCard tone="danger">
      <ListRow
        icon={isNarrow ? undefined : Flame}
        iconColor="danger"
        title={name}
        subtitle={subtitle}
        label={`${name} is at ${alertLevel}. ${subtitle}`}
        trailing={<AlertLevelBadge alertLevel={alertLevel} />}
        onPress={() => navigation.navigate('VolcanoDetail', { volcanoId: volcano })}
      />
    </TintedCard>
  );
}

export function VolcanoBanners(): ReactElement {
  const statuses = useStatusReport().data?.volcanoes.filter(isUrgentStatus) ?? [];
  return (
    <>
      {statuses.map((status) => (
        <VolcanoBanner key={status.volcano} {...status} />
      ))}
    </>
  );
}
