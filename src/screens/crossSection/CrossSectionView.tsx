import { useState, type ReactElement } from 'react';
import { ScrollView, StyleSheet, useWindowDimensions, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { PaidView } from '../../components/billing/PaidView';
import { Card } from '../../components/ui/Card';
import { useIsInPane } from '../../hooks/useIsInPane';
import { useIsPreview } from '../../hooks/useIsPreview';
import { useLayoutSize } from '../../hooks/useLayoutSize';
import { clampNumber } from '../../services/geometry/clampNumber';
import { RADII, SPACING } from '../../styles/tokens';
import type { Size } from '../../types/geometry';
import { LineMap } from './LineMap';
import { LinePicker } from './LinePicker';
import { SectionCard } from './SectionCard';
import { SwathSliders } from './SwathSliders';

const MIN_TWO_COLUMN_WIDTH = 640;
/** From this width, one column has the sliders beside the map, which leaves more height to the plot. */
const MIN_CONTROL_ROW_WIDTH = 480;

/** Heights in one column. Drawing trades plot for map, so that the whole island is large enough. */
const MIN_HEIGHTS = {
  viewing: { plot: 260, map: 176 },
  drawing: { plot: 146, map: 290 },
};
/** The text above and below the plot, at the default text size. */
const PLOT_TEXT_HEIGHT = 106;

function PlotWithControls({ size }: { size: Size }): ReactElement {
  const insets = useSafeAreaInsets();
  const { fontScale } = useWindowDimensions();
  const isInPane = useIsInPane();
  const [isDrawing, setIsDrawing] = useState(false);
  const hasTwoColumns = size.width >= MIN_TWO_COLUMN_WIDTH && size.width > size.height;
  const hasControlRow = !hasTwoColumns && size.width / fontScale >= MIN_CONTROL_ROW_WIDTH;
  const minHeights = MIN_HEIGHTS[isDrawing && !hasTwoColumns ? 'drawing' : 'viewing'];
  const paddingBottom = isInPane ? SPACING.xs : Math.max(insets.bottom, SPACING.md);
  const cardMargins = !isInPane && styles.margins;
  const controlColumnStyle = isInPane ? styles.paneControlColumn : styles.controlColumn;
  // A short pane shows the whole plot without scrolling.
  const plotCardHeight =
    clampNumber(size.height - PLOT_TEXT_HEIGHT, MIN_HEIGHTS.drawing.plot, minHeights.plot) +
    PLOT_TEXT_HEIGHT * fontScale;
  const plotStyle = hasTwoColumns
    ? styles.plotColumn
    : [styles.plotRow, { height: plotCardHeight }];

  return (
    <ScrollView
      contentContainerStyle={[hasTwoColumns ? styles.columns : styles.stack, { paddingBottom }]}
    >
      <SectionCard style={[cardMargins, plotStyle]} />
      <View style={[styles.stack, hasTwoColumns && controlColumnStyle]}>
        <LinePicker />
        <Card
          isPadded={false}
          style={[styles.growing, cardMargins, hasControlRow && styles.controlRow]}
        >
          <LineMap
            isDrawing={isDrawing}
            onDrawingChange={setIsDrawing}
            style={[styles.growing, isInPane && styles.paneMap, { minHeight: minHeights.map }]}
          />
          <View style={hasControlRow && styles.sliderColumn}>
            <SwathSliders />
          </View>
        </Card>
      </View>
    </ScrollView>
  );
}

function SectionContent(): ReactElement {
  const insets = useSafeAreaInsets();
  const isInPane = useIsInPane();
  const isPreview = useIsPreview();
  const [size, handleLayout] = useLayoutSize();
  return (
    <View onLayout={handleLayout} style={[styles.fill, isInPane && { marginTop: insets.top }]}>
      {isPreview && <SectionCard style={styles.preview} />}
      {!isPreview && size && <PlotWithControls size={size} />}
    </View>
  );
}

/** Cross-Section without a header, for its screen and for a pane. */
export function CrossSectionView(): ReactElement {
  return (
    <PaidView>
      <SectionContent />
    </PaidView>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  growing: { flexGrow: 1 },
  // The panel of plans overlaps the view by its corner radius.
  preview: {
    flex: 1,
    paddingTop: SPACING.xl,
    marginBottom: RADII.sheet,
    backgroundColor: 'transparent',
  },
  stack: { flexGrow: 1, gap: SPACING.sm },
  margins: { marginHorizontal: SPACING.lg },
  plotRow: { flexGrow: 4 },
  columns: { flexGrow: 1, flexDirection: 'row' },
  plotColumn: { flex: 2, marginRight: 0 },
  controlColumn: { flexBasis: 0, minWidth: 340 },
  paneControlColumn: { flexBasis: 0, minWidth: 260 },
  controlRow: { flexDirection: 'row' },
  sliderColumn: { width: '36%', justifyContent: 'center' },
  paneMap: { marginHorizontal: SPACING.md, marginBottom: SPACING.sm, borderRadius: SPACING.md },
});
