import { atom } from 'jotai';
import Settings from 'lucide-react-native/icons/settings';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { FilterPills } from '../../components/quakes/FilterPills';
import { AppText } from '../../components/ui/AppText';
import { IconButton } from '../../components/ui/IconButton';
import { TabHeader } from '../../components/ui/TabHeader';
import { liveDataStatusAtom } from '../../hooks/atoms/dataStatusAtoms';
import { nowAtom } from '../../hooks/atoms/deviceAtoms';
import { timeWindowAtom } from '../../hooks/atoms/selectionAtoms';
import { filterAtom, sourceAtom } from '../../hooks/atoms/sourceAtoms';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { useVisibleAtomValue } from '../../hooks/useVisibleAtomValue';
import { formatRange } from '../../services/formatting/formatFilter';
import { formatRecentTime } from '../../services/formatting/formatTime';
import { SPACING } from '../../styles/tokens';
import type { RegionId } from '../../types/filter';

const TITLES: Record<RegionId, string> = {
  bigIsland: 'Hawaiʻi Island',
  bigIslandLoihi: 'Hawaiʻi Island',
  hawaii: 'Hawaiian Islands',
  world: 'The World',
};

const subtitleAtom = atom((get) => {
  if (get(sourceAtom).kind === 'historic') return `${formatRange(get(timeWindowAtom))} (HST)`;
  const status = get(liveDataStatusAtom);
  if (status.state === 'ready')
    return `Updated ${formatRecentTime(status.generated, get(nowAtom))}`;
  return status.state === 'loading' ? 'Updating…' : 'Not updated';
});

export function DashboardHeader(): ReactElement {
  const navigation = useAppNavigation();
  const { region } = useVisibleAtomValue(filterAtom);
  const subtitle = useVisibleAtomValue(subtitleAtom);
  return (
    <View style={styles.header}>
      <TabHeader
        title={TITLES[region]}
        subtitle={
          <AppText preset="caption" color="textSecondary">
            {subtitle}
          </AppText>
        }
        action={
          <IconButton
            icon={Settings}
            label="Settings"
            onPress={() => navigation.navigate('Settings')}
          />
        }
      />
      <FilterPills />
    </View>
  );
}

const styles = StyleSheet.create({
  header: { gap: SPACING.sm, marginBottom: -SPACING.xs },
});
