import { useAtom } from 'jotai';
import type { ReactElement } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { AppText } from '../../components/ui/AppText';
import { Slider } from '../../components/ui/Slider';
import { sectionLineAtom } from '../../hooks/atoms/sectionAtoms';
import { useSettings } from '../../hooks/useSettings';
import { formatDepthValue, formatDistance } from '../../services/formatting/formatDistance';
import { MAX_DEPTH_LIMITS_KM, SWATH_WIDTH_LIMITS_KM } from '../../services/section/sectionLine';
import { SPACING } from '../../styles/tokens';

/** At the default text size; the sliders stack when two of them do not fit. */
const MIN_SLIDER_WIDTH = 130;

interface DistanceSliderProps {
  label: string;
  /** In km, like `min`, `max` and `step`. */
  value: number;
  min: number;
  max: number;
  step: number;
  onChange: (valueKm: number) => void;
}

function DistanceSlider(sliderProps: DistanceSliderProps): ReactElement {
  const { units } = useSettings();
  const { fontScale } = useWindowDimensions();
  // A step of 1 km is less than a mile, so miles need a decimal.
  const formatValue = units === 'mi' && sliderProps.step === 1 ? formatDepthValue : formatDistance;
  const valueText = formatValue(sliderProps.value, units);
  return (
    <View style={[styles.slider, { flexBasis: MIN_SLIDER_WIDTH * fontScale }]}>
      <View aria-hidden style={styles.labelRow}>
        <AppText preset="caption" color="textSecondary">
          {sliderProps.label}
        </AppText>
        <AppText preset="captionStrong">{valueText}</AppText>
      </View>
      <Slider {...sliderProps} valueText={valueText} />
    </View>
  );
}

export function SwathSliders(): ReactElement {
  const [line, setLine] = useAtom(sectionLineAtom);
  return (
    <View style={styles.sliders}>
      <DistanceSlider
        label="Swath width"
        value={line.widthKm}
        {...SWATH_WIDTH_LIMITS_KM}
        step={1}
        onChange={(widthKm) => setLine((currentLine) => ({ ...currentLine, widthKm }))}
      />
      <DistanceSlider
        label="Depth range"
        value={line.maxDepthKm}
        {...MAX_DEPTH_LIMITS_KM}
        step={5}
        onChange={(maxDepthKm) => setLine((currentLine) => ({ ...currentLine, maxDepthKm }))}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  sliders: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    columnGap: SPACING.lg,
    paddingHorizontal: SPACING.lg,
    paddingTop: SPACING.md,
  },
  slider: { flexGrow: 1, flexShrink: 1 },
  labelRow: { flexDirection: 'row', justifyContent: 'space-between', gap: SPACING.xs },
});
