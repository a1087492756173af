import type { Session, User } from '../../src/api/generated';
import type { AppRuntime } from '../../src/runtime';
import { startSession } from '../../src/store/session/sessionThunks';

export function buildUser(overrides: Partial<User> = {}): User {
  return {
    id: '00000000-0000-4000-8000-000000000001',
    email: 'sam@example.com',
    name: 'Sam Taylor',
    phone: null,
    savedPlates: [],
    emailAlertsOn: true,
    memberNumber: '40217783',
    tier: 'Silver',
    pointsBalance: 2500,
    tierPoints: 3200,
    createdAt: '2026-03-04T10:00:00+13:00',
    ...overrides,
  };
}

export function buildSession(overrides: Partial<Session> = {}): Session {
  return { accessToken: 'access-1', refreshToken: 'refresh-1', user: buildUser(), ...overrides };
}

/** Starts a session without a request. Wrap the call in `act` if a screen is rendered. */
export function signInTestUser(store: AppRuntime['store'], overrides: Partial<User> = {}) {
  return store.dispatch(startSession(buildSession({ user: buildUser(overrides) })));
}

/** Pass it as `preloadedState`, or spread it into one, to start signed in. */
export function buildSignedInState(overrides: Partial<User> = {}) {
  return { session: { user: buildUser(overrides), generation: 1, hasRevocationNotice: false } };
}
