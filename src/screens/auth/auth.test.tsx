import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';

import { buildSession, buildSignedInState, signInTestUser } from '../../../test/builders/user';
import { createTestServices } from '../../../test/createTestServices';
import { buildProblem, NETWORK_ERROR } from '../../../test/FakeHttpServer';
import { renderApp, renderWithProviders } from '../../../test/renderApp';
import { Button } from '../../components';
import { useRequireMember } from '../../hooks/useRequireMember';
import { RootNavigator } from '../../navigation/RootNavigator';
import { sessionRevoked } from '../../store/session/sessionActions';

const pressButton = async (user, name) => user.press(await screen.findByRole('button', { name }));

async function submitSignInForm(user) {
  await user.paste(await screen.findByLabelText('Email'), 'sam@example.com');
  await user.paste(screen.getByLabelText('Password'), 'a long password');
  await pressButton(user, 'Sign in');
}

describe('SignInScreen', () => {
  async function signInWithResponse(response) {
    const services = createTestServices();
    services.http.on('POST /auth/login', response);
    const result = await renderApp({ services, route: 'Auth' });
    await submitSignInForm(result.user);
    return result;
  }

  it('closes after a successful sign-in', async () => {
    const { navigation } = await signInWithResponse(buildSession());

    await waitFor(() => expect(navigation.getCurrentRoute().name).toBe('Home'));
  });

  it('shows a 401 as an inline error', async () => {
    await signInWithResponse(buildProblem(401, 'invalid_credentials'));

    expect(await screen.findByText(/That email and password don’t match/)).toBeOnTheScreen();
  });

  it('says how long a rate limit lasts', async () => {
    await signInWithResponse(buildProblem(429, 'rate_limited', {}, { 'retry-after': '700' }));

    expect(await screen.findByText('Too many attempts. Try again in 12 min.')).toBeOnTheScreen();
  });

  it('keeps the typed values when the server is unreachable', async () => {
    await signInWithResponse(NETWORK_ERROR);

    await screen.findByText(/Check your connection/);
    expect(screen.getByLabelText('Email')).toHaveDisplayValue('sam@example.com');
  });
});

describe('sign-up', () => {
  async function submitSignUpForm(response) {
    const services = createTestServices();
    services.http.on('POST /auth/signup', response).on('POST /auth/verify', buildSession());
    const { user } = await renderApp({ services, route: 'Auth', params: { screen: 'SignUp' } });
    await user.paste(await screen.findByLabelText('Name'), 'Sam Taylor');
    await user.paste(screen.getByLabelText('Email'), 'sam@example.com');
    await user.paste(screen.getByLabelText('Password'), 'a long password');
    await pressButton(user, 'Email me a code');
    return { http: services.http };
  }

  it("shows the server's validation message beside its field", async () => {
    const errors = [{ field: 'password', message: 'Use at least 10 characters.' }];

    await submitSignUpForm(buildProblem(400, 'validation_failed', { errors }));

    expect(await screen.findByHintText('Use at least 10 characters.')).toHaveAccessibleName(
      'Password',
    );
  });

  it('submits a pasted code without its spaces', async () => {
    const { http } = await submitSignUpForm(null);

    fireEvent.changeText(await screen.findByLabelText('6-digit code'), ' 482 913 ');

    await screen.findByText('Welcome to Godwit');
    expect(http.getRequests('POST /auth/verify')).toMatchObject([{ body: { code: '482913' } }]);
  });

  it('replaces a partly typed code with a pasted one', async () => {
    const { http } = await submitSignUpForm(null);
    const codeInput = await screen.findByLabelText('6-digit code');
    fireEvent.changeText(codeInput, '48');

    fireEvent.changeText(codeInput, '48482913');

    await screen.findByText('Welcome to Godwit');
    expect(http.getRequests('POST /auth/verify')).toMatchObject([{ body: { code: '482913' } }]);
  });
});

describe('useRequireMember', () => {
  function MemberOnlyButton({ action }) {
    const requireMember = useRequireMember();
    return <Button label="Member action" onPress={() => requireMember('parking', action)} />;
  }

  async function pressMemberOnlyButton(preloadedState) {
    const action = jest.fn();
    const services = createTestServices();
    services.http.on('POST /auth/login', buildSession());
    const result = await renderWithProviders(
      <>
        <RootNavigator />
        <MemberOnlyButton action={action} />
      </>,
      { services, preloadedState },
    );
    await pressButton(result.user, 'Member action');
    return { ...result, action };
  }

  it('runs the action at once for a member', async () => {
    const { action } = await pressMemberOnlyButton(buildSignedInState());

    expect(action).toHaveBeenCalledTimes(1);
  });

  it('resumes the action after a guest signs in', async () => {
    const { action, user } = await pressMemberOnlyButton();
    await pressButton(user, 'Sign in');
    expect(action).not.toHaveBeenCalled();

    await submitSignInForm(user);

    await waitFor(() => expect(action).toHaveBeenCalledTimes(1));
  });

  it('resumes the action after the guest switches from sign-up to sign-in', async () => {
    const { action, user } = await pressMemberOnlyButton();
    await pressButton(user, 'Create account');
    await pressButton(user, 'Already a member? Sign in');

    await submitSignInForm(user);

    await waitFor(() => expect(action).toHaveBeenCalledTimes(1));
  });

  it('discards the action when the guest closes the sign-in screen', async () => {
    const { action, store, user } = await pressMemberOnlyButton();
    await pressButton(user, 'Sign in');
    await pressButton(user, 'Close');

    await act(() => signInTestUser(store));

    expect(action).not.toHaveBeenCalled();
  });
});

describe('SignInSheetProvider', () => {
  it('tells the user when the server ended the session', async () => {
    const { store } = await renderApp();

    await act(async () => store.dispatch(sessionRevoked()));

    expect(await screen.findByRole('heading', { name: /been signed out/ })).toBeOnTheScreen();
  });
});
