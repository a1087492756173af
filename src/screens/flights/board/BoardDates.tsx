import { memo } from 'react';
import { View } from 'react-native';

import { Chip, ChipRow } from '../../../components';
import { listBoardDates } from '../../../domain/flights';
import { formatRelativeDate, getStartOfDate, type DateKey } from '../../../lib';
import { selectLastScheduleDate } from '../../../store/flights/flightsSelectors';
import { useAppSelector } from '../../../store/hooks';

interface BoardDatesProps {
  today: DateKey;
  selectedDate: DateKey;
  onSelect: (date: DateKey) => void;
}

export const BoardDates = memo(function BoardDates({
  today,
  selectedDate,
  onSelect,
}: BoardDatesProps) {
  const lastScheduleDate = useAppSelector(selectLastScheduleDate);
  return (
    <View role="radiogroup" aria-label="Date">
      <ChipRow isScrollable>
        {listBoardDates(today, lastScheduleDate).map(date => (
          <Chip
            key={date}
            role="radio"
            label={formatRelativeDate(getStartOfDate(date), getStartOfDate(today))}
            isSelected={date === selectedDate}
            onPress={() => onSelect(date)}
          />
        ))}
      </ChipRow>
    </View>
  );
});
