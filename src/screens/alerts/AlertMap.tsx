import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { Circle } from 'react-native-svg';
import { ReliefMap } from '../../components/map/ReliefMap';
import { VolcanoLabels } from '../../components/map/VolcanoLabels';
import { AppText } from '../../components/ui/AppText';
import { Card } from '../../components/ui/Card';
import { useSettings } from '../../hooks/useSettings';
import { useTheme } from '../../hooks/useTheme';
import { selectRecentEvents } from '../../services/alerts/log/compareAlertEvents';
import type { MapProjection } from '../../services/geometry/createMapProjection';
import { REGION_VIEWPORTS } from '../../services/geometry/regionViewports';
import { getMagnitudeClass } from '../../services/quakes/magnitude';
import { MAGNITUDE_STYLES } from '../../styles/magnitudeScale';
import { SPACING } from '../../styles/tokens';
import type { AlertEvent } from '../../types/alertEvent';
import type { AlertRule } from '../../types/alertRule';

const MAX_EVENT_COUNT = 100;

interface AlertMapProps {
  rules: AlertRule[];
  log: AlertEvent[];
}

/** Maps the logged quakes and the radius of each enabled proximity rule. */
export function AlertMap({ rules, log }: AlertMapProps): ReactElement {
  const { colors } = useTheme();
  const { homePoint } = useSettings();
  const hasRadius = homePoint && rules.some(({ type, enabled }) => type === 'proximity' && enabled);
  const legend = `Dots are the quakes under Recent.${hasRadius ? ' The dashed ring is your distance from home.' : ''}`;

  function renderRadius(rule: AlertRule, projection: MapProjection): ReactElement | null {
    if (rule.type !== 'proximity' || !rule.enabled || homePoint === null) return null;
    const { x, y } = projection.projectCoordinates(homePoint);
    return (
      <Circle
        key={rule.id}
        cx={x}
        cy={y}
        r={rule.radiusKm * projection.dpPerKm}
        fill="none"
        stroke={colors.textSecondary}
        strokeDasharray="4 4"
      />
    );
  }

  function renderQuake({ id, quake }: AlertEvent, projection: MapProjection): ReactElement | null {
    if (quake === undefined) return null;
    const { x, y } = projection.projectCoordinates(quake);
    const { color, diameter } = MAGNITUDE_STYLES[getMagnitudeClass(quake.mag)];
    return (
      <Circle key={id} cx={x} cy={y} r={diameter / 2} fill={color} stroke={colors.markerOutline} />
    );
  }

  return (
    <Card isPadded={false} style={styles.card}>
      <ReliefMap
        bbox={REGION_VIEWPORTS.bigIsland}
        summary="Map: the recent quake alerts on Hawaiʻi Island"
        style={styles.map}
      >
        {(projection) => (
          <>
            {rules.map((rule) => renderRadius(rule, projection))}
            {selectRecentEvents(log, MAX_EVENT_COUNT).map((event) =>
              renderQuake(event, projection),
            )}
            <VolcanoLabels projection={projection} />
          </>
        )}
      </ReliefMap>
      <AppText preset="caption" color="textSecondary" style={styles.legend}>
        {legend}
      </AppText>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { flexGrow: 1 },
  map: { flexGrow: 1, minHeight: 260 },
  legend: { paddingHorizontal: SPACING.lg, paddingVertical: SPACING.md },
});
