import { act, screen, waitFor } from '@testing-library/react-native';

import { buildSignedInState, buildUser } from '../../../test/builders/user';
import { createDeferred } from '../../../test/createDeferred';
import { createTestServices } from '../../../test/createTestServices';
import { buildProblem, NETWORK_ERROR } from '../../../test/FakeHttpServer';
import { renderApp, renderWithProviders } from '../../../test/renderApp';
import { signOut } from '../../store/session/sessionThunks';
import { selectAppearance } from '../../store/settings/settingsSelectors';
import { followFlight } from '../../store/trips/tripsThunks';
import { EmailAlertSetting } from './EmailAlertSetting';

const DELETION_PREVIEW = {
  refundedBookings: [
    { id: 'b1', productName: 'Long stay', entryAt: '2027-01-20T10:00:00+13:00', totalCents: 6000 },
    { id: 'b2', productName: 'Valet', entryAt: '2027-02-01T08:00:00+13:00', totalCents: 6900 },
  ],
  refundTotalCents: 12_900,
  parkedBookings: [],
  pointsBalance: 2500,
  activeVoucherCount: 1,
  activeVoucherValueCents: 2000,
  followCount: 0,
  itineraryCount: 0,
};

const pressButton = async (user, name) => user.press(await screen.findByRole('button', { name }));

async function openMemberProfile(userOverrides = {}) {
  const services = createTestServices();
  services.http
    .on('PATCH /me', ({ body }) => buildUser(body))
    .on('GET /me/deletion-preview', DELETION_PREVIEW);
  const preloadedState = buildSignedInState(userOverrides);
  const result = await renderApp({ services, preloadedState, route: 'Profile' });
  return { ...result, http: services.http };
}

describe('ProfileScreen', () => {
  it('lets a guest change the appearance', async () => {
    const { store, user } = await renderApp({ route: 'Profile' });

    await pressButton(user, /Appearance/);
    await user.press(await screen.findByRole('radio', { name: /Dark/ }));

    expect(selectAppearance(store.getState())).toBe('dark');
  });

  it('shows the guest card after sign-out', async () => {
    const { user } = await openMemberProfile();

    await pressButton(user, /Sign out/);
    await pressButton(user, 'Sign out');

    expect(await screen.findByText('travelling as a guest')).toBeOnTheScreen();
  });

  it('shows edits that are waiting for a connection', async () => {
    const { services, store } = await openMemberProfile();
    await act(async () => services.connectivity.isOnline.set(false));

    await act(async () => store.dispatch(followFlight('NZ101-2027-01-12-departure')));

    expect(screen.getByText('Changes to 1 trip are waiting to sync.')).toBeOnTheScreen();
  });

  it('warns before a sign-out that would lose unsynced edits', async () => {
    const { store, user } = await openMemberProfile();
    await act(async () => store.dispatch(followFlight('NZ101-2027-01-12-departure')));

    await pressButton(user, /Sign out/);

    expect(await screen.findByText('Changes to 1 trip haven’t synced')).toBeOnTheScreen();
  });
});

describe('ContactDetailsScreen', () => {
  async function typePhoneNumber() {
    const result = await openMemberProfile();
    await pressButton(result.user, /Contact details/);
    await result.user.paste(await screen.findByLabelText('Phone (optional)'), '+61 412 345 678');
    return result;
  }

  it('shows the saved number on Profile', async () => {
    const { user } = await typePhoneNumber();

    await pressButton(user, 'Save');

    expect(await screen.findByText('+61 412 345 678')).toBeOnTheScreen();
  });

  it('keeps the typed number when saving fails', async () => {
    const { http, user } = await typePhoneNumber();
    http.on('PATCH /me', NETWORK_ERROR);

    await pressButton(user, 'Save');

    await screen.findByText(/Check your connection/);
    expect(screen.getByLabelText('Phone (optional)')).toHaveDisplayValue('+61 412 345 678');
  });

  it('asks before discarding unsaved changes', async () => {
    const { user } = await typePhoneNumber();

    await pressButton(user, 'Back');

    expect(await screen.findByRole('button', { name: 'Keep editing' })).toBeOnTheScreen();
  });
});

describe('SavedPlatesScreen', () => {
  it('adds a plate to the existing ones', async () => {
    const { http, user } = await openMemberProfile({ savedPlates: ['KWI482'] });
    await pressButton(user, /Saved plates/);

    await pressButton(user, /Add a plate/);
    await user.paste(await screen.findByLabelText('Licence plate'), 'TUI731');
    await pressButton(user, 'Save plate');

    await screen.findByText('TUI731');
    expect(http.getRequests('PATCH /me')[0].body).toEqual({ savedPlates: ['KWI482', 'TUI731'] });
  });

  it('keeps the sheet open for the result when it is dismissed during a save', async () => {
    const { http, user } = await openMemberProfile();
    const response = createDeferred();
    http.on('PATCH /me', () => response.promise);
    await pressButton(user, /Saved plates/);
    await pressButton(user, /Add a plate/);
    await user.paste(await screen.findByLabelText('Licence plate'), 'TUI731');
    await pressButton(user, 'Save plate');

    await pressButton(user, 'Dismiss');
    await act(async () => response.resolve(NETWORK_ERROR));

    expect(await screen.findByRole('alert', { name: /Check your connection/ })).toBeOnTheScreen();
  });

  it('removes a plate after confirmation', async () => {
    const { user } = await openMemberProfile({ savedPlates: ['KWI482'] });
    await pressButton(user, /Saved plates/);

    await pressButton(user, 'Remove KWI482');
    await pressButton(user, 'Remove plate');

    expect(await screen.findByText('No saved plates')).toBeOnTheScreen();
  });
});

describe('DeleteAccountScreen', () => {
  async function submitDeletion(response) {
    const { http, user, navigation } = await openMemberProfile();
    http.on('DELETE /me', response);
    await pressButton(user, /Delete account/);
    await pressButton(user, 'Delete my account');
    await user.paste(await screen.findByLabelText('Password'), 'a long password');
    await pressButton(user, 'Delete account');
    return navigation;
  }

  it('lists the refunds and losses first', async () => {
    const { user } = await openMemberProfile();

    await pressButton(user, /Delete account/);

    expect(await screen.findByText('$129.00')).toBeOnTheScreen();
    expect(screen.getByText('2,500 points')).toBeOnTheScreen();
    expect(screen.getByText('1 unspent voucher')).toBeOnTheScreen();
  });

  it('says that its times are Auckland’s on a phone in another zone', async () => {
    const { user } = await openMemberProfile();
    const getTimezoneOffset = jest.spyOn(Date.prototype, 'getTimezoneOffset').mockReturnValue(480);

    await pressButton(user, /Delete account/);

    expect(await screen.findByText('Auckland time')).toBeOnTheScreen();
    getTimezoneOffset.mockRestore();
  });

  it('offers no deletion while the preview is unavailable', async () => {
    const { http, user } = await openMemberProfile();
    http.on('GET /me/deletion-preview', NETWORK_ERROR);

    await pressButton(user, /Delete account/);

    await screen.findByText('We couldn’t check your account');
    expect(screen.queryByRole('button', { name: 'Delete my account' })).toBeNull();
  });

  it('shows a wrong password beside its field', async () => {
    const errors = [{ field: 'password', message: 'That isn’t your current password.' }];

    await submitDeletion(buildProblem(403, 'wrong_password', { errors }));

    expect(await screen.findByText('That isn’t your current password.')).toBeOnTheScreen();
  });

  it('disables dismissal of the sheet during deletion', async () => {
    await submitDeletion(() => createDeferred().promise);

    expect(screen.getByRole('button', { name: 'Dismiss' })).toBeDisabled();
  });

  it('returns to the guest Profile after deletion', async () => {
    const navigation = await submitDeletion(null);

    await screen.findByText('travelling as a guest');
    expect(navigation.getCurrentRoute().name).toBe('Profile');
  });
});

describe('when the session ends while another screen covers a member screen', () => {
  async function signOutOnCoveringScreen() {
    const result = await openMemberProfile();
    await act(async () => result.navigation.navigate('ContactDetails'));
    await act(async () => result.navigation.navigate('About'));
    await act(() => result.store.dispatch(signOut()));
    return result;
  }

  it('keeps the covering screen', async () => {
    const { navigation } = await signOutOnCoveringScreen();

    expect(navigation.getCurrentRoute().name).toBe('About');
  });

  it('skips the member screen on the way back', async () => {
    const { navigation, user } = await signOutOnCoveringScreen();

    await pressButton(user, 'Back');

    expect(navigation.getCurrentRoute().name).toBe('Profile');
  });
});

describe('EmailAlertSetting', () => {
  async function turnEmailAlertsOff(response) {
    const services = createTestServices();
    services.http.on('PATCH /me', response);
    const options = { services, preloadedState: buildSignedInState() };
    const { store, user } = await renderWithProviders(<EmailAlertSetting />, options);
    await user.press(screen.getByRole('switch'));
    return store;
  }

  it('saves the setting', async () => {
    const store = await turnEmailAlertsOff(({ body }) => buildUser(body));

    await waitFor(() => expect(store.getState().session.user.emailAlertsOn).toBe(false));
  });

  it('reverts the switch when saving fails', async () => {
    await turnEmailAlertsOff(buildProblem(503, 'database_unavailable'));

    await screen.findByText('Email alerts weren’t changed');
    expect(screen.getByRole('switch')).toBeChecked();
  });
});
