import { useEffect } from 'react';

import { ListCard, ListRow, Overline, Screen, ScreenHeader } from '../../components';
import type { RootScreenProps } from '../../navigation/types';
import { useAppDispatch, useAppSelector } from '../../store/hooks';
import { selectCurrentUser } from '../../store/session/sessionSelectors';
import { refreshProfile } from '../../store/session/sessionThunks';
import { syncTrips } from '../../store/sync/syncThunks';
import { AccountRows } from './AccountRows';
import { AppearanceSetting } from './AppearanceSetting';
import { GuestCard } from './GuestCard';
import { MemberCard } from './MemberCard';
import { SignOutRow } from './SignOutRow';
import { UnsyncedTripsBanner } from './UnsyncedTripsBanner';

export function ProfileScreen({ navigation }: RootScreenProps<'Profile'>) {
  const dispatch = useAppDispatch();
  const user = useAppSelector(selectCurrentUser);
  const refreshAccount = () => Promise.all([dispatch(refreshProfile()), dispatch(syncTrips())]);

  useEffect(() => {
    void dispatch(refreshProfile());
  }, [dispatch]);

  return (
    <Screen
      // A new key returns to the top of the list after sign-in or sign-out.
      key={user?.id}
      header={<ScreenHeader title="Profile" onBack={() => navigation.goBack()} />}
      onRefresh={user ? refreshAccount : undefined}>
      {user ? <MemberCard user={user} /> : <GuestCard />}
      <UnsyncedTripsBanner />
      {user && <AccountRows user={user} />}

      <Overline>settings</Overline>
      <ListCard>
        <ListRow
          icon="bell-outline"
          title="Notifications"
          subtitle="Reminders and flight alerts"
          onPress={() => navigation.navigate('NotificationSettings')}
        />
        <AppearanceSetting />
        <ListRow
          icon="information-outline"
          title="About Godwit"
          subtitle="Privacy and data credits"
          onPress={() => navigation.navigate('About')}
        />
      </ListCard>

      {user && (
        <ListCard>
          <SignOutRow />
          <ListRow
            icon="trash-can-outline"
            iconTone="error"
            title="Delete account"
            titleColor="error"
            onPress={() => navigation.navigate('DeleteAccount')}
          />
        </ListCard>
      )}
    </Screen>
  );
}
