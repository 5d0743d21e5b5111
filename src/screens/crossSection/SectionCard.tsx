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
import { useQuakeSelection } from '../../hooks/useQuakeSelection';
import { useSection } from '../../hooks/useSection';
import { abbreviateEndpointDirection, describeCaveats, describeQuakeCount } from '../../services/section/describeSection';
import { ENDPOINT_LABELS } from '../../services/section/sectionLine';
import { MAX_CONTROL_FONT_SCALE, SPACING } from '../../styles/tokens';
import { TEXT_PRESETS } from '../../styles/typography';
import type { Size } from '../../types/geometry';
import type { EndpointName } from '../../types/section';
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

/** The plot of the displayed line, with its count, legend and caveats. `style` gives its height. */
export function SectionCard({ style }: { style: StyleProp<ViewStyle> }): ReactElement {
  const isPreview = useIsPreview();
  const { state } = useQuakeSelection();
  const [frameSize, handleFrameLayout] = useLayoutSize();
  const plotSize = getPlotSize(frameSize);
  const latestSection = useSection(useAtomValue(sectionLineAtom), plotSize);
  const section = latestSection?.layout.size.width === MIN_PLOT_SIDE ? null : latestSection;
  const selectedQuake = useSelectedHypocenter(section)?.quake;
  const selectQuake = useSetAtom(selectedQuakeAtom);

  return (
    <Card isPadded={false} style={style}>
      {!isPreview && (
        <View style={styles.header}>
          <EndpointCaption endpointName="start" />
          {section && state === 'ready' && (
            <AppText preset="captionStrong" maxFontSizeMultiplier={MAX_CONTROL_FONT_SCALE}>
              {describeQuakeCount(section)}
            </AppText>
          )}
          <EndpointCaption endpointName="end" />
        </View>
      )}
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
      {selectedQuake && <QuakeTooltip quake={selectedQuake} onClose={() => selectQuake(null)} style={styles.tooltip} />}
    </Card>
  );
}

const styles = StyleSheet.create({
  header: {
    flexDirection: 'row',
    gap: SPACING.sm,
    paddingHorizontal: SPACING.lg,
    paddingTop: SPACING.md,
  },
  caption: { flex: 1, flexDirection: 'row', alignItems: 'center', gap: 6 },
  endCaption: { flexDirection: 'row-reverse' },
  frame: { flex: 1, overflow: 'hidden' },
  skeleton: { position: 'absolute' },
  footer: { gap: SPACING.xs, paddingHorizontal: SPACING.lg, paddingBottom: SPACING.md },
  // Covers the legend instead of the data.
  tooltip: { position: 'absolute', left: 0, right: 0, bottom: 0, maxWidth: '100%', paddingVertical: 1 },
  caveats: { minHeight: 2 * TEXT_PRESETS.footnote.lineHeight },
});
