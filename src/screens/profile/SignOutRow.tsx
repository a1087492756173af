import { useState } from 'react';

import { Banner, ConfirmSheet, ListRow, showToast } from '../../components';
import { formatCount } from '../../lib';
import { useAppDispatch, useAppSelector } from '../../store/hooks';
import { signOut } from '../../store/session/sessionThunks';
import { selectUnsyncedTripCount } from '../../store/sync/syncSelectors';
import { syncTrips } from '../../store/sync/syncThunks';

export function SignOutRow() {
  const dispatch = useAppDispatch();
  const unsyncedTripCount = useAppSelector(selectUnsyncedTripCount);
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const hasUnsyncedTrips = unsyncedTripCount > 0;

  function openSheet() {
    setIsSheetOpen(true);
    if (hasUnsyncedTrips) void dispatch(syncTrips());
  }

  function confirmSignOut() {
    setIsSheetOpen(false);
    void dispatch(signOut());
    showToast({ tone: 'info', message: 'You’re signed out' });
  }

  return (
    <>
      <ListRow
        icon="logout"
        iconTone="neutral"
        title="Sign out"
        hasChevron={false}
        onPress={openSheet}
      />
      <ConfirmSheet
        isOpen={isSheetOpen}
        onClose={() => setIsSheetOpen(false)}
        title="Sign out?"
        message="Your trips, bookings and vouchers leave this phone, and its reminders stop. They come back when you sign in."
        confirmLabel={hasUnsyncedTrips ? 'Sign out and lose changes' : 'Sign out'}
        cancelLabel="Stay signed in"
        isDestructive={hasUnsyncedTrips}
        onConfirm={confirmSignOut}>
        {hasUnsyncedTrips && (
          <Banner
            icon="cloud-off-outline"
            title={`Changes to ${formatCount(unsyncedTripCount, 'trip')} haven’t synced`}
            message="Connect to the internet first, or they’ll be lost."
          />
        )}
      </ConfirmSheet>
    </>
  );
}
