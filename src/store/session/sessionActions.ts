import { createAction } from '@reduxjs/toolkit';

import type { User } from '../../api/generated';

// Declared apart from the slice, which imports the generated API, because the API dispatches them.
export const signedIn = createAction<User>('session/signedIn');
/** Every slice that holds member data resets on this action. */
export const signedOut = createAction('session/signedOut');
/** Follows `signedOut` when the server, rather than the user, ended the session. */
export const sessionRevoked = createAction('session/revoked');
