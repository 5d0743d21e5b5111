import dayjs from 'dayjs';
import timezone from 'dayjs/plugin/timezone';
import utc from 'dayjs/plugin/utc';
import type { ReactElement } from 'react';
import { useTheme } from '../../src/hooks/useTheme';
import { RADII, SPACING } from '../../src/styles/tokens';
import { TEXT_PRESETS } from '../../src/styles/typography';
import type { DateTimePickerProps } from '../../src/types/dateTimePicker';

dayjs.extend(utc);
dayjs.extend(timezone);

const INPUT_TEMPLATES = { date: 'YYYY-MM-DD', time: 'HH:mm' };
const HIDE_PICKER_ICON = 'input::-webkit-calendar-picker-indicator { display: none; }';

export function BrowserDateTimePicker({
  label,
  mode,
  value,
  timeZone,
  min,
  max,
  onChange,
}: DateTimePickerProps): ReactElement {
  const { name: themeName, colors } = useTheme();

  function formatField(time: number, field = mode): string {
    return dayjs(time).tz(timeZone).format(INPUT_TEMPLATES[field]);
  }

  function applyText(text: string): void {
    const date = mode === 'date' ? text : formatField(value, 'date');
    const time = mode === 'time' ? text : formatField(value, 'time');
    if (text !== '') onChange(dayjs.tz(`${date} ${time}`, timeZone).valueOf());
  }

  return (
    <>
      <style>{HIDE_PICKER_ICON}</style>
      <input
        type={mode}
        aria-label={label}
        value={formatField(value)}
        min={min === undefined ? undefined : formatField(min)}
        max={max === undefined ? undefined : formatField(max)}
        onClick={(event) => event.currentTarget.showPicker()}
        onChange={(event) => applyText(event.target.value)}
        style={{
          height: 36,
          margin: `${SPACING.xs}px 0`,
          padding: `0 ${SPACING.md}px`,
          border: 0,
          borderRadius: RADII.pill,
          background: colors.surfaceRaised,
          color: colors.text,
          colorScheme: themeName,
          fontFamily: TEXT_PRESETS.captionStrong.fontFamily,
          fontSize: TEXT_PRESETS.captionStrong.fontSize,
        }}
      />
    </>
  );
}
