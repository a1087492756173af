import { useState } from 'react';

import type { Flight } from '../../../api/generated';
import { ConfirmSheet, ListCard, ToggleRow } from '../../../components';
import { useAppDispatch, useAppSelector } from '../../../store/hooks';
import { selectIsFollowing, selectItinerary } from '../../../store/trips/tripsSelectors';
import { followFlight, unfollowFlight } from '../../../store/trips/tripsThunks';
import { FlightAlertSwitch } from '../../notifications/FlightAlertSwitch';

export function FollowCard({ flight }: { flight: Flight }) {
  const dispatch = useAppDispatch();
  const isFollowing = useAppSelector(state => selectIsFollowing(state, flight.id));
  const hasItinerary = useAppSelector(state => selectItinerary(state, flight.id) !== undefined);
  const [isConfirming, setIsConfirming] = useState(false);

  function changeFollowing(shouldFollow: boolean) {
    if (shouldFollow) {
      dispatch(followFlight(flight.id));
    } else if (hasItinerary) {
      setIsConfirming(true);
    } else {
      dispatch(unfollowFlight(flight.id));
    }
  }

  return (
    <>
      <ListCard>
        <ToggleRow
          icon={isFollowing ? 'star' : 'star-outline'}
          title={isFollowing ? 'Following' : 'Follow this flight'}
          subtitle={isFollowing ? 'Kept on your Home screen' : 'Alerts for time, gate and status'}
          aria-label="Follow this flight"
          value={isFollowing}
          onChange={changeFollowing}
        />
        {isFollowing && <FlightAlertSwitch flightId={flight.id} />}
      </ListCard>
      <ConfirmSheet
        isOpen={isConfirming}
        isDestructive
        title={`Unfollow ${flight.flightIata}?`}
        message="This also deletes your plan for this flight and its leave reminders. Parking bookings stay as they are."
        confirmLabel="Unfollow and delete plan"
        cancelLabel="Keep following"
        onClose={() => setIsConfirming(false)}
        onConfirm={() => {
          setIsConfirming(false);
          dispatch(unfollowFlight(flight.id));
        }}
      />
    </>
  );
}
