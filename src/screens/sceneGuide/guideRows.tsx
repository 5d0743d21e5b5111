import CircleDot from 'lucide-react-native/icons/circle-dot';
import Hand from 'lucide-react-native/icons/hand';
import type { ReactElement } from 'react';
import { ListRow } from '../../components/ui/ListRow';
import { useSettings } from '../../hooks/useSettings';
import { formatDistance } from '../../services/formatting/formatDistance';
import { formatInteger } from '../../services/formatting/formatNumber';
import { VOXEL_DEPTH_KM, VOXEL_WIDTH_KM } from '../../services/scene/binIntoVoxels';
import { MAX_UNGROUPED_COUNT } from '../../services/scene/buildPointCloud';

export function GestureGuideRow(): ReactElement {
  return (
    <ListRow
      icon={Hand}
      iconColor="textSecondary"
      title="Look around"
      subtitle="Drag to turn, pinch to zoom, and move with two fingers. Tap a dot to see its quake."
    />
  );
}

export function DotGuideRow(): ReactElement {
  const { units } = useSettings();
  const voxelSize = `${formatDistance(VOXEL_WIDTH_KM, units)} wide and ${formatDistance(VOXEL_DEPTH_KM, units)} deep`;
  return (
    <ListRow
      icon={CircleDot}
      iconColor="textSecondary"
      title="Bigger dots are stronger quakes"
      subtitle={`Above ${formatInteger(MAX_UNGROUPED_COUNT)} quakes, each dot groups a block about ${voxelSize}. It grows with their number and takes the color of the strongest.`}
    />
  );
}
