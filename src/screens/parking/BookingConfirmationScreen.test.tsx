import { act, screen } from '@testing-library/react-native';

import { buildFlightDetail } from '../../../test/builders/flight';
import { BOOKING_ID, buildBooking } from '../../../test/builders/parking';
import { buildSignedInState } from '../../../test/builders/user';
import { createJourneyServices } from '../../../test/createJourneyServices';
import { renderJourney } from '../../../test/renderJourney';
import { refreshBookings } from '../../store/parking/parkingThunks';

/** NZ101 departs at 14:00, and its journey leaves at 11:20 without parking. */
async function renderConfirmation(booking) {
  const services = createJourneyServices([buildFlightDetail()]);
  services.http.on('GET /bookings', { bookings: [booking] });
  const preloadedState = buildSignedInState();
  const { store, navigation } = await renderJourney({ services, preloadedState, route: null });
  await act(async () => {
    await store.dispatch(refreshBookings());
    navigation.navigate('BookingConfirmation', { bookingId: BOOKING_ID });
  });
}

it('adds a booking from the Parking tab to the journey that it covers', async () => {
  await renderConfirmation(buildBooking({ entryAt: '2027-01-12T11:45:00+13:00' }));

  expect(await screen.findByText('Leave by 10:55, 25 min earlier')).toBeOnTheScreen();
});

it('leaves the journey alone for a booking on other dates', async () => {
  await renderConfirmation(buildBooking());

  expect(await screen.findByText('Receipt on its way')).toBeOnTheScreen();
});
