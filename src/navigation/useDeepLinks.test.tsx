import { act } from '@testing-library/react-native';

import { createTestServices } from '../../test/createTestServices';
import { renderApp } from '../../test/renderApp';

const FLIGHT_ID = 'NZ101-2027-01-12-departure';

it('opens the flight of the link that launched the app', async () => {
  const services = createTestServices();
  services.linking.initialUrl = `godwit://flight/${FLIGHT_ID}`;

  const { navigation } = await renderApp({ services });

  expect(navigation.getRootState().routes).toMatchObject([
    { name: 'Tabs' },
    { name: 'FlightDetail', params: { flightId: FLIGHT_ID } },
  ]);
});

it('opens the journey of the notification that launched the app', async () => {
  const services = createTestServices();
  services.notifications.initialUrl = `godwit://journey/${FLIGHT_ID}`;

  const { navigation } = await renderApp({ services });

  expect(navigation.getCurrentRoute()).toMatchObject({
    name: 'Journey',
    params: { flightId: FLIGHT_ID },
  });
});

it('opens the link of a notification pressed while the app is running', async () => {
  const { navigation, services } = await renderApp();

  await act(async () => services.notifications.press({ url: 'godwit://booking/booking-1' }));

  expect(navigation.getCurrentRoute()).toMatchObject({
    name: 'BookingDetail',
    params: { bookingId: 'booking-1' },
  });
});

it('opens another flight’s journey as a new screen above the current journey', async () => {
  const { navigation, services } = await renderApp({
    route: 'Journey',
    params: { flightId: 'NZ415-2027-01-12-departure' },
  });

  await act(async () => services.notifications.press({ url: `godwit://journey/${FLIGHT_ID}` }));

  expect(navigation.getRootState().routes).toMatchObject([
    { name: 'Tabs' },
    { name: 'Journey', params: { flightId: 'NZ415-2027-01-12-departure' } },
    { name: 'Journey', params: { flightId: FLIGHT_ID } },
  ]);
});

it('adds no screen for a link to the current one', async () => {
  const { navigation, services } = await renderApp({
    route: 'Journey',
    params: { flightId: FLIGHT_ID },
  });

  await act(async () => services.notifications.press({ url: `godwit://journey/${FLIGHT_ID}` }));

  expect(navigation.getRootState().routes).toMatchObject([{ name: 'Tabs' }, { name: 'Journey' }]);
});

it('stays on Home for an unknown link', async () => {
  const { navigation, services } = await renderApp();

  await act(async () => services.linking.incomingUrls.emit('godwit://unknown/1'));

  expect(navigation.getCurrentRoute().name).toBe('Home');
});
