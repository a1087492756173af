import { act, screen } from '@testing-library/react-native';

import { buildBooking, buildPendingBooking } from '../../../test/builders/parking';
import { buildUser } from '../../../test/builders/user';
import { createTestServices } from '../../../test/createTestServices';
import { NETWORK_ERROR } from '../../../test/FakeHttpServer';
import { renderParking } from '../../../test/renderParking';
import { signedIn } from '../../store/session/sessionActions';

it('shows prices to a guest', async () => {
  await renderParking({ tab: 'Parking', member: null });

  expect(await screen.findByText('$69')).toBeOnTheScreen();
});

it('shows the code of the next booking', async () => {
  await renderParking({ tab: 'Parking', bookings: [buildBooking()] });

  expect(await screen.findByText('K7M2-9QXD')).toBeOnTheScreen();
});

it('lists a refunded booking under Past', async () => {
  const { user } = await renderParking({
    tab: 'Parking',
    bookings: [buildBooking({ state: 'refunded' })],
  });

  await user.press(await screen.findByRole('radio', { name: 'Past' }));

  expect(await screen.findByText('Refunded')).toBeOnTheScreen();
});

it('offers to finish a pending payment', async () => {
  await renderParking({ tab: 'Parking', bookings: [buildPendingBooking()] });

  expect(await screen.findByText('Long stay is held until 09:56.')).toBeOnTheScreen();
});

it('offers a retry when the prices cannot load', async () => {
  await renderParking({ tab: 'Parking', responses: { 'GET /parking/products': NETWORK_ERROR } });

  expect(await screen.findByText('We couldn’t load the car parks')).toBeOnTheScreen();
});

it('stops loading when the device is offline with nothing saved', async () => {
  const services = createTestServices();
  services.connectivity.isOnline.set(false);

  await renderParking({ tab: 'Parking', services });

  expect(await screen.findByText('We couldn’t load the car parks')).toBeOnTheScreen();
  expect(screen.queryByRole('progressbar')).not.toBeOnTheScreen();
});

it('shows a placeholder while the bookings load after a sign-in', async () => {
  const { http, store } = await renderParking({ tab: 'Parking', member: null });
  await screen.findByText('park from');
  http.on('GET /bookings', () => new Promise(() => {}));

  await act(async () => store.dispatch(signedIn(buildUser())));

  expect(screen.getByLabelText('Loading your bookings')).toBeOnTheScreen();
});

it('tells an offline guest that the prices are saved ones', async () => {
  const { services } = await renderParking({ tab: 'Parking', member: null });
  await screen.findByText('park from');

  await act(async () => services.connectivity.isOnline.set(false));

  expect(screen.getByText('You’re offline, so prices may have changed.')).toBeOnTheScreen();
});
