import { useEffect, useMemo, useRef, useState, type PropsWithChildren } from 'react';

import {
  SignInPromptContext,
  type SignInPrompt,
  type SignInReason,
} from '../../hooks/useRequireMember';
import { navigationRef } from '../../navigation/navigationRef';
import { useAppDispatch, useAppSelector } from '../../store/hooks';
import { selectHasRevocationNotice, selectIsSignedIn } from '../../store/session/sessionSelectors';
import { revocationNoticeDismissed } from '../../store/session/sessionSlice';
import { SignInSheet } from './SignInSheet';

export function SignInSheetProvider({ children }: PropsWithChildren) {
  const dispatch = useAppDispatch();
  const isSignedIn = useAppSelector(selectIsSignedIn);
  const hasRevocationNotice = useAppSelector(selectHasRevocationNotice);
  const [reason, setReason] = useState<SignInReason | null>(null);
  const pendingActionRef = useRef<() => void>(undefined);
  if (isSignedIn && reason) setReason(null);

  // React runs a child's effect first, so the sign-in flow has closed before the action navigates.
  useEffect(() => {
    if (!isSignedIn) return;
    pendingActionRef.current?.();
    pendingActionRef.current = undefined;
  }, [isSignedIn]);

  const prompt = useMemo<SignInPrompt>(
    () => ({
      requireMember(nextReason, action) {
        if (isSignedIn) return action?.();
        pendingActionRef.current = action;
        setReason(nextReason);
      },
      discardPendingAction() {
        pendingActionRef.current = undefined;
      },
    }),
    [isSignedIn],
  );

  function closeSheet() {
    setReason(null);
    dispatch(revocationNoticeDismissed());
  }

  return (
    <SignInPromptContext value={prompt}>
      {children}
      <SignInSheet
        reason={hasRevocationNotice ? 'revoked' : reason}
        onContinue={screen => {
          closeSheet();
          navigationRef.navigate('Auth', { screen });
        }}
        onClose={() => {
          closeSheet();
          prompt.discardPendingAction();
        }}
      />
    </SignInPromptContext>
  );
}
