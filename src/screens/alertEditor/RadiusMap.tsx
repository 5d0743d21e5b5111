import type { ReactElement } from 'react';
import { useFormContext, useWatch } from 'react-hook-form';
import { RingMap } from '../../components/alerts/RingMap';
import { Card } from '../../components/ui/Card';
import { useSettings } from '../../hooks/useSettings';
import type { AlertFormValues } from '../../services/alerts/rules/alertForm';
import { convertToStored, parseDecimal } from '../../services/alerts/rules/thresholds';
import { formatDistance } from '../../services/formatting/formatDistance';
import { computeBoundingBox } from '../../services/geometry/boundingBox';
import { KM_PER_DEGREE } from '../../services/geometry/greatCircle';

/** Keeps some coastline in view around a small radius. */
const MIN_MARGIN_KM = 45;
const MARGIN_RATIO = 1.2;

/** Shows the area that a proximity rule covers. */
export function RadiusMap(): ReactElement | null {
  const { homePoint, units } = useSettings();
  const { control } = useFormContext<AlertFormValues>();
  const [type, radiusText] = useWatch({ control, name: ['type', 'radiusKm'] });
  if (type !== 'proximity' || homePoint === null) return null;

  const radiusKm = convertToStored('radiusKm', parseDecimal(radiusText) || 0, units);
  const marginKm = Math.max(MIN_MARGIN_KM, MARGIN_RATIO * radiusKm);
  return (
    <Card isPadded={false}>
      <RingMap
        bbox={computeBoundingBox([homePoint], marginKm / KM_PER_DEGREE)}
        center={homePoint}
        radiiKm={[radiusKm]}
        summary={`Map: the area within ${formatDistance(radiusKm, units)} of your home point`}
      />
    </Card>
  );
}
