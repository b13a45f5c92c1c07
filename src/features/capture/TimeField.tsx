import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { getDeviceTime } from '../../services/clock';
import { useServices } from '../../services/useServices';
import { Button } from '../../ui/Button';
import { Text } from '../../ui/Text';
import { GUTTER, useColors } from '../../ui/theme';
import { useFormField } from './useFormField';

export function TimeField(): ReactElement {
  const colors = useColors();
  const { clock, DatePicker } = useServices();
  const { value: time, setValue } = useFormField('time');
  return (
    <View style={styles.row}>
      <Text>When</Text>
      {time.occurredAt === undefined ? (
        <Button
          label="Add a date"
          variant="plain"
          size="small"
          onPress={() => setValue(getDeviceTime(clock))}
        />
      ) : (
        <DatePicker
          accessibilityLabel="When"
          mode={time.isDateOnly ? 'date' : 'datetime'}
          value={new Date(time.occurredAt)}
          utcOffsetMinutes={time.utcOffsetMinutes}
          maximumDate={new Date(Math.max(clock.getTimeMs(), Date.parse(time.occurredAt)))}
          accentColor={colors.accent}
          onChange={(date) => setValue({ ...time, occurredAt: date.toISOString() })}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignContent: 'center',
    alignItems: 'center',
    justifyContent: 'space-between',
    minHeight: 52,
    paddingHorizontal: GUTTER,
    paddingVertical: 4,
  },
});
