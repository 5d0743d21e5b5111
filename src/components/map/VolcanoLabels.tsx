import { Fragment, type ReactElement } from 'react';
import { Path } from 'react-native-svg';
import { useTheme } from '../../hooks/useTheme';
import type { MapProjection } from '../../services/geometry/createMapProjection';
import { VOLCANO_IDS, VOLCANOES } from '../../services/geometry/volcanoes';
import type { VolcanoId } from '../../types/volcano';
import { SvgLabel } from '../charts/SvgLabel';

/** Below this scale the labels would overlap. */
const MIN_DP_PER_KM = 0.9;

/** The mean width of a label's character, in dp. */
const CHARACTER_WIDTH = 6.8;

/** Positions relative to the summit, in dp, clear of each other and of the usual epicenters. */
const LABEL_OFFSETS = {
  kilauea: { x: 7, y: -8, anchor: 'start' },
  maunaLoa: { x: -4, y: -12, anchor: 'middle' },
  hualalai: { x: -4, y: -12, anchor: 'middle' },
  maunaKea: { x: 4, y: -12, anchor: 'middle' },
  kamaehuakanaloa: { x: 9, y: 0, anchor: 'start' },
} as const;

interface VolcanoLabelsProps {
  projection: MapProjection;
  volcanoIds?: readonly VolcanoId[];
}

/** Summit symbols and names on a `ReliefMap`. */
export function VolcanoLabels({
  projection,
  volcanoIds = VOLCANO_IDS,
}: VolcanoLabelsProps): ReactElement | null {
  const { colors } = useTheme();
  if (projection.dpPerKm < MIN_DP_PER_KM) return null;
  const { width } = projection.size;
  return (
    <>
      {volcanoIds.map((volcanoId) => {
        const { x, y } = projection.projectCoordinates(VOLCANOES[volcanoId]);
        const offset = LABEL_OFFSETS[volcanoId];
        const { name } = VOLCANOES[volcanoId];
        const labelRight = x + offset.x + name.length * CHARACTER_WIDTH;
        const isFlipped = offset.anchor === 'start' && x < width && labelRight > width;
        return (
          <Fragment key={volcanoId}>
            <Path
              d={`M${x} ${y - 4.5}l4.5 8h-9z`}
              fill={colors.text}
              stroke={colors.background}
              strokeWidth={0.6}
            />
            <SvgLabel
              text={name}
              x={isFlipped ? x - offset.x : x + offset.x}
              y={y + offset.y}
              anchor={isFlipped ? 'end' : offset.anchor}
              isEmphasized
            />
          </Fragment>
        );
      })}
    </>
  );
}
