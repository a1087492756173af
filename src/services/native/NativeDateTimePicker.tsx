import DatePicker from 'react-native-date-picker';

import { showToast } from '../../components';
import { getAirportOffsetMinutes, MILLISECONDS_PER_MINUTE, resolveWallTime } from '../../lib';
import { useTheme } from '../../theme';
import type { DateTimePickerProps } from '../dateTimePicker';

const MINUTE_INTERVAL = 5;

// The library takes one fixed offset, which is an hour wrong across a daylight-saving change. It
// therefore runs in UTC, on dates whose UTC fields hold Auckland's wall time.
function toPickerDate(instant: Date): Date {
  return new Date(instant.getTime() + getAirportOffsetMinutes(instant) * MILLISECONDS_PER_MINUTE);
}

function toInstant(pickerDate: Date): Date | null {
  return resolveWallTime({
    year: pickerDate.getUTCFullYear(),
    month: pickerDate.getUTCMonth() + 1,
    day: pickerDate.getUTCDate(),
    hour: pickerDate.getUTCHours(),
    minute: pickerDate.getUTCMinutes(),
  });
}

export function NativeDateTimePicker({
  isOpen,
  title,
  value,
  minimumDate,
  maximumDate,
  onConfirm,
  onCancel,
}: DateTimePickerProps) {
  const { colors, scheme } = useTheme();

  function handleConfirm(pickerDate: Date) {
    const instant = toInstant(pickerDate);
    if (instant) return onConfirm(instant);
    showToast({
      tone: 'error',
      message: 'Choose another time',
      description: 'Clocks go forward from 02:00 to 03:00 that night for daylight saving.',
    });
    onCancel();
  }

  // Each render of a mounted picker removes the Android listeners of every other one.
  if (!isOpen) return null;

  return (
    <DatePicker
      modal
      mode="datetime"
      open
      title={title}
      date={toPickerDate(value)}
      minimumDate={minimumDate && toPickerDate(minimumDate)}
      maximumDate={maximumDate && toPickerDate(maximumDate)}
      minuteInterval={MINUTE_INTERVAL}
      timeZoneOffsetInMinutes={0}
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
