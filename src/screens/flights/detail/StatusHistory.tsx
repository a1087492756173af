import type { Flight } from '../../../api/generated';
import { ListCard, ListRow, SkeletonRows, TimelineRow, type IconName } from '../../../components';
import {
  describeHistory,
  describeOriginalSchedule,
  type HistoryKind,
} from '../../../domain/flights';
import { useNow } from '../../../hooks/useNow';
import { formatDayPrefix, formatTime, MILLISECONDS_PER_HOUR } from '../../../lib';
import {
  selectFlightHistory,
  selectHasFlightHistory,
} from '../../../store/flights/flightsSelectors';
import { useAppSelector } from '../../../store/hooks';

const HISTORY_ICONS: Record<HistoryKind, IconName> = {
  scheduled: 'calendar-check-outline',
  estimated: 'clock-check-outline',
  terminal: 'office-building-marker-outline',
  gate: 'swap-horizontal',
  baggageBelt: 'bag-suitcase-outline',
  delayed: 'clock-alert-outline',
  active: 'airplane-takeoff',
  landed: 'airplane-landing',
  cancelled: 'close',
  diverted: 'call-split',
  incident: 'information-outline',
};

export function StatusHistory({ flight, hasFailed }: { flight: Flight; hasFailed: boolean }) {
  const now = useNow(MILLISECONDS_PER_HOUR);
  const hasHistory = useAppSelector(state => selectHasFlightHistory(state, flight.id));
  const events = useAppSelector(state => selectFlightHistory(state, flight.id));

  if (!hasHistory) {
    return hasFailed ? (
      <ListCard>
        <ListRow
          icon="cloud-off-outline"
          iconTone="neutral"
          title="History isn’t available"
          subtitle="It will load when you’re connected."
        />
      </ListCard>
    ) : (
      <SkeletonRows label="Loading status history" rowCount={1} />
    );
  }

  const entries = describeHistory(flight, events);
  const originalSchedule = describeOriginalSchedule(flight, events);
  if (entries.length === 0) {
    return (
      <ListCard>
        <ListRow
          icon="calendar-check-outline"
          title="No changes recorded"
          subtitle={originalSchedule.title}
        />
      </ListCard>
    );
  }
  return (
    <ListCard hasDividers={false}>
      {entries.map((entry, index) => (
        <TimelineRow
          key={entry.id}
          time={formatTime(entry.occurredAt)}
          day={formatDayPrefix(entry.occurredAt, now)}
          icon={HISTORY_ICONS[entry.kind]}
          tone={entry.tone}
          title={entry.title}
          subtitle={entry.subtitle}
          isFirst={index === 0}
        />
      ))}
      <TimelineRow isLast time="" icon={HISTORY_ICONS.scheduled} {...originalSchedule} />
    </ListCard>
  );
}
