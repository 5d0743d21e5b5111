import { bisectCenter, range } from 'd3-array';
import type { ReactElement } from 'react';
import { useController } from 'react-hook-form';
import { StyleSheet, TextInput, View } from 'react-native';
import { AppText } from '../../components/ui/AppText';
import { Slider } from '../../components/ui/Slider';
import { useSettings } from '../../hooks/useSettings';
import { useTheme } from '../../hooks/useTheme';
import type { AlertFormValues } from '../../services/alerts/rules/alertForm';
import type { ThresholdName } from '../../services/alerts/rules/alertRuleSchema';
import {
  formatDisplayedValue,
  getDisplayedRange,
  getThresholdUnit,
  parseDecimal,
} from '../../services/alerts/rules/thresholds';
import { TILT_WINDOW_HOURS } from '../../services/alerts/triggers/computeTiltChanges';
import { MAX_CONTROL_FONT_SCALE, MIN_TOUCH_TARGET, RADII, SPACING } from '../../styles/tokens';
import { TEXT_PRESETS } from '../../styles/typography';
import { FieldError } from './FieldError';

const MAX_TEXT_LENGTH = 5;

/** Small values are the useful ones, so they get most of the slider's length. */
const DISTANCE_STOPS = [
  ...range(1, 10),
  ...range(10, 50, 5),
  ...range(50, 100, 10),
  ...range(100, 700, 50),
];

const FIELDS: Record<ThresholdName, { label: string; hint?: string; stops: number[] }> = {
  minMag: { label: 'Minimum magnitude', stops: range(1, 90).map((tenths) => tenths / 10) },
  maxDepthKm: {
    label: 'Maximum depth',
    hint: 'Quakes above sea level count too.',
    stops: DISTANCE_STOPS,
  },
  radiusKm: { label: 'Distance from home', stops: DISTANCE_STOPS },
  tiltDeltaMicrorad: {
    label: `Change in ${TILT_WINDOW_HOURS} hours`,
    hint: 'Up or down, at Kīlauea’s summit. Below 1 µrad, this fires on ordinary drift.',
    stops: [...range(1, 5, 0.5), ...range(5, 10), ...range(10, 50, 5)],
  },
};

/** A threshold that can be typed or set with a slider. */
export function ThresholdField({ name }: { name: ThresholdName }): ReactElement {
  const { name: themeName, colors } = useTheme();
  const { units } = useSettings();
  const {
    field: { ref, value: text, onChange, onBlur },
    fieldState: { error },
  } = useController<AlertFormValues, ThresholdName>({ name });
  const { label, hint } = FIELDS[name];
  const { min, max } = getDisplayedRange(name, units);
  const unit = getThresholdUnit(name, units);
  const stops = [min, ...FIELDS[name].stops.filter((stop) => stop > min && stop < max), max];
  const inputColors = {
    color: colors.text,
    backgroundColor: colors.surfaceRaised,
    borderColor: error ? colors.danger : colors.surfaceRaised,
  };

  return (
    <View style={styles.field}>
      <View style={styles.row}>
        <AppText color="textSecondary" style={styles.label}>
          {label}
        </AppText>
        <TextInput
          ref={ref}
          aria-label={unit === '' ? label : `${label} (${unit})`}
          value={text}
          onChangeText={onChange}
          onBlur={onBlur}
          inputMode="decimal"
          enterKeyHint="done"
          keyboardAppearance={themeName}
          selectTextOnFocus
          maxLength={MAX_TEXT_LENGTH}
          maxFontSizeMultiplier={MAX_CONTROL_FONT_SCALE}
          style={[styles.input, inputColors]}
        />
        {unit !== '' && <AppText color="textSecondary">{unit}</AppText>}
      </View>
      <FieldError message={error?.message} />
      <Slider
        label={`Adjust ${label.toLowerCase()}`}
        value={bisectCenter(stops, parseDecimal(text) || min)}
        valueText={`${text} ${unit}`}
        min={0}
        max={stops.length - 1}
        step={1}
        onChange={(stopIndex) => onChange(formatDisplayedValue(name, stops[Math.round(stopIndex)]))}
      />
      <View aria-hidden style={styles.bounds}>
        {[min, max].map((bound) => (
          <AppText key={bound} preset="footnote" color="textTertiary">
            {bound} {unit}
          </AppText>
        ))}
      </View>
      {hint !== undefined && (
        <AppText preset="caption" color="textSecondary" style={styles.hint}>
          {hint}
        </AppText>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  field: { paddingVertical: SPACING.md },
  row: { flexDirection: 'row', alignItems: 'center', gap: SPACING.sm },
  label: { flex: 1 },
  input: {
    width: 88,
    minHeight: MIN_TOUCH_TARGET,
    padding: 0,
    borderRadius: RADII.field,
    borderWidth: 1,
    fontFamily: TEXT_PRESETS.metric.fontFamily,
    fontSize: TEXT_PRESETS.metric.fontSize,
    textAlign: 'center',
  },
  bounds: { flexDirection: 'row', justifyContent: 'space-between', marginTop: -SPACING.sm },
  hint: { marginTop: SPACING.md },
});
