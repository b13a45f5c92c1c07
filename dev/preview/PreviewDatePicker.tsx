import type { ReactElement } from 'react';
import { useColorScheme } from 'react-native';
import { MINUTE_MS } from '../../src/domain/localTime';
import type { DatePickerProps } from '../../src/services/datePicker';
import { useColors } from '../../src/ui/theme';

const INPUT_FORMATS = {
  date: { type: 'date', length: 'YYYY-MM-DD'.length },
  datetime: { type: 'datetime-local', length: 'YYYY-MM-DDTHH:mm'.length },
};

export function PreviewDatePicker({
  accessibilityLabel,
  mode,
  value,
  utcOffsetMinutes,
  maximumDate,
  onChange,
}: DatePickerProps): ReactElement {
  const colors = useColors();
  const colorScheme = useColorScheme();
  const { type, length } = INPUT_FORMATS[mode];
  const offsetMs = utcOffsetMinutes * MINUTE_MS;
  const wallTime = new Date(value.getTime() + offsetMs).toISOString();
  return (
    <input
      aria-label={accessibilityLabel}
      type={type}
      value={wallTime.slice(0, length)}
      max={maximumDate && new Date(maximumDate.getTime() + offsetMs).toISOString().slice(0, length)}
      onChange={({ target }) => {
        const wallTimeMs = Date.parse(target.value + wallTime.slice(length));
        if (target.value.length === length) onChange(new Date(wallTimeMs - offsetMs));
      }}
      style={{
        padding: '7px 10px',
        border: 0,
        borderRadius: 10,
        font: '15px -apple-system, "Segoe UI"',
        color: colors.text,
        background: colors.fill,
        colorScheme: colorScheme ?? undefined,
      }}
    />
  );
}
