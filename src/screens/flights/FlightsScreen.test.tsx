import { act, screen } from '@testing-library/react-native';

import { buildFlight, buildFlightBoard, buildFlightDetail } from '../../../test/builders/flight';
import { createTestServices } from '../../../test/createTestServices';
import { NETWORK_ERROR } from '../../../test/FakeHttpServer';
import { renderApp } from '../../../test/renderApp';
import { describeLocation } from '../../domain/flights/flightText';
import { selectCodeshare } from '../../store/trips/tripsSelectors';

// Each render of a row calls describeLocation once, so its calls count the renders.
jest.mock('../../domain/flights/flightText', () => {
  const actualModule = jest.requireActual('../../domain/flights/flightText');
  return { ...actualModule, describeLocation: jest.fn(actualModule.describeLocation) };
});

const FLIGHTS = [
  buildFlight({
    flightIata: 'QF140',
    airlineName: 'Qantas',
    scheduled: '2027-01-12T06:10:00+13:00',
  }),
  buildFlight({ codeshareIatas: ['SQ4281'] }),
  buildFlight({
    flightIata: 'NZ6',
    otherAirportCity: 'Los Angeles',
    scheduled: '2027-01-12T20:15:00+13:00',
  }),
  buildFlight({ flightIata: 'FJ413', direction: 'arrival', otherAirportCity: 'Nadi' }),
  buildFlight({ flightIata: 'NZ401', scheduled: '2027-01-13T06:30:00+13:00' }),
];
const REGATED_NZ101 = buildFlight({ gate: '15', updatedAt: '2027-01-12T09:42:00+13:00' });

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

function advanceTime(milliseconds) {
  return act(() => jest.advanceTimersByTimeAsync(milliseconds));
}

function serveBoards(services, { flights = FLIGHTS, ...overrides } = {}) {
  services.http.on('GET /flights', ({ params: { direction, date } }) =>
    buildFlightBoard({
      direction,
      date,
      flights: flights.filter(flight => flight.id.endsWith(`${date}-${direction}`)),
      ...overrides,
    }),
  );
}

async function renderFlights(prepareServices = serveBoards) {
  const services = createTestServices();
  prepareServices(services);
  const result = await renderApp({ services, tab: 'Flights' });
  await advanceTime(100);
  return result;
}

function listFlightNumbers() {
  return screen
    .queryAllByRole('button', { name: /^\w+\d (to|from) / })
    .map(row => row.props.accessibilityLabel.split(' ')[0]);
}

async function press(user, role, name) {
  await user.press(screen.getByRole(role, { name }));
  await advanceTime(100);
}

function search(user, text) {
  return user.paste(screen.getByLabelText('Search flights'), text);
}

describe('the board', () => {
  it('opens at the current time', async () => {
    await renderFlights();

    expect(listFlightNumbers()).toEqual(['NZ101', 'NZ6']);
  });

  it('reveals earlier flights on request', async () => {
    const { user } = await renderFlights();

    await press(user, 'button', 'Earlier flights');

    expect(listFlightNumbers().sort()).toEqual(['NZ101', 'NZ6', 'QF140']);
  });

  it.each([
    ['Arrivals', ['FJ413']],
    ['Tomorrow', ['NZ401']],
  ])('shows %s in one press', async (name, expected) => {
    const { user } = await renderFlights();

    await press(user, 'radio', name);

    expect(listFlightNumbers()).toEqual(expected);
  });

  it('moves on to the new day after midnight', async () => {
    const { services } = await renderFlights();

    services.clock.set('2027-01-13T00:01:00+13:00');
    await advanceTime(1000);
    await advanceTime(100);

    expect(listFlightNumbers()).toEqual(['NZ401']);
  });

  it('says when the schedule is not available yet', async () => {
    await renderFlights(services =>
      serveBoards(services, { flights: [], isScheduleAvailable: false }),
    );

    expect(screen.getByRole('heading', { name: 'Schedule not available yet' })).toBeVisible();
  });

  it('loads on Retry after a failure', async () => {
    const { services, user } = await renderFlights(({ http }) =>
      http.on('GET /flights', NETWORK_ERROR),
    );
    serveBoards(services);

    await press(user, 'button', 'Retry');

    expect(listFlightNumbers()).toEqual(['NZ101', 'NZ6']);
  });

  it('shows the banner when the feed is stale behind a healthy server', async () => {
    await renderFlights(services =>
      serveBoards(services, { feedUpdatedAt: '2027-01-12T09:12:00+13:00' }),
    );

    expect(screen.getByText('Times may have changed. Last updated 09:12')).toBeVisible();
  });
});

describe('stale cached flights', () => {
  async function returnAfterTenMinutes(prepareServices) {
    const { services } = await renderFlights();
    await act(async () => services.appState.isInForeground.set(false));
    services.clock.set('2027-01-12T09:51:00+13:00');
    await advanceTime(1000);
    prepareServices(services);
    await act(async () => services.appState.isInForeground.set(true));
    await advanceTime(100);
  }

  const stallBoards = ({ http }) => http.on('GET /flights', () => new Promise(() => {}));

  it('show their age in the header while the refresh is pending', async () => {
    await returnAfterTenMinutes(stallBoards);

    expect(screen.getByText('last updated 09:41')).toBeVisible();
  });

  it('show no banner while the refresh is pending', async () => {
    await returnAfterTenMinutes(stallBoards);

    expect(screen.queryByRole('button', { name: 'Retry' })).toBeNull();
  });

  it('show the banner once the refresh fails', async () => {
    await returnAfterTenMinutes(({ http }) => http.on('GET /flights', NETWORK_ERROR));

    expect(screen.getByText('Times may have changed. Last updated 09:41')).toBeVisible();
  });
});

describe('search', () => {
  it('includes earlier flights, offline', async () => {
    const { services, user } = await renderFlights();
    await act(async () => services.connectivity.isOnline.set(false));

    await search(user, 'qantas');

    expect(listFlightNumbers()).toEqual(['QF140']);
  });

  it('shows the codeshare number that matched', async () => {
    const { user } = await renderFlights();

    await search(user, 'sq 4281');

    expect(screen.getByText('Also sold as SQ4281')).toBeVisible();
  });

  it('remembers the codeshare number of an opened match', async () => {
    const { store, user } = await renderFlights();
    await search(user, 'sq 4281');

    await press(user, 'button', /^NZ101 to Sydney/);

    expect(selectCodeshare(store.getState(), 'NZ101-2027-01-12-departure')).toBe('SQ4281');
  });

  it('re-renders no row for a keystroke that keeps the result', async () => {
    const { user } = await renderFlights();
    await search(user, 'syd');
    describeLocation.mockClear();

    await search(user, 'sydn');

    expect(describeLocation).not.toHaveBeenCalled();
  });

  it('leads to the board that has a match', async () => {
    const { user } = await renderFlights();
    await search(user, 'nadi');

    await press(user, 'button', /Arrivals today/);

    expect(listFlightNumbers()).toEqual(['FJ413']);
  });
});

describe('updates', () => {
  it('refreshes after 60 seconds', async () => {
    const { services } = await renderFlights();
    serveBoards(services, { flights: [REGATED_NZ101] });

    await advanceTime(60_000);

    expect(screen.getByText('Intl · Gate 15')).toBeVisible();
  });

  it('does not refresh in the background', async () => {
    const { services } = await renderFlights();
    await act(async () => services.appState.isInForeground.set(false));
    services.http.requests.length = 0;

    await advanceTime(120_000);

    expect(services.http.getRequests('GET /flights')).toEqual([]);
  });

  it('refreshes when the event stream reconnects', async () => {
    const { services } = await renderFlights();
    serveBoards(services, { flights: [REGATED_NZ101] });

    await act(async () => services.eventStream.emitOpen());
    await advanceTime(100);

    expect(screen.getByText('Intl · Gate 15')).toBeVisible();
  });

  it('re-renders one row for one changed flight', async () => {
    const { services } = await renderFlights();
    describeLocation.mockClear();

    await act(async () =>
      services.eventStream.emitEvent('flight', buildFlightDetail(REGATED_NZ101)),
    );

    expect(describeLocation.mock.calls).toEqual([[REGATED_NZ101]]);
  });

  it('re-renders no row for an unchanged board', async () => {
    await renderFlights();
    describeLocation.mockClear();

    await advanceTime(60_000);

    expect(describeLocation).not.toHaveBeenCalled();
  });
});

it('stops loading when the device is offline with nothing saved', async () => {
  const services = createTestServices();
  services.connectivity.isOnline.set(false);

  await renderApp({ services, tab: 'Flights' });

  expect(await screen.findByText('We couldn’t load flights')).toBeOnTheScreen();
});
