import { useSetAtom } from 'jotai';
import { memo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import Svg, { Circle } from 'react-native-svg';
import { SectionDrawing } from '../../components/section/SectionDrawing';
import { selectedQuakeAtom } from '../../hooks/atoms/selectionAtoms';
import { useIsPreview } from '../../hooks/useIsPreview';
import { useSettings } from '../../hooks/useSettings';
import { getQuake } from '../../services/catalog/getQuake';
import { findNearestDot } from '../../services/charts/findNearestDot';
import type { Section } from '../../services/section/buildSection';
import { describeSection, getStrongestQuake } from '../../services/section/describeSection';
import { SKY_HEIGHT } from '../../services/section/positionLabels';
import { THEMES } from '../../styles/themes';
import { MIN_TOUCH_TARGET, SPACING } from '../../styles/tokens';
import type { Point } from '../../types/geometry';
import { FeatureLabel } from './FeatureLabel';
import { SectionAxes } from './SectionAxes';
import { SectionStatus } from './SectionStatus';
import { useSelectedHypocenter } from './useSelectedHypocenter';

/** The space for labels around the plot, in dp. */
export const PLOT_MARGINS = { top: SKY_HEIGHT, right: SPACING.lg, bottom: 24, left: 38 };

const PLOT_ACTIONS = [{ name: 'activate', label: 'Select the strongest quake' }];

function SelectionRing({ x, y }: Point): ReactElement {
  const { background, accent } = THEMES.dark.colors;
  return (
    <>
      <Circle cx={x} cy={y} r={9} fill="none" stroke={background} strokeWidth={5} />
      <Circle cx={x} cy={y} r={9} fill="none" stroke={accent} strokeWidth={2.5} />
    </>
  );
}

/** A section with its axes and labels. A tap selects the nearest quake. */
export const SectionPlot = memo(function SectionPlot({
  section,
}: {
  section: Section;
}): ReactElement {
  const { catalog, layout, quakes, dots, labels } = section;
  const { units } = useSettings();
  const isPreview = useIsPreview();
  const selectQuake = useSetAtom(selectedQuakeAtom);
  const selectedPoint = useSelectedHypocenter(section)?.point;
  const hasStatus = quakes.swathCount === 0 && !isPreview;
  // The status card would cover the labels below the surface.
  const visibleLabels = hasStatus ? labels.filter((label) => label.target) : labels;
  const { top, right, bottom, left } = PLOT_MARGINS;
  const width = left + layout.size.width + right;
  const height = top + layout.size.height + bottom;

  function selectStrongestQuake(): void {
    selectQuake(getStrongestQuake(section));
  }

  const tapGesture = Gesture.Tap()
    .withTestId('section-tap')
    .runOnJS(true)
    .maxDistance(SPACING.md)
    .onStart(({ x, y }) => {
      const point = { x: x - left, y: y - top };
      const dot = findNearestDot(dots, point, MIN_TOUCH_TARGET / 2);
      selectQuake(dot && getQuake(catalog, dot.quakeIndex));
    });

  return (
    <>
      <GestureDetector gesture={tapGesture}>
        <View
          accessible
          role="img"
          aria-label={describeSection(section, units)}
          accessibilityActions={PLOT_ACTIONS}
          onAccessibilityAction={selectStrongestQuake}
          onAccessibilityTap={selectStrongestQuake}
          style={StyleSheet.absoluteFill}
        >
          <View style={styles.layers}>
            <SectionDrawing section={section} left={left} top={top} hasOutlines />
            <Svg
              width={width}
              height={height}
              viewBox={`${-left} ${-top} ${width} ${height}`}
              style={styles.annotations}
            >
              <SectionAxes layout={layout} />
              {visibleLabels.map((label, labelIndex) => (
                <FeatureLabel key={labelIndex} {...label} />
              ))}
              {selectedPoint && <SelectionRing {...selectedPoint} />}
            </Svg>
          </View>
        </View>
      </GestureDetector>
      {hasStatus && <SectionStatus style={PLOT_MARGINS} />}
    </>
  );
});

const styles = StyleSheet.create({
  layers: { flex: 1, pointerEvents: 'none' },
  annotations: { position: 'absolute' },
});
