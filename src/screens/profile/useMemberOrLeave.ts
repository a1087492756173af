import { useIsFocused, useNavigation } from '@react-navigation/native';
import { useEffect } from 'react';

import type { User } from '../../api/generated';
import { useAppSelector } from '../../store/hooks';
import { selectCurrentUser } from '../../store/session/sessionSelectors';

/** Returns the member, and closes the calling screen when the session ends. */
export function useMemberOrLeave(): User | null {
  const navigation = useNavigation();
  // `goBack` removes the top screen, so a covered screen waits until it is the top one.
  const isFocused = useIsFocused();
  const user = useAppSelector(selectCurrentUser);

  useEffect(() => {
    if (!user && isFocused) navigation.goBack();
  }, [user, isFocused, navigation]);

  return user;
}
