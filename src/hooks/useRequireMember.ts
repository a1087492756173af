import { createContext, useContext } from 'react';

export type SignInReason = 'parking' | 'offers' | 'alerts';

export interface SignInPrompt {
  requireMember: (reason: SignInReason, action?: () => void) => void;
  /** Called when the user closes the sign-in flow, so that a later sign-in resumes nothing. */
  discardPendingAction: () => void;
}

export const SignInPromptContext = createContext<SignInPrompt | null>(null);

export function useSignInPrompt(): SignInPrompt {
  const prompt = useContext(SignInPromptContext);
  if (!prompt) throw new Error('useSignInPrompt must be called inside SignInSheetProvider');
  return prompt;
}

/**
 * Returns a function that runs `action` at once for a member. For a guest it opens a sheet that
 * explains `reason`, and runs `action` after sign-in. Call it from a screen, not inside a `Sheet`.
 */
export function useRequireMember(): SignInPrompt['requireMember'] {
  return useSignInPrompt().requireMember;
}
