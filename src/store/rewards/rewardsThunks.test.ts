import { buildOffer, buildRewards, buildVoucher } from '../../../test/builders/rewards';
import { buildSignedInState } from '../../../test/builders/user';
import { createTestServices } from '../../../test/createTestServices';
import { NETWORK_ERROR } from '../../../test/FakeHttpServer';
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
  await store.dispatch(convertPoints(2000, 'key-1'));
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

  await store.dispatch(convertPoints(2000, 'key-1'));
  await store.dispatch(convertPoints(2000, 'key-1'));

  expect(selectRewards(store.getState())).toMatchObject({ pointsBalance: 500, vouchers: [{}] });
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
