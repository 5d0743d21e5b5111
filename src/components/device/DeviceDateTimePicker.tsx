import NativeDateTimePicker, {
  DateTimePickerAndroid,
} from '@react-native-community/datetimepicker';
import type { ReactElement } from 'react';
import { Platform } from 'react-native';
import { useTheme } from '../../hooks/useTheme';
import type { DateTimePickerProps } from '../../types/dateTimePicker';
import { Pill } from '../ui/Pill';

const FORMAT_OPTIONS: Record<DateTimePickerProps['mode'], Intl.DateTimeFormatOptions> = {
  date: { year: 'numeric', month: 'short', day: 'numeric' },
  time: { hour: 'numeric', minute: '2-digit' },
};

/** iOS has an inline control; Android has only a dialog, which a pill opens. */
export function DeviceDateTimePicker({
  label,
  mode,
  value,
  timeZone,
  min,
  max,
  onChange,
}: DateTimePickerProps): ReactElement {
  const { name: themeName, colors } = useTheme();
  const pickerProps = {
    mode,
    value: new Date(value),
    timeZoneName: timeZone,
    minimumDate: min === undefined ? undefined : new Date(min),
    maximumDate: max === undefined ? undefined : new Date(max),
    onValueChange: (_event: unknown, date: Date) => onChange(date.getTime()),
  };

  if (Platform.OS === 'ios') {
    return (
      <NativeDateTimePicker
        {...pickerProps}
        display="compact"
        accessibilityLabel={label}
        accentColor={colors.accent}
        themeVariant={themeName}
      />
    );
  }
  const formatOptions = { ...FORMAT_OPTIONS[mode], timeZone };
  const text = new Intl.DateTimeFormat('en-US', formatOptions).format(value);
  return (
    <Pill
      text={text}
      label={`${label}: ${text}`}
      onPress={() => DateTimePickerAndroid.open(pickerProps)}
    />
  );
}
