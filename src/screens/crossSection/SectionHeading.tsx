import { useAtomValue, useSetAtom } from 'jotai';
import Plus from 'lucide-react-native/icons/plus';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { SparseViewPrompt } from '../../components/quakes/SparseViewPrompt';
import { AppText } from '../../components/ui/AppText';
import { Icon } from '../../components/ui/Icon';
import { Pill } from '../../components/ui/Pill';
import { sectionLineAtom } from '../../hooks/atoms/sectionAtoms';
import { filterAtom } from '../../hooks/atoms/sourceAtoms';
import { useQuakeSelection } from '../../hooks/useQuakeSelection';
import { useVisibleAtomValue } from '../../hooks/useVisibleAtomValue';
import { isInRegion } from '../../services/geometry/regions';
import { VOLCANOES } from '../../services/geometry/volcanoes';
import type { Section } from '../../services/section/buildSection';
import { isInSwath } from '../../services/section/createLineProjection';
import {
  abbreviateEndpointDirection,
  describeQuakeCount,
} from '../../services/section/describeSection';
import { ENDPOINT_LABELS } from '../../services/section/sectionLine';
import { MAX_CONTROL_FONT_SCALE, SPACING } from '../../styles/tokens';
import type { EndpointName } from '../../types/section';

const SEAMOUNT = VOLCANOES.kamaehuakanaloa;

function EndpointCaption({ endpointName }: { endpointName: EndpointName }): ReactElement {
  const line = useAtomValue(sectionLineAtom);
  return (
    <View aria-hidden style={[styles.caption, endpointName === 'end' && styles.endCaption]}>
      <AppText preset="captionStrong" color="accent" maxFontSizeMultiplier={MAX_CONTROL_FONT_SCALE}>
        {ENDPOINT_LABELS[endpointName]}
      </AppText>
      <AppText
        preset="footnote"
        color="textTertiary"
        maxFontSizeMultiplier={MAX_CONTROL_FONT_SCALE}
      >
        {abbreviateEndpointDirection(line, endpointName)}
      </AppText>
    </View>
  );
}

/** Offers the seamount's quakes if the region excludes them from the swath, or else a longer range. */
function FilterPrompt({ layout }: Pick<Section, 'layout'>): ReactElement {
  const { region } = useVisibleAtomValue(filterAtom);
  const changeFilter = useSetAtom(filterAtom);
  const omitsSeamount =
    isInSwath(layout.projection, layout.line.widthKm, SEAMOUNT) && !isInRegion(SEAMOUNT, region);
  if (!omitsSeamount) return <SparseViewPrompt />;
  return (
    <Pill
      text="Seamount"
      label={`Include quakes of the seamount ${SEAMOUNT.name}`}
      leading={<Icon icon={Plus} color="accent" size="sm" />}
      onPress={() => changeFilter({ region: 'bigIslandLoihi' })}
    />
  );
}

/** The row above the plot: the direction of each end, and the number of quakes in the swath. */
export function SectionHeading({ section }: { section: Section | null }): ReactElement {
  const { state } = useQuakeSelection();
  return (
    <View style={styles.heading}>
      <EndpointCaption endpointName="start" />
      {section && state === 'ready' && (
        <View style={styles.count}>
          <AppText preset="captionStrong" maxFontSizeMultiplier={MAX_CONTROL_FONT_SCALE}>
            {describeQuakeCount(section)}
          </AppText>
          <FilterPrompt layout={section.layout} />
        </View>
      )}
      <EndpointCaption endpointName="end" />
    </View>
  );
}

const styles = StyleSheet.create({
  heading: {
    flexDirection: 'row',
    justifyContent: 'space-between',
    paddingHorizontal: SPACING.lg,
    paddingTop: SPACING.xs,
  },
  caption: { flexDirection: 'row', alignItems: 'center', gap: 6, minWidth: 40, minHeight: 32 },
  endCaption: { flexDirection: 'row-reverse' },
  count: {
    flex: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignContent: 'center',
    alignItems: 'center',
    justifyContent: 'center',
    columnGap: SPACING.sm,
  },
});
