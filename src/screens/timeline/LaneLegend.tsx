import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg from 'react-native-svg';
import { AppText } from '../../components/ui/AppText';
import type { EruptionMark } from '../../services/eruptions/plotEruptionLanes';
import { SPACING } from '../../styles/tokens';
import { getMarkShape, LANE_HEIGHT, LaneMark, type MarkShape } from './LaneMark';

const SWATCH_WIDTHS: Record<MarkShape, number> = { duration: 4, uncertain: 4, errorInterval: 20 };

interface LegendItemProps {
  label: string;
  shape: MarkShape;
  isMatch?: boolean;
}

function LegendItem({ label, shape, isMatch = true }: LegendItemProps): ReactElement {
  const width = SWATCH_WIDTHS[shape];
  return (
    <View style={styles.item}>
      <Svg width={width} height={LANE_HEIGHT}>
        <LaneMark shape={shape} x={0} width={width} isMatch={isMatch} />
      </Svg>
      <AppText preset="footnote" color="textSecondary" style={styles.label}>
        {label}
      </AppText>
    </View>
  );
}

/** Explains the kinds of mark that occur in `marks`. */
export function LaneLegend({ marks }: { marks: EruptionMark[] }): ReactElement {
  const shapes = new Set(marks.map(({ eruption }) => getMarkShape(eruption)));
  return (
    <View aria-hidden style={styles.legend}>
      {shapes.has('duration') && <LegendItem shape="duration" label="Eruption" />}
      {shapes.has('uncertain') && <LegendItem shape="uncertain" label="Uncertain" />}
      {shapes.has('errorInterval') && (
        <LegendItem shape="errorInterval" label="Year BCE, with its margin of error" />
      )}
      {marks.some(({ isMatch }) => !isMatch) && (
        <LegendItem shape="duration" label="Filtered out" isMatch={false} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  legend: { flexDirection: 'row', flexWrap: 'wrap', columnGap: SPACING.lg, rowGap: SPACING.xs },
  item: { flexDirection: 'row', alignItems: 'center', gap: 6 },
  label: { flexShrink: 1 },
});
