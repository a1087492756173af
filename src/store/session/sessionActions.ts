import { createAction } from '@reduxjs/toolkit';

import type { User } from '../../api/generated';

export { sessionRevoked, signedOut } from '../../api/sessionContract';

export const signedIn = createAction<User>('session/signedIn');
