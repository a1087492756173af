import { act, screen } from '@testing-library/react-native';

import {
  buildBenefit,
  buildBenefitPass,
  buildOffer,
  buildRewards,
  buildVoucher,
} from '../../../test/builders/rewards';
import { buildSignedInState } from '../../../test/builders/user';
import { createTestServices } from '../../../test/createTestServices';
import { buildProblem, NETWORK_ERROR, TIMEOUT_ERROR } from '../../../test/FakeHttpServer';
import { renderApp } from '../../../test/renderApp';
import { refreshRewards } from '../../store/rewards/rewardsThunks';

function renderRewards(rewards = buildRewards(), { route, responses = {} } = {}) {
  const services = createTestServices();
  services.http.on('GET /rewards', rewards).on('GET /offers', { offers: [] });
  Object.entries(responses).forEach(([name, response]) => services.http.on(name, response));
  return renderApp({ services, tab: 'Rewards', route, preloadedState: buildSignedInState() });
}

async function pressButton(user, name) {
  await user.press(await screen.findByRole('button', { name }));
}

describe('Rewards', () => {
  it('prompts a guest to sign in', async () => {
    await renderApp({ tab: 'Rewards' });

    expect(screen.getByText('Sign in for points and privileges')).toBeOnTheScreen();
  });

  it('shows the progress to the next tier', async () => {
    await renderRewards();

    expect(await screen.findByText('1,800 tier points to Gold')).toBeOnTheScreen();
  });

  it('loads on Retry after a failure', async () => {
    const { user, services } = await renderRewards(NETWORK_ERROR);
    await screen.findByText('We couldn’t load your rewards');
    services.http.on('GET /rewards', buildRewards());

    await pressButton(user, 'Retry');

    expect(await screen.findByText('2,500')).toBeOnTheScreen();
  });

  it('keeps the age of the saved rewards on screen during a retry', async () => {
    const { user, store, services } = await renderRewards();
    await screen.findByText('2,500');
    services.http.on('GET /rewards', buildProblem(500, 'internal_error'));
    await act(() => store.dispatch(refreshRewards()));
    services.http.on('GET /rewards', () => new Promise(() => {}));

    await pressButton(user, 'Retry');

    expect(screen.getByText('Refreshing… Last updated 09:41')).toBeOnTheScreen();
  });

  it('loads the offers on Retry after a failure', async () => {
    const responses = { 'GET /offers': buildProblem(500, 'internal_error') };
    const { user, services } = await renderRewards(buildRewards(), { responses });
    await screen.findByText('We couldn’t load your offers.');
    services.http.on('GET /offers', { offers: [buildOffer()] });

    await pressButton(user, 'Retry');

    expect(await screen.findByText('Free size upgrade')).toBeOnTheScreen();
  });

  it('shows the member card before the rewards have ever loaded', async () => {
    const { user } = await renderRewards(NETWORK_ERROR);

    await pressButton(user, 'Show member card');

    expect(await screen.findByRole('img', { name: 'QR code for 4021 7783' })).toBeOnTheScreen();
  });

  it('has no Use action for a spent benefit', async () => {
    await renderRewards(buildRewards({ benefits: [buildBenefit({ usedCount: 2 })] }));

    await screen.findByText('Resets on 1 January');
    expect(screen.queryByRole('button', { name: /^Use/ })).toBeNull();
  });

  it('shows the code of a benefit after confirmation', async () => {
    const responses = { 'POST /benefits/benefit-1/use': buildBenefitPass() };
    const { user, services } = await renderRewards(buildRewards(), { responses });
    await pressButton(user, 'Use Priority security lane');
    services.http.on('GET /rewards', buildRewards({ benefitPasses: [buildBenefitPass()] }));

    await pressButton(user, 'Get my code');

    expect(
      await screen.findByRole('img', { name: 'QR code for B7KQ-3MXD-9RTA' }),
    ).toBeOnTheScreen();
  });

  it('shows a redemption when the tab regains focus', async () => {
    const { navigation, services } = await renderRewards(
      buildRewards({ vouchers: [buildVoucher()] }),
    );
    await screen.findByText('Expires 12 Jan 2028');
    await act(async () => navigation.navigate('Tabs', { screen: 'Home' }));
    const voucher = buildVoucher({ state: 'redeemed', redeemedAt: '2027-01-12T10:00:00+13:00' });
    services.http.on('GET /rewards', buildRewards({ vouchers: [voucher] }));

    await act(async () => navigation.navigate('Tabs', { screen: 'Rewards' }));

    expect(await screen.findByText('Redeemed 12 Jan 2027')).toBeOnTheScreen();
  });

  it('shows a stored voucher as expired once its date passes', async () => {
    const voucher = buildVoucher({ expiresAt: '2027-01-11T23:59:59.999+13:00' });

    await renderRewards(buildRewards({ vouchers: [voucher] }));

    expect(await screen.findByText('Expired 11 Jan 2027')).toBeOnTheScreen();
  });
});

describe('Convert', () => {
  async function confirmConversion(response, rewards = buildRewards()) {
    const responses = { 'POST /vouchers/convert': response };
    const app = await renderRewards(rewards, { route: 'Convert', responses });
    await pressButton(app.user, 'Convert to a $20 voucher');
    await pressButton(app.user, 'Convert 2,000 points');
    return app;
  }

  it('shows the shortfall of a voucher that the balance does not cover', async () => {
    await renderRewards(buildRewards(), { route: 'Convert' });

    expect(await screen.findByText('1,500 more')).toBeOnTheScreen();
  });

  it('explains a 409', async () => {
    await confirmConversion(buildProblem(409, 'insufficient_points'));

    expect(await screen.findByText(/no longer have enough points/)).toBeOnTheScreen();
  });

  it('repeats the idempotency key after a timeout', async () => {
    const { user, services } = await confirmConversion(TIMEOUT_ERROR);
    await screen.findByText(/We couldn’t confirm your voucher/);

    await pressButton(user, 'Convert 2,000 points');
    await screen.findByText(/We couldn’t confirm your voucher/);

    const [first, retry] = services.http.getRequests('POST /vouchers/convert');
    expect(retry.headers['idempotency-key']).toBe(first.headers['idempotency-key']);
  });

  it('uses a new idempotency key for a second voucher', async () => {
    const rewards = buildRewards({ vouchers: [buildVoucher()] });
    const { user, services } = await confirmConversion(buildVoucher(), rewards);
    await pressButton(user, 'Done');

    await pressButton(user, 'Convert to a $20 voucher');
    await pressButton(user, 'Convert 2,000 points');
    await screen.findByText('ready to spend');

    const [first, second] = services.http.getRequests('POST /vouchers/convert');
    expect(second.headers['idempotency-key']).not.toBe(first.headers['idempotency-key']);
  });
});

describe('Points history', () => {
  it('loads the next page at the end of the list', async () => {
    const buildPage = (description, nextCursor) => ({
      transactions: [
        {
          id: description,
          description,
          delta: 85,
          reason: 'earn',
          createdAt: '2027-01-10T10:00:00+13:00',
        },
      ],
      nextCursor,
    });
    const responses = {
      'GET /rewards/transactions': ({ params }) =>
        params.cursor === 7 ? buildPage('Valet parking', null) : buildPage('Long stay parking', 7),
    };

    await renderRewards(buildRewards(), { route: 'PointsHistory', responses });

    expect(await screen.findByText('Valet parking')).toBeOnTheScreen();
  });
});
