import { fireEvent, render, screen } from '@testing-library/react-native';
import type { DatePickerProps } from '../services/datePicker';
import { DeviceDatePicker } from './DeviceDatePicker';

async function renderNativePicker(props: Partial<DatePickerProps>) {
  await render(
    <DeviceDatePicker
      accessibilityLabel="Date"
      mode="datetime"
      value={new Date('2026-05-01T18:00:00Z')}
      utcOffsetMinutes={0}
      accentColor="#800020"
      onChange={jest.fn()}
      {...props}
    />,
  );
  return screen.getByLabelText('Date');
}

test.each([
  [0, 'GMT+0000'],
  [345, 'GMT+0545'],
  [-210, 'GMT-0330'],
  [840, 'GMT+1400'],
])('an offset of %i minutes is shown in the zone %s', async (utcOffsetMinutes, expectedName) => {
  const picker = await renderNativePicker({ utcOffsetMinutes });

  expect(picker).toHaveProp('timeZoneName', expectedName);
});

test('a native change reports the chosen date', async () => {
  const chosenDate = new Date('2026-04-30T20:15:00Z');
  const onChange = jest.fn();
  const picker = await renderNativePicker({ onChange });

  await fireEvent(picker, 'change', { nativeEvent: { timestamp: chosenDate.getTime() } });

  expect(onChange.mock.calls).toEqual([[chosenDate]]);
});

test('dismissing the calendar reports no change', async () => {
  const onChange = jest.fn();
  const picker = await renderNativePicker({ onChange });

  await fireEvent(picker, 'pickerDismiss');

  expect(onChange).not.toHaveBeenCalled();
});
