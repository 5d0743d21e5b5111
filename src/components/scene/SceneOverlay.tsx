import { useSetAtom } from 'jotai';
import Globe from 'lucide-react-native/icons/globe';
import RotateCcw from 'lucide-react-native/icons/rotate-ccw';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import type { EdgeInsets } from 'react-native-safe-area-context';
import { selectedQuakeAtom } from '../../hooks/atoms/selectionAtoms';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { useSettings } from '../../hooks/useSettings';
import { formatInteger } from '../../services/formatting/formatNumber';
import { describePoint, listSceneNotes } from '../../services/scene/describeScene';
import { SPACING } from '../../styles/tokens';
import type { Quake } from '../../types/quake';
import type { PointCloud, SceneSpaceId } from '../../types/scene';
import { QuakeTooltip } from '../quakes/QuakeTooltip';
import { SparseViewPrompt } from '../quakes/SparseViewPrompt';
import { Icon } from '../ui/Icon';
import { Pill } from '../ui/Pill';
import { SceneNotes } from './SceneNotes';

interface SceneOverlayProps {
  spaceId: SceneSpaceId;
  pointCloud: PointCloud | null;
  highlightedQuake: Quake | null;
  groupCount: number;
  insets: EdgeInsets;
  onResetView: () => void;
}

function GlobePrompt({ outsideCount }: { outsideCount: number }): ReactElement | null {
  const navigation = useAppNavigation();
  if (outsideCount === 0) return null;
  return (
    <Pill
      text={`${formatInteger(outsideCount)} more on the Globe`}
      label={`${formatInteger(outsideCount)} more on the Globe, beyond the island`}
      leading={<Icon icon={Globe} color="accent" size="sm" />}
      onPress={() => navigation.navigate('Globe')}
      style={styles.prompt}
    />
  );
}

/** The tooltip at the top of a scene, and its prompts, notes and Reset View at the bottom. */
export function SceneOverlay({
  spaceId,
  pointCloud,
  highlightedQuake,
  groupCount,
  insets,
  onResetView,
}: SceneOverlayProps): ReactElement {
  const { units } = useSettings();
  const setSelectedQuake = useSetAtom(selectedQuakeAtom);
  return (
    <View style={[styles.overlay, insets]}>
      {highlightedQuake && (
        <QuakeTooltip
          quake={highlightedQuake}
          detail={describePoint(highlightedQuake, groupCount, units)}
          onClose={() => setSelectedQuake(null)}
          style={styles.tooltip}
        />
      )}
      <View style={styles.prompts}>
        <SparseViewPrompt style={styles.prompt} />
        <GlobePrompt outsideCount={pointCloud?.outsideCount ?? 0} />
      </View>
      <View style={styles.footer}>
        <SceneNotes notes={listSceneNotes(spaceId, pointCloud)} />
        <Pill text="Reset View" icon={RotateCcw} onPress={onResetView} />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  overlay: {
    position: 'absolute',
    paddingHorizontal: SPACING.lg,
    paddingBottom: SPACING.xs,
    pointerEvents: 'box-none',
  },
  tooltip: { alignSelf: 'center', width: '100%' },
  prompts: {
    flex: 1,
    alignItems: 'flex-end',
    justifyContent: 'flex-end',
    pointerEvents: 'box-none',
  },
  prompt: { maxWidth: '100%' },
  footer: {
    flexDirection: 'row',
    alignItems: 'flex-end',
    gap: SPACING.sm,
    pointerEvents: 'box-none',
  },
});
