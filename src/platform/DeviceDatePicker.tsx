import DateTimePicker from '@react-native-community/datetimepicker';
import type { ReactElement } from 'react';
import type { DatePickerProps } from '../services/datePicker';

const MINUTES_PER_HOUR = 60;

/**
 * Returns Foundation's name for a fixed offset, such as "GMT+0530". The picker's
 * `timeZoneOffsetInMinutes` is deprecated, and treats an initial 0 as the device's zone.
 */
function formatTimeZoneName(utcOffsetMinutes: number): string {
  const sign = utcOffsetMinutes < 0 ? '-' : '+';
  const absoluteMinutes = Math.abs(utcOffsetMinutes);
  const hours = String(Math.floor(absoluteMinutes / MINUTES_PER_HOUR)).padStart(2, '0');
  const minutes = String(absoluteMinutes % MINUTES_PER_HOUR).padStart(2, '0');
  return `GMT${sign}${hours}${minutes}`;
}

export function DeviceDatePicker({
  utcOffsetMinutes,
  onChange,
  ...pickerProps
}: DatePickerProps): ReactElement {
  return (
    <DateTimePicker
      {...pickerProps}
      display="compact"
      timeZoneName={formatTimeZoneName(utcOffsetMinutes)}
      onValueChange={(_event, value) => onChange(value)}
    />
  );
}
