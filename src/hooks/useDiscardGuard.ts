import { useNavigation, usePreventRemove, type NavigationAction } from '@react-navigation/native';
import { useRef, useState } from 'react';

/** Blocks navigation away from the screen while `hasUnsavedEdits`, until the user confirms. */
export function useDiscardGuard(hasUnsavedEdits: boolean) {
  const navigation = useNavigation();
  const [blockedAction, setBlockedAction] = useState<NavigationAction | null>(null);
  const isBypassed = useRef(false);

  usePreventRemove(hasUnsavedEdits, ({ data }) => {
    if (isBypassed.current) navigation.dispatch(data.action);
    else setBlockedAction(data.action);
  });

  return {
    isConfirming: blockedAction !== null,
    cancelDiscard: () => setBlockedAction(null),
    confirmDiscard: () => blockedAction && navigation.dispatch(blockedAction),
    /** Leaves the screen without asking, as after a save. */
    dispatchUnguarded(action: NavigationAction) {
      isBypassed.current = true;
      navigation.dispatch(action);
    },
  };
}
