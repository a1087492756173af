import type { PropsWithChildren } from 'react';

export function SignInSheetProvider({ children }: PropsWithChildren) {
  return children;
}
