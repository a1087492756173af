import { ListCard, ListRow, ToggleRow } from '../../components';
import { describeRoute, getDisplayedTime } from '../../domain/flights';
import { useClockSelector } from '../../hooks/useClockSelector';
import { formatDateTime } from '../../lib';
import { useAppDispatch, useAppSelector } from '../../store/hooks';
import { selectTrips } from '../../store/trips/journeySelectors';
import { selectFollows } from '../../store/trips/tripsSelectors';
import { followNotifyChanged } from '../../store/trips/tripsSlice';

export function FlightAlertList() {
  const dispatch = useAppDispatch();
  const flights = useClockSelector((state, now) =>
    selectTrips(state, now).map(trip => trip.flight),
  );
  const follows = useAppSelector(selectFollows);

  return (
    <ListCard>
      {flights.length === 0 && (
        <ListRow
          icon="airplane"
          iconTone="neutral"
          title="No flights followed"
          subtitle="Follow a flight to hear about its time, gate and status."
        />
      )}
      {flights.map(flight => (
        <ToggleRow
          key={flight.id}
          icon={flight.direction === 'departure' ? 'airplane-takeoff' : 'airplane-landing'}
          title={describeRoute(flight)}
          subtitle={formatDateTime(getDisplayedTime(flight).time)}
          value={follows[flight.id]?.notify ?? false}
          onChange={notify => dispatch(followNotifyChanged({ flightId: flight.id, notify }))}
        />
      ))}
    </ListCard>
  );
}
