import { addMinutes } from 'date-fns/addMinutes';
import { useState } from 'react';
import DatePicker from 'react-native-date-picker';

import { showToast } from '../../components';
import { getAirportOffsetMinutes, resolveWallTime } from '../../lib';
import { useTheme } from '../../theme';
import type { DateTimePickerProps } from '../dateTimePicker';

const MINUTE_INTERVAL = 5;

// The library takes one fixed offset, which is an hour wrong across a daylight-saving change. A
// picker date is therefore the date that shows Auckland's wall time at `pickerOffsetMinutes`.
function toPickerDate(instant: Date, pickerOffsetMinutes: number): Date {
  return addMinutes(instant, getAirportOffsetMinutes(instant) - pickerOffsetMinutes);
}

function toInstant(pickerDate: Date, pickerOffsetMinutes: number): Date | null {
  const wallTime = addMinutes(pickerDate, pickerOffsetMinutes);
  return resolveWallTime({
    year: wallTime.getUTCFullYear(),
    month: wallTime.getUTCMonth() + 1,
    day: wallTime.getUTCDate(),
    hour: wallTime.getUTCHours(),
    minute: wallTime.getUTCMinutes(),
  });
}

export function NativeDateTimePicker(props: DateTimePickerProps) {
  // Each render of a mounted picker removes the Android listeners of every other one.
  return props.isOpen ? <OpenPicker {...props} /> : null;
}

function OpenPicker({
  title,
  value,
  minimumDate,
  maximumDate,
  onConfirm,
  onCancel,
}: DateTimePickerProps) {
  const { colors, scheme } = useTheme();
  // This must be Auckland's own offset: iOS finds "Today" with it, and Android starts the list of
  // days on the date of `minimumDate` in the phone's zone. An open picker keeps its first offset.
  const [offsetMinutes] = useState(() => getAirportOffsetMinutes(minimumDate ?? value));

  function handleConfirm(pickerDate: Date) {
    const instant = toInstant(pickerDate, offsetMinutes);
    if (instant) return onConfirm(instant);
    showToast({
      tone: 'error',
      message: 'Choose another time',
      description: 'Clocks go forward from 02:00 to 03:00 that night for daylight saving.',
    });
    onCancel();
  }

  return (
    <DatePicker
      modal
      mode="datetime"
      open
      title={title}
      date={toPickerDate(value, offsetMinutes)}
      minimumDate={minimumDate && toPickerDate(minimumDate, offsetMinutes)}
      maximumDate={maximumDate && toPickerDate(maximumDate, offsetMinutes)}
      minuteInterval={MINUTE_INTERVAL}
      timeZoneOffsetInMinutes={offsetMinutes}
      // en-NZ selects a 12-hour clock; en-GB has the same date order with 24 hours.
      locale="en-GB"
      is24hourSource="locale"
      theme={scheme}
      buttonColor={colors.primary}
      onConfirm={handleConfirm}
      onCancel={onCancel}
    />
  );
}
