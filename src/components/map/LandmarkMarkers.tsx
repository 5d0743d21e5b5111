import House from 'lucide-react-native/icons/house';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useDeviceComponents } from '../../hooks/DependencyContext';
import { useTheme } from '../../hooks/useTheme';
import { applyOpacity } from '../../styles/applyOpacity';
import { SPACING } from '../../styles/tokens';
import type { Coordinates } from '../../types/geometry';
import type { Volcano } from '../../types/volcano';
import { AppText } from '../ui/AppText';
import { Icon } from '../ui/Icon';

export const CENTER_ANCHOR = { x: 0.5, y: 0.5 };

interface StaticMarkerProps {
  label: string;
  coordinates: Coordinates;
  children: ReactNode;
}

/** A view centered on `coordinates`. It stays below the quakes so that it takes none of their taps. */
function StaticMarker({ label, coordinates, children }: StaticMarkerProps): ReactElement {
  const { Marker } = useDeviceComponents();
  return (
    <Marker
      accessibilityLabel={label}
      coordinate={{ latitude: coordinates.lat, longitude: coordinates.lon }}
      anchor={CENTER_ANCHOR}
      // Android redraws a child view after its layout only while it tracks changes.
      tracksViewChanges
      zIndex={0}
    >
      {children}
    </Marker>
  );
}

export function VolcanoMarker({ volcano }: { volcano: Volcano }): ReactElement {
  const { colors } = useTheme();
  const backgroundColor = applyOpacity(colors.background, 0.6);
  return (
    <StaticMarker label={volcano.name} coordinates={volcano}>
      <View collapsable={false} style={styles.volcano}>
        <AppText preset="label" allowFontScaling={false} style={[styles.name, { backgroundColor }]}>
          {volcano.name}
        </AppText>
        <View style={[styles.summit, { borderBottomColor: colors.text }]} />
      </View>
    </StaticMarker>
  );
}

export function HomeMarker({ homePoint }: { homePoint: Coordinates }): ReactElement {
  const { colors } = useTheme();
  return (
    <StaticMarker label="Home point" coordinates={homePoint}>
      <View style={[styles.home, { backgroundColor: colors.accent, borderColor: colors.onAccent }]}>
        <Icon icon={House} color="onAccent" size="sm" />
      </View>
    </StaticMarker>
  );
}

export function SelectionMarker({ coordinates }: { coordinates: Coordinates }): ReactElement {
  const { colors } = useTheme();
  return (
    <StaticMarker label="Selected earthquake" coordinates={coordinates}>
      <View style={[styles.selection, { borderColor: colors.accent }]} />
    </StaticMarker>
  );
}

const styles = StyleSheet.create({
  // The height puts the summit symbol at the center of the view.
  volcano: { alignItems: 'center', height: 48, gap: SPACING.xs },
  name: { paddingHorizontal: 5, paddingVertical: 1, borderRadius: 8, overflow: 'hidden' },
  summit: {
    borderLeftWidth: 5,
    borderRightWidth: 5,
    borderBottomWidth: 8,
    borderColor: 'transparent',
  },
  home: { padding: SPACING.xs, borderRadius: 14, borderWidth: 2 },
  selection: { width: 44, height: 44, borderRadius: 22, borderWidth: 2.5 },
});
