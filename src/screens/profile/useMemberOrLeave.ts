import { useNavigation } from '@react-navigation/native';
import { useEffect } from 'react';

import type { User } from '../../api/generated';
import { useAppSelector } from '../../store/hooks';
import { selectCurrentUser } from '../../store/session/sessionSelectors';

/** Returns the member, and closes the calling screen when the session ends. */
export function useMemberOrLeave(): User | null {
  const navigation = useNavigation();
  const user = useAppSelector(selectCurrentUser);

  useEffect(() => {
    if (!user) navigation.goBack();
  }, [user, navigation]);

  return user;
}
