export interface DatePickerProps {
  accessibilityLabel: string;
  mode: 'date' | 'datetime';
  value: Date;
  /** The zone in which `value` is shown and edited, in minutes east of UTC. */
  utcOffsetMinutes: number;
  maximumDate?: Date;
  accentColor: string;
  onChange: (value: Date) => void;
}
