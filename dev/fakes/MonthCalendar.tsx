import { useState } from 'react';
import { View } from 'react-native';

import { Card, IconButton, Text, Touchable } from '../../src/components';
import { addDaysToDateKey, formatDate, getStartOfDate, type DateKey } from '../../src/lib';
import { createThemedStyles, radii, sizes, spacing } from '../../src/theme';

const WEEKDAY_INITIALS = ['M', 'T', 'W', 'T', 'F', 'S', 'S'];
const GRID_DAY_COUNT = 42;

const monthFormat = new Intl.DateTimeFormat('en-NZ', {
  month: 'long',
  year: 'numeric',
  timeZone: 'UTC',
});

interface MonthCalendarProps {
  value: DateKey;
  minimum?: DateKey;
  maximum?: DateKey;
  onChange: (dateKey: DateKey) => void;
}

function getMonthStart(dateKey: DateKey): DateKey {
  return `${dateKey.slice(0, 7)}-01`;
}

/** Returns the month's dates, after those that fill its first week from Monday. */
function listGridDates(monthStart: DateKey): DateKey[] {
  const leadingDayCount = (new Date(monthStart).getUTCDay() + 6) % 7;
  return Array.from({ length: GRID_DAY_COUNT }, (_, index) =>
    addDaysToDateKey(monthStart, index - leadingDayCount),
  ).filter(dateKey => getMonthStart(dateKey) <= monthStart);
}

export function MonthCalendar({ value, minimum, maximum, onChange }: MonthCalendarProps) {
  const styles = useStyles();
  const [monthStart, setMonthStart] = useState(getMonthStart(value));
  const showMonthAt = (dayOffset: number) =>
    setMonthStart(getMonthStart(addDaysToDateKey(monthStart, dayOffset)));

  function renderDate(dateKey: DateKey) {
    if (dateKey < monthStart) return null;
    const isSelected = dateKey === value;
    const isDisabled = dateKey < (minimum ?? dateKey) || dateKey > (maximum ?? dateKey);
    return (
      <Touchable
        feedback="highlight"
        role="radio"
        aria-label={formatDate(getStartOfDate(dateKey))}
        aria-checked={isSelected}
        disabled={isDisabled}
        onPress={() => onChange(dateKey)}
        style={[styles.day, isSelected && styles.selectedDay, isDisabled && styles.disabledDay]}>
        <Text variant="label" color={isSelected ? 'onPrimary' : undefined}>
          {Number(dateKey.slice(-2))}
        </Text>
      </Touchable>
    );
  }

  return (
    <Card style={styles.card}>
      <View style={styles.header}>
        <IconButton
          variant="plain"
          icon="chevron-left"
          label="Previous month"
          onPress={() => showMonthAt(-1)}
        />
        <Text variant="section">{monthFormat.format(new Date(monthStart))}</Text>
        <IconButton
          variant="plain"
          icon="chevron-right"
          label="Next month"
          onPress={() => showMonthAt(31)}
        />
      </View>
      <View style={styles.grid}>
        {WEEKDAY_INITIALS.map((initial, index) => (
          <View key={index} aria-hidden style={styles.cell}>
            <Text variant="metadata">{initial}</Text>
          </View>
        ))}
        {listGridDates(monthStart).map(dateKey => (
          <View key={dateKey} style={styles.cell}>
            {renderDate(dateKey)}
          </View>
        ))}
      </View>
    </Card>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  card: { padding: spacing.sm, gap: spacing.xs },
  header: { flexDirection: 'row', alignItems: 'center', justifyContent: 'space-between' },
  grid: { flexDirection: 'row', flexWrap: 'wrap' },
  cell: { width: '14.28%', alignItems: 'center' },
  day: {
    width: '100%',
    maxWidth: sizes.touchTarget,
    height: sizes.touchTarget,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.pill,
  },
  selectedDay: { backgroundColor: colors.primary },
  disabledDay: { opacity: 0.3 },
}));
