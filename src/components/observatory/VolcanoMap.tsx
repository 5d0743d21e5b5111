import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useTheme } from '../../hooks/useTheme';
import type { VolcanoQuakes } from '../../hooks/useVolcanoQuakes';
import { formatCount } from '../../services/formatting/formatNumber';
import { VOLCANOES } from '../../services/geometry/volcanoes';
import { VOLCANO_PROFILES } from '../../services/observatory/volcanoProfiles';
import { applyOpacity } from '../../styles/applyOpacity';
import { MAX_CONTROL_FONT_SCALE, RADII, SPACING } from '../../styles/tokens';
import type { VolcanoId } from '../../types/volcano';
import { EpicenterDots } from '../map/EpicenterDots';
import { ReliefMap } from '../map/ReliefMap';
import { VolcanoLabels } from '../map/VolcanoLabels';
import { AppText } from '../ui/AppText';

interface VolcanoMapProps {
  volcanoId: VolcanoId;
  quakes: VolcanoQuakes;
  aspectRatio: number;
}

function describeQuakes({ state, selection, periodText }: VolcanoQuakes): string {
  if (state === 'ready')
    return `${formatCount(selection.quakeIndexes.length, 'quake')} ${periodText}`;
  return state === 'loading' ? 'Loading quakes…' : 'Quakes unavailable';
}

export function VolcanoMap({ volcanoId, quakes, aspectRatio }: VolcanoMapProps): ReactElement {
  const { colors } = useTheme();
  const caption = describeQuakes(quakes);
  return (
    <View>
      <ReliefMap
        bbox={VOLCANO_PROFILES[volcanoId].viewport}
        summary={`Map of ${VOLCANOES[volcanoId].name}: ${caption}`}
        style={{ width: '100%', aspectRatio }}
      >
        {(projection) => (
          <>
            <EpicenterDots projection={projection} selection={quakes.selection} />
            <VolcanoLabels projection={projection} volcanoIds={[volcanoId]} />
          </>
        )}
      </ReliefMap>
      <View
        aria-hidden
        style={[styles.caption, { backgroundColor: applyOpacity(colors.surface, 0.85) }]}
      >
        <AppText preset="footnote" maxFontSizeMultiplier={MAX_CONTROL_FONT_SCALE}>
          {caption}
        </AppText>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  caption: {
    position: 'absolute',
    right: SPACING.sm,
    bottom: SPACING.sm,
    maxWidth: '94%',
    paddingHorizontal: SPACING.sm,
    paddingVertical: 3,
    borderRadius: RADII.field,
  },
});
