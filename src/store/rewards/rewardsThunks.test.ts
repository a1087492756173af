import { waitFor } from '@testing-library/react-native';

import { buildOffer, buildRewards, buildVoucher } from '../../../test/builders/rewards';
import { buildSignedInState } from '../../../test/builders/user';
import { createTestServices } from '../../../test/createTestServices';
import { buildProblem, NETWORK_ERROR, TIMEOUT_ERROR } from '../../../test/FakeHttpServer';
import { startTestRuntime } from '../../../test/startTestRuntime';
import { signedOut } from '../session/sessionActions';
import { selectCurrentOffers, selectRewards } from './rewardsSelectors';
import { convertPoints, refreshOffers, refreshRewards } from './rewardsThunks';

async function startMemberRuntime() {
  const services = createTestServices();
  services.http.on('GET /rewards', buildRewards()).on('GET /offers', { offers: [buildOffer()] });
  const runtime = await startTestRuntime({ services, preloadedState: buildSignedInState() });
  await runtime.store.dispatch(refreshRewards());
  await runtime.store.dispatch(refreshOffers());
  return runtime;
}

it('keeps a new voucher across a restart when the connection drops after the conversion', async () => {
  const { store, services, flushStorage, stop } = await startMemberRuntime();
  services.http.on('POST /vouchers/convert', buildVoucher()).on('GET /rewards', NETWORK_ERROR);
  await store.dispatch(convertPoints(2000));
  await flushStorage();
  stop();

  const restarted = await startTestRuntime({ services });

  expect(selectRewards(restarted.store.getState())).toMatchObject({
    pointsBalance: 500,
    vouchers: [{ code: 'V4TR-8NCW-2HJP' }],
  });
});

it('debits the stored balance once when a retry returns a voucher that is already listed', async () => {
  const { store, services } = await startMemberRuntime();
  services.http.on('POST /vouchers/convert', buildVoucher()).on('GET /rewards', NETWORK_ERROR);

  await store.dispatch(convertPoints(2000));
  await store.dispatch(convertPoints(2000));

  expect(selectRewards(store.getState())).toMatchObject({ pointsBalance: 500, vouchers: [{}] });
});

it('recalculates the shortfalls when the connection drops after the conversion', async () => {
  const { store, services } = await startMemberRuntime();
  services.http.on('POST /vouchers/convert', buildVoucher()).on('GET /rewards', NETWORK_ERROR);

  await store.dispatch(convertPoints(2000));

  expect(selectRewards(store.getState()).denominations).toMatchObject([
    { pointsShortfall: 1500 },
    { pointsShortfall: 3500 },
  ]);
});

it('refreshes again when a refresh from before the conversion arrives after it', async () => {
  const { store, services } = await startMemberRuntime();
  let sendStaleRewards;
  let staleRefresh;
  services.http
    .on('GET /rewards', () => new Promise(resolve => (sendStaleRewards = resolve)))
    .on('POST /vouchers/convert', () => {
      staleRefresh = store.dispatch(refreshRewards());
      return buildVoucher();
    });
  await store.dispatch(convertPoints(2000));
  await waitFor(() => expect(sendStaleRewards).toBeDefined());
  services.http.on('GET /rewards', buildRewards({ pointsBalance: 500 }));

  sendStaleRewards(buildRewards());
  await staleRefresh;

  await waitFor(() => expect(selectRewards(store.getState()).pointsBalance).toBe(500));
});

describe('the idempotency key of a conversion that timed out', () => {
  async function failConversion({ store, services }, failure = TIMEOUT_ERROR) {
    services.http.on('POST /vouchers/convert', failure);
    await expect(store.dispatch(convertPoints(2000))).rejects.toBeDefined();
  }

  function countDistinctKeys({ services }) {
    const requests = services.http.getRequests('POST /vouchers/convert');
    return new Set(requests.map(({ headers }) => headers['idempotency-key'])).size;
  }

  it('is repeated after a restart', async () => {
    const runtime = await startMemberRuntime();
    await failConversion(runtime);
    await runtime.flushStorage();
    runtime.stop();

    await failConversion(await startTestRuntime({ services: runtime.services }));

    expect(countDistinctKeys(runtime)).toBe(1);
  });

  it('is repeated after a retry that was rate limited', async () => {
    const runtime = await startMemberRuntime();
    await failConversion(runtime);
    await failConversion(runtime, buildProblem(429, 'rate_limited'));

    await failConversion(runtime);

    expect(countDistinctKeys(runtime)).toBe(1);
  });

  it('is replaced after an hour', async () => {
    const runtime = await startMemberRuntime();
    await failConversion(runtime);
    runtime.services.clock.set('2027-01-12T10:41:00+13:00');

    await failConversion(runtime);

    expect(countDistinctKeys(runtime)).toBe(2);
  });
});

it('discards the rewards, and a response in flight, on sign-out', async () => {
  const { store } = await startMemberRuntime();
  const refresh = store.dispatch(refreshRewards());

  store.dispatch(signedOut());
  await refresh;

  expect(store.getState().rewards).toMatchObject({ summary: null, offers: null });
});

it('omits a stored offer after its end', async () => {
  const { store } = await startMemberRuntime();

  expect(selectCurrentOffers(store.getState(), new Date('2027-03-01T00:00:00+13:00'))).toEqual([]);
});

it('requests no rewards for a guest', async () => {
  const { store, services } = await startTestRuntime();

  await store.dispatch(refreshRewards());

  expect(services.http.getRequests('GET /rewards')).toEqual([]);
});
