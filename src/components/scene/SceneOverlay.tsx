import Globe from 'lucide-react-native/icons/globe';
import RotateCcw from 'lucide-react-native/icons/rotate-ccw';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import type { EdgeInsets } from 'react-native-safe-area-context';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { formatInteger } from '../../services/formatting/formatNumber';
import { listSceneNotes } from '../../services/scene/describeScene';
import { SPACING } from '../../styles/tokens';
import type { PointCloud, SceneSpaceId } from '../../types/scene';
import { SparseViewPrompt } from '../quakes/SparseViewPrompt';
import { Icon } from '../ui/Icon';
import { Pill } from '../ui/Pill';
import { SceneNotes } from './SceneNotes';

interface SceneOverlayProps {
  spaceId: SceneSpaceId;
  pointCloud: PointCloud | null;
  /** Replaces the prompts. */
  tooltip: ReactElement | null;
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

/** The tooltip, prompts, notes and Reset View button over a scene. */
export function SceneOverlay({
  spaceId,
  pointCloud,
  tooltip,
  insets,
  onResetView,
}: SceneOverlayProps): ReactElement {
  return (
    <View style={[styles.overlay, insets]}>
      <View style={styles.body}>
        {tooltip ?? (
          <View style={styles.prompts}>
            <SparseViewPrompt style={styles.prompt} />
            <GlobePrompt outsideCount={pointCloud?.outsideCount ?? 0} />
          </View>
        )}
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
  body: { flex: 1, pointerEvents: 'box-none' },
  prompts: { alignItems: 'flex-end', marginTop: 'auto', pointerEvents: 'box-none' },
  prompt: { maxWidth: '100%' },
  footer: {
    flexDirection: 'row',
    alignItems: 'flex-end',
    gap: SPACING.sm,
    pointerEvents: 'box-none',
  },
});
