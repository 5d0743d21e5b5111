import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { formatStepTime } from '../../services/scene/describeScene';
import { SCENE_PALETTE } from '../../styles/scenePalette';
import { SPACING } from '../../styles/tokens';
import type { ColorMode, PointCloud, SceneAppearance } from '../../types/scene';
import { DepthLegend } from '../charts/DepthLegend';
import { GradientLegend } from '../charts/GradientLegend';
import { MagnitudeLegend } from '../charts/MagnitudeLegend';
import { AppText } from '../ui/AppText';
import { SegmentedControl, type SegmentOption } from '../ui/SegmentedControl';

const QUAKE_OPTIONS: SegmentOption<ColorMode>[] = [
  { value: 'depth', label: 'Depth' },
  { value: 'age', label: 'Age' },
];
const VOXEL_OPTIONS: SegmentOption<ColorMode>[] = [
  ...QUAKE_OPTIONS,
  { value: 'magnitude', label: 'Magnitude' },
];

/** Omits the minutes and the zone, which would leave no width for the gradient. */
const LEGEND_CLOCK_TEMPLATE = 'h A';

interface ColorLegendProps {
  pointCloud: PointCloud | null;
  appearance: SceneAppearance;
}

function ColorLegend({ pointCloud, appearance }: ColorLegendProps): ReactElement {
  if (appearance.colorMode === 'depth') return <DepthLegend />;
  if (appearance.colorMode === 'magnitude') return <MagnitudeLegend isColorOnly />;
  if (!pointCloud?.drawnCount) {
    return <GradientLegend stops={SCENE_PALETTE.ageStops} startLabel="Oldest" endLabel="Newest" />;
  }
  return (
    <GradientLegend
      stops={SCENE_PALETTE.ageStops}
      startLabel={formatStepTime(0, pointCloud.timeWindow, LEGEND_CLOCK_TEMPLATE)}
      endLabel={formatStepTime(appearance.timeStep, pointCloud.timeWindow, LEGEND_CLOCK_TEMPLATE)}
    />
  );
}

export function ColorModeControl({
  pointCloud,
  appearance,
  onChange,
}: ColorLegendProps & { onChange: (colorMode: ColorMode) => void }): ReactElement {
  return (
    <>
      <View style={styles.row}>
        <AppText color="textSecondary">Color by</AppText>
        <SegmentedControl
          label="Color by"
          options={pointCloud?.isGrouped ? VOXEL_OPTIONS : QUAKE_OPTIONS}
          value={appearance.colorMode}
          onChange={onChange}
          style={styles.control}
        />
      </View>
      <ColorLegend pointCloud={pointCloud} appearance={appearance} />
    </>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: SPACING.sm,
  },
  control: { minWidth: 180 },
});
