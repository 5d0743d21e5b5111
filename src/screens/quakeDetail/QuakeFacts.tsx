import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../components/ui/AppText';
import { ListGroup } from '../../components/ui/ListGroup';
import { TextButton } from '../../components/ui/TextButton';
import { ValueRow } from '../../components/ui/ValueRow';
import { useServices } from '../../hooks/DependencyContext';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { useSettings } from '../../hooks/useSettings';
import {
  formatBearing,
  formatCoordinates,
  formatDepthValue,
  formatDistance,
} from '../../services/formatting/formatDistance';
import { formatEventType, formatMagnitude } from '../../services/formatting/formatQuake';
import {
  formatDateTime,
  formatDeviceTime,
  formatUtcDateTime,
} from '../../services/formatting/formatTime';
import { computeBearingDegrees, computeDistanceKm } from '../../services/geometry/greatCircle';
import type { Coordinates } from '../../types/geometry';
import type { Quake } from '../../types/quake';
import type { Units } from '../../types/settings';

/** Keyed by the first two letters of `magType`, so that `mww` and `mwr` are moment magnitudes. */
const SCALE_NAMES: Partial<Record<string, string>> = {
  mb: 'body wave',
  md: 'duration',
  ml: 'local',
  ms: 'surface wave',
  mw: 'moment',
};

function describeScaledMagnitude(mag: number, magType: string): string {
  const scaleName = SCALE_NAMES[magType.slice(0, 2).toLowerCase()];
  const scaleText = scaleName ? `${scaleName} scale, ${magType}` : `${magType} scale`;
  return `${formatMagnitude(mag)} (${scaleText})`;
}

function describeDepth(depthKm: number | null, units: Units): string {
  if (depthKm === null) return 'Unknown';
  const kmText = formatDepthValue(depthKm, 'km');
  const depthText = units === 'km' ? kmText : `${formatDepthValue(depthKm, units)} (${kmText})`;
  return `${depthText} ${depthKm < 0 ? 'above' : 'below'} sea level`;
}

function describeOffset(from: Coordinates, to: Coordinates, units: Units): string {
  const distanceText = formatDistance(computeDistanceKm(from, to), units);
  return `${distanceText} ${formatBearing(computeBearingDegrees(from, to))}`;
}

export function QuakeFacts({ quake }: { quake: Quake }): ReactElement {
  const navigation = useAppNavigation();
  const { getTimeZone } = useServices();
  const { homePoint, units } = useSettings();
  const deviceTime = formatDeviceTime(quake.time, getTimeZone());
  const eventType = formatEventType(quake.type);

  return (
    <ListGroup>
      {eventType !== null && <ValueRow label="Event type" value={eventType} />}
      {quake.mag !== null && quake.magType !== '' && (
        <ValueRow label="Magnitude" value={describeScaledMagnitude(quake.mag, quake.magType)} />
      )}
      <ValueRow label="Depth" value={describeDepth(quake.depthKm, units)} />
      <ValueRow label="Hawaiʻi time" value={formatDateTime(quake.time)} />
      {deviceTime !== null && <ValueRow label="Your time" value={deviceTime} />}
      <ValueRow label="UTC" value={formatUtcDateTime(quake.time)} />
      <ValueRow label="Coordinates" value={formatCoordinates(quake)} />
      {homePoint ? (
        <ValueRow label="From home" value={describeOffset(homePoint, quake, units)} />
      ) : (
        <View style={styles.homeRow}>
          <AppText color="textSecondary">From home</AppText>
          <TextButton label="Set home point" onPress={() => navigation.navigate('HomePoint')} />
        </View>
      )}
    </ListGroup>
  );
}

const styles = StyleSheet.create({
  homeRow: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
  },
});
