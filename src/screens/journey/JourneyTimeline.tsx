import { ListCard, TimelineRow } from '../../components';
import { formatDayPrefix, formatTime } from '../../lib';
import { useToday } from './journeyHooks';
import type { TimelineRowModel } from './timelineRows';

interface JourneyTimelineProps {
  label: string;
  rows: TimelineRowModel[];
  /** Omit it to make the timeline read-only. */
  onEditRow?: (rowId: string) => void;
}

export function JourneyTimeline({ label, rows, onEditRow }: JourneyTimelineProps) {
  const today = useToday();
  return (
    <ListCard role="group" aria-label={label} hasDividers={false}>
      {rows.map((row, index) => {
        // The day shows where it changes: on the first row if it is not today, and past midnight.
        const day = row.time && formatDayPrefix(row.time, rows[index - 1]?.time ?? today);
        const time = row.time && formatTime(row.time);
        return (
          <TimelineRow
            key={row.id}
            aria-label={[row.title, day, time, row.duration, row.subtitle]
              .filter(Boolean)
              .join(', ')}
            time={time ?? '—'}
            day={day}
            icon={row.icon}
            tone={row.tone}
            title={row.title}
            subtitle={row.subtitle}
            subtitleColor={row.subtitleColor}
            value={row.duration}
            isFirst={index === 0}
            isLast={index === rows.length - 1}
            onPress={row.isEditable && onEditRow ? () => onEditRow(row.id) : undefined}
          />
        );
      })}
    </ListCard>
  );
}
