import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../components/ui/AppText';
import { Pill } from '../../components/ui/Pill';
import type { SegmentOption } from '../../components/ui/SegmentedControl';
import { SPACING } from '../../styles/tokens';

interface OptionPillsProps<Value> {
  label: string;
  options: SegmentOption<Value>[];
  value: Value;
  onChange: (value: Value) => void;
}

/** A titled radio group of pills that wrap. */
export function OptionPills<Value>({
  label,
  options,
  value,
  onChange,
}: OptionPillsProps<Value>): ReactElement {
  return (
    <View style={styles.group}>
      <AppText preset="bodyStrong">{label}</AppText>
      <View role="radiogroup" aria-label={label} style={styles.pills}>
        {options.map((option) => (
          <Pill
            key={option.label}
            text={option.label}
            isSelected={option.value === value}
            onPress={() => onChange(option.value)}
          />
        ))}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  group: { gap: SPACING.xs },
  pills: { flexDirection: 'row', flexWrap: 'wrap', columnGap: SPACING.sm },
});
