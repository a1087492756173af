import { useState } from 'react';

import { Button, IconButton, Input, Sheet } from '../../src/components';
import {
  formatTime,
  getDateKey,
  getStartOfDate,
  getWallTime,
  resolveWallTime,
} from '../../src/lib';
import type { DateTimePickerProps } from '../../src/services';
import { MonthCalendar } from './MonthCalendar';

const TIME_PATTERN = /^([01]?\d|2[0-3])[:.]?([0-5]\d)$/;
const STEP_MINUTES = 30;
const MINUTES_PER_DAY = 24 * 60;

function parseMinuteOfDay(typedTime: string): number | null {
  const match = TIME_PATTERN.exec(typedTime.trim());
  return match ? Number(match[1]) * 60 + Number(match[2]) : null;
}

function formatMinuteOfDay(minuteOfDay: number): string {
  return [Math.floor(minuteOfDay / 60), minuteOfDay % 60]
    .map(part => String(part).padStart(2, '0'))
    .join(':');
}

function PickerForm({ value, minimumDate, maximumDate, onConfirm }: DateTimePickerProps) {
  const [dateKey, setDateKey] = useState(getDateKey(value));
  const [typedTime, setTypedTime] = useState(formatTime(value));
  const [error, setError] = useState<string | null>(null);
  const minuteOfDay = parseMinuteOfDay(typedTime);

  function shiftTime(minutes: number) {
    const nextMinuteOfDay = ((minuteOfDay ?? 0) + minutes + MINUTES_PER_DAY) % MINUTES_PER_DAY;
    setTypedTime(formatMinuteOfDay(nextMinuteOfDay));
  }

  function confirm() {
    if (minuteOfDay === null) return setError('Enter a 24-hour time, such as 14:30.');
    const instant = resolveWallTime({
      ...getWallTime(getStartOfDate(dateKey)),
      hour: Math.floor(minuteOfDay / 60),
      minute: minuteOfDay % 60,
    });
    if (instant) return onConfirm(instant);
    setError('Clocks go forward from 02:00 to 03:00 that night for daylight saving.');
  }

  return (
    <>
      <MonthCalendar
        value={dateKey}
        minimum={minimumDate && getDateKey(minimumDate)}
        maximum={maximumDate && getDateKey(maximumDate)}
        onChange={setDateKey}
      />
      <Input
        label="Auckland time"
        variant="code"
        icon="clock-outline"
        selectTextOnFocus
        value={typedTime}
        error={error}
        onChangeText={setTypedTime}
        onSubmitEditing={confirm}
        trailing={
          <>
            <IconButton
              variant="plain"
              icon="minus"
              label="Earlier"
              onPress={() => shiftTime(-STEP_MINUTES)}
            />
            <IconButton
              variant="plain"
              icon="plus"
              label="Later"
              onPress={() => shiftTime(STEP_MINUTES)}
            />
          </>
        }
      />
      <Button label="Confirm" onPress={confirm} />
    </>
  );
}

/** Replaces the phone's own picker in the browser preview and in tests. */
export function FakeDateTimePicker(props: DateTimePickerProps) {
  return (
    <Sheet isOpen={props.isOpen} title={props.title} onClose={props.onCancel}>
      <PickerForm {...props} />
    </Sheet>
  );
}
