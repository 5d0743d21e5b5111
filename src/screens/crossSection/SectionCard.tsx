import { useAtomValue, useSetAtom } from 'jotai';
import type { ReactElement } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import { DepthLegend } from '../../components/charts/DepthLegend';
import { QuakeTooltip } from '../../components/quakes/QuakeTooltip';
import { AppText } from '../../components/ui/AppText';
import { Card } from '../../components/ui/Card';
import { Skeleton } from '../../components/ui/Skeleton';
import { sectionLineAtom } from '../../hooks/atoms/sectionAtoms';
import { selectedQuakeAtom } from '../../hooks/atoms/selectionAtoms';
import { useIsPreview } from '../../hooks/useIsPreview';
import { useLayoutSize } from '../../hooks/useLayoutSize';
import { useSection } from '../../hooks/useSection';
import { describeCaveats } from '../../services/section/describeSection';
import { RADII, SPACING } from '../../styles/tokens';
import { TEXT_PRESETS } from '../../styles/typography';
import type { Size } from '../../types/geometry';
import { SectionHeading } from './SectionHeading';
import { PLOT_MARGINS, SectionPlot } from './SectionPlot';
import { useSelectedHypocenter } from './useSelectedHypocenter';

/** The plot size until the card is measured. A section of this size is not displayed. */
const MIN_PLOT_SIDE = 1;

function getPlotSize(frameSize: Size | null): Size {
  const { top, right, bottom, left } = PLOT_MARGINS;
  return {
    width: Math.max(MIN_PLOT_SIDE, Math.floor(frameSize?.width ?? 0) - left - right),
    height: Math.max(MIN_PLOT_SIDE, Math.floor(frameSize?.height ?? 0) - top - bottom),
  };
}

/** The plot of the displayed line, with its count, legend and caveats. `style` gives its height. */
export function SectionCard({ style }: { style: StyleProp<ViewStyle> }): ReactElement {
  const isPreview = useIsPreview();
  const [frameSize, handleFrameLayout] = useLayoutSize();
  const plotSize = getPlotSize(frameSize);
  const latestSection = useSection(useAtomValue(sectionLineAtom), plotSize);
  const section = latestSection?.layout.size.width === MIN_PLOT_SIDE ? null : latestSection;
  const selectedQuake = useSelectedHypocenter(section)?.quake;
  const selectQuake = useSetAtom(selectedQuakeAtom);

  return (
    <Card isPadded={false} style={style}>
      {!isPreview && <SectionHeading section={section} />}
      <View onLayout={handleFrameLayout} style={styles.frame}>
        {section ? (
          <SectionPlot section={section} />
        ) : (
          <View style={[styles.skeleton, PLOT_MARGINS]}>
            <Skeleton height={plotSize.height} />
          </View>
        )}
      </View>
      {!isPreview && (
        <View style={styles.footer}>
          <DepthLegend />
          <AppText preset="footnote" color="textTertiary" style={styles.caveats}>
            {section && describeCaveats(section)}
          </AppText>
        </View>
      )}
      {selectedQuake && (
        <QuakeTooltip
          quake={selectedQuake}
          onClose={() => selectQuake(null)}
          style={styles.tooltip}
        />
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  frame: { flex: 1, overflow: 'hidden' },
  skeleton: { position: 'absolute' },
  footer: {
    gap: SPACING.xs,
    paddingHorizontal: SPACING.lg,
    paddingTop: SPACING.xs,
    paddingBottom: SPACING.md,
  },
  // Covers the legend instead of the data.
  tooltip: {
    position: 'absolute',
    left: SPACING.xs,
    right: SPACING.xs,
    bottom: SPACING.xs,
    maxWidth: '100%',
    borderRadius: RADII.card - SPACING.xs,
  },
  // The exaggeration depends on this text's height, so its digits must not change where it wraps.
  caveats: { minHeight: 2 * TEXT_PRESETS.footnote.lineHeight, fontVariant: ['tabular-nums'] },
});
