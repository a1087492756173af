import { useNavigation } from '@react-navigation/native';

import type { User } from '../../api/generated';
import { ListCard, ListRow, Overline } from '../../components';
import { joinDetails } from '../../lib';

export function AccountRows({ user }: { user: User }) {
  const navigation = useNavigation();
  return (
    <>
      <Overline>account</Overline>
      <ListCard>
        <ListRow
          icon="card-account-details-outline"
          title="Contact details"
          subtitle={user.phone ?? 'Add a phone number'}
          onPress={() => navigation.navigate('ContactDetails')}
        />
        <ListRow
          icon="car-outline"
          title="Saved plates"
          subtitle={joinDetails(...user.savedPlates) || 'Add one for quicker parking'}
          onPress={() => navigation.navigate('SavedPlates')}
        />
        <ListRow
          icon="lock-outline"
          title="Change password"
          onPress={() => navigation.navigate('ChangePassword')}
        />
      </ListCard>
    </>
  );
}
