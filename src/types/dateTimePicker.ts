/** A compact control that shows a date or a time of day, and opens the platform's picker. */
export interface DateTimePickerProps {
  /** What a screen reader announces. */
  label: string;
  mode: 'date' | 'time';
  /** Epoch milliseconds. A change replaces only the calendar fields of `mode`. */
  value: number;
  /** The IANA zone in which `value` is shown and edited. */
  timeZone: string;
  /** Inclusive bounds in epoch milliseconds, for the `date` mode. */
  min?: number;
  max?: number;
  onChange: (value: number) => void;
}
