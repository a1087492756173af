import { createAction } from '@reduxjs/toolkit';

import type { User } from './generated';

// The part of the session that the API layer reads and changes. `store/session` builds on it.

export interface SessionIdentity {
  /** Null for a guest. The tokens are in `TokenStorage`, never in the store. */
  user: User | null;
  /** Increases on each sign-in and sign-out, which identifies responses to an earlier session. */
  generation: number;
}

/** Every slice that holds member data resets on this action. */
export const signedOut = createAction('session/signedOut');

/** Precedes `signedOut` when the server, rather than the user, ended the session. */
export const sessionRevoked = createAction('session/revoked');
