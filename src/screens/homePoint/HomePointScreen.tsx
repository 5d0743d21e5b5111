import LocateFixed from 'lucide-react-native/icons/locate-fixed';
import MapPinOff from 'lucide-react-native/icons/map-pin-off';
import Trash from 'lucide-react-native/icons/trash';
import type { ReactElement } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { TileMap } from '../../components/map/TileMap';
import { AppText } from '../../components/ui/AppText';
import { BottomPanel } from '../../components/ui/BottomPanel';
import { Button } from '../../components/ui/Button';
import { IconButton } from '../../components/ui/IconButton';
import { Notice } from '../../components/ui/Notice';
import { Screen } from '../../components/ui/Screen';
import { ScreenHeader } from '../../components/ui/ScreenHeader';
import { useServices } from '../../hooks/DependencyContext';
import { useSettings } from '../../hooks/useSettings';
import { formatCoordinates } from '../../services/formatting/formatDistance';
import { SPACING } from '../../styles/tokens';
import { useHomePointDraft } from './useHomePointDraft';

export function HomePointScreen(): ReactElement {
  const { openSystemSettings } = useServices();
  const { homePoint } = useSettings();
  const draft = useHomePointDraft();
  const removeButton = homePoint && (
    <IconButton icon={Trash} label="Remove home point" onPress={draft.removeHomePoint} />
  );

  return (
    <Screen header={<ScreenHeader title="Home point" action={removeButton} />}>
      <View style={styles.map}>
        <TileMap viewport={draft.viewport} homePoint={draft.pin} onPress={draft.setPin} />
      </View>
      <BottomPanel style={styles.panel}>
        <ScrollView contentContainerStyle={styles.panelContent}>
          {draft.locationStatus === 'denied' && (
            <Notice
              tone="warning"
              icon={MapPinOff}
              title="Location is off for Ōlaʻi"
              message="Tap the map to drop a pin instead."
              action={{ label: 'Open system settings', onPress: () => void openSystemSettings() }}
            />
          )}
          {draft.locationStatus === 'unavailable' && (
            <Notice
              tone="warning"
              icon={MapPinOff}
              title="Couldn’t find your location"
              message="Try again outdoors, or tap the map to drop a pin."
            />
          )}
          <View aria-live="polite">
            <AppText preset="bodyStrong">
              {draft.pin ? formatCoordinates(draft.pin) : 'Tap the map to drop a pin'}
            </AppText>
            <AppText preset="caption" color="textSecondary">
              Distances and shaking estimates start from here.
            </AppText>
          </View>
          <Button
            label="Use my location"
            variant="secondary"
            icon={LocateFixed}
            isBusy={draft.locationStatus === 'pending'}
            onPress={draft.locatePin}
          />
        </ScrollView>
        <Button label="Save home point" isDisabled={draft.pin === null} onPress={draft.savePin} />
      </BottomPanel>
    </Screen>
  );
}

const styles = StyleSheet.create({
  map: { flex: 1 },
  panel: { maxHeight: '60%' },
  panelContent: { gap: SPACING.md },
});
