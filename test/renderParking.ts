import { screen } from '@testing-library/react-native';

import { buildQuote, PARKING_CATALOGUE } from './builders/parking';
import { buildSignedInState } from './builders/user';
import { createTestServices } from './createTestServices';
import { renderApp } from './renderApp';

/** Renders the app for a member with `bookings`. `responses` maps a route to its response. */
export async function renderParking({
  bookings = [],
  responses = {},
  member = {},
  services = createTestServices(),
  ...options
} = {}) {
  const { http } = services;
  http.on('GET /parking/products', PARKING_CATALOGUE);
  http.on('POST /parking/quotes', buildQuote());
  http.on('GET /bookings', { bookings });
  for (const [route, response] of Object.entries(responses)) http.on(route, response);

  const parking = {
    catalogue: null,
    bookingsById: Object.fromEntries(bookings.map(booking => [booking.id, booking])),
    bookingsFetchedAt: null,
    listRequestId: null,
  };
  const preloadedState = member ? { ...buildSignedInState(member), parking } : undefined;
  const app = await renderApp({ services, preloadedState, ...options });

  return {
    ...app,
    http,
    async pressButton(name) {
      await app.user.press(await screen.findByRole('button', { name, disabled: false }));
    },
  };
}
