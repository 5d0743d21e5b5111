import History from 'lucide-react-native/icons/history';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { AppText } from '../../components/ui/AppText';
import { ListGroup } from '../../components/ui/ListGroup';
import { ListRow } from '../../components/ui/ListRow';
import { SectionHeader } from '../../components/ui/SectionHeader';
import { ValueRow } from '../../components/ui/ValueRow';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { useSettings } from '../../hooks/useSettings';
import { formatInteger } from '../../services/formatting/formatNumber';
import { VOLCANOES } from '../../services/geometry/volcanoes';
import { VOLCANO_PROFILES } from '../../services/observatory/volcanoProfiles';
import { SPACING } from '../../styles/tokens';
import type { Units } from '../../types/settings';
import type { VolcanoId } from '../../types/volcano';

const METERS_PER_FOOT = 0.3048;

function formatElevation(elevationM: number, units: Units): string {
  const heightM = Math.abs(elevationM);
  const heightText =
    units === 'km'
      ? `${formatInteger(heightM)} m`
      : `${formatInteger(heightM / METERS_PER_FOOT)} ft`;
  return `${heightText} ${elevationM < 0 ? 'below' : 'above'} sea level`;
}

export function VolcanoProfile({ volcanoId }: { volcanoId: VolcanoId }): ReactElement {
  const navigation = useAppNavigation();
  const { units } = useSettings();
  const { name, elevationM } = VOLCANOES[volcanoId];
  return (
    <>
      <SectionHeader title={`About ${name}`} />
      <ListGroup>
        <AppText style={styles.description}>{VOLCANO_PROFILES[volcanoId].description}</AppText>
        <ValueRow label="Summit" value={formatElevation(elevationM, units)} />
        <ListRow
          icon={History}
          title="Eruption history"
          onPress={() => navigation.navigate('Timeline', { volcanoId })}
        />
      </ListGroup>
    </>
  );
}

const styles = StyleSheet.create({
  description: { paddingVertical: SPACING.md },
});
