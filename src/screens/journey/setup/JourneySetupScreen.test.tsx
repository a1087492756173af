import { act, screen } from '@testing-library/react-native';

import { buildFlightDetail } from '../../../../test/builders/flight';
import { buildItinerary } from '../../../../test/builders/journey';
import { createDeferred } from '../../../../test/createDeferred';
import {
  buildTravelTime,
  createJourneyServices,
  QUEEN_STREET,
} from '../../../../test/createJourneyServices';
import { buildProblem, NETWORK_ERROR } from '../../../../test/FakeHttpServer';
import { renderApp } from '../../../../test/renderApp';
import { renderJourney } from '../../../../test/renderJourney';
import { settingsRemembered } from '../../../store/trips/tripsSlice';

const getButton = name => screen.getByRole('button', { name });

function renderSetup(options = {}) {
  return renderJourney({ itinerary: null, route: 'JourneySetup', ...options });
}

async function typeAddress(user, text = '12 queen st') {
  await user.paste(screen.getByLabelText('Start address'), text);
}

it('previews leave-by from the current location', async () => {
  const { user } = await renderSetup();

  await user.press(getButton('Use current location'));

  expect(await screen.findByText('11:20')).toBeOnTheScreen();
});

it('requires an address when location is denied', async () => {
  const { user, services } = await renderSetup();
  services.location.result.set({ status: 'denied' });

  await user.press(getButton('Use current location'));
  await user.press(getButton('Save journey'));

  expect(screen.getByText('Enter your start address.')).toBeOnTheScreen();
});

it('asks an unanswered bag question, then completes the save', async () => {
  const { user, getItinerary } = await renderSetup();
  await typeAddress(user);
  await user.press(await screen.findByRole('button', { name: /12 Queen Street/ }));

  await user.press(getButton('Save journey'));
  await user.press(getButton('Yes, I’m checking a bag'));

  expect(getItinerary()).toMatchObject({ state: 'active', hasCheckedBag: true });
});

it('accepts typed text that matches one address', async () => {
  const { user, getItinerary } = await renderSetup();
  await user.press(screen.getByRole('radio', { name: 'No' }));

  await typeAddress(user);
  await user.press(getButton('Save journey'));

  expect(getItinerary().startLabel).toBe('12 Queen Street, Auckland Central, Auckland');
});

it('does not guess between addresses in two suburbs', async () => {
  const { user, services } = await renderSetup();
  const onehunga = { ...QUEEN_STREET, label: '12 Queen Street, Onehunga, Auckland' };
  services.http.on('POST /addresses/search', { addresses: [QUEEN_STREET, onehunga] });

  await typeAddress(user);
  await user.press(getButton('Save journey'));

  expect(screen.getByText('Choose your address from the list.')).toBeOnTheScreen();
});

it('does not prefer an address in another town to the typed street', async () => {
  const { user, services } = await renderSetup();
  const street = { ...QUEEN_STREET, label: 'Queen Street, Waiuku', matchPrecision: 'street' };
  services.http.on('POST /addresses/search', { addresses: [street, QUEEN_STREET] });

  await typeAddress(user, '12 Queen Street Waiuku');
  await user.press(getButton('Save journey'));

  expect(screen.getByText('Choose your address from the list.')).toBeOnTheScreen();
});

it('does not accept the only match when it lacks the typed town', async () => {
  const { user } = await renderSetup();

  await typeAddress(user, '12 Queen Street, Hamilton');
  await user.press(getButton('Save journey'));

  expect(screen.getByText('Choose your address from the list.')).toBeOnTheScreen();
});

it('says so when no address matches the typed text', async () => {
  const { user, services } = await renderSetup();
  services.http.on('POST /addresses/search', { addresses: [] });

  await typeAddress(user, '12 Nowhere Lane');
  await user.press(getButton('Save journey'));

  expect(screen.getByText('We couldn’t find that address.')).toBeOnTheScreen();
});

it('names the day of a bag-drop cut-off before a flight after midnight', async () => {
  await renderSetup({ flight: buildFlightDetail({ scheduled: '2027-01-13T00:30:00+13:00' }) });

  expect(screen.getByText('Closes at Tue 23:00')).toBeOnTheScreen();
});

it('warns about bag drop when it makes leave-by a past time', async () => {
  const itinerary = buildItinerary({ hasCheckedBag: true, shoppingDiningMin: 0 });

  await renderSetup({ itinerary, clockTime: '11:30' });

  expect(screen.getByText(/Bag drop may close before you arrive/)).toBeOnTheScreen();
});

it('says beside the Save button that leave-by has passed', async () => {
  await renderSetup({ itinerary: buildItinerary(), clockTime: '11:30' });

  expect(screen.getByText('time has passed')).toBeOnTheScreen();
});

describe('a start more than 400 km away', () => {
  async function saveDistantStart() {
    const app = await renderSetup();
    app.services.http.on('POST /travel-times', buildProblem(422, 'start_too_far'));
    await app.user.press(screen.getByRole('radio', { name: 'No' }));
    await app.user.press(getButton('Use current location'));
    await app.user.press(getButton('Save journey'));
    return app;
  }

  it('shows the reason', async () => {
    await saveDistantStart();

    expect(screen.getByText(/more than 400 km/)).toBeOnTheScreen();
  });

  it('is not saved', async () => {
    const { getItinerary } = await saveDistantStart();

    expect(getItinerary()).toBeUndefined();
  });
});

describe('a save that is waiting for travel minutes', () => {
  async function startSlowSave() {
    const app = await renderSetup();
    const response = createDeferred();
    app.services.http.on('POST /travel-times', () => response.promise);
    await app.user.press(screen.getByRole('radio', { name: 'No' }));
    await app.user.press(getButton('Use current location'));
    await app.user.press(getButton('Save journey'));
    return { ...app, sendResponse: () => act(async () => response.resolve(buildTravelTime())) };
  }

  it('does not store a bag answer that the user has since changed', async () => {
    const { user, sendResponse, getItinerary } = await startSlowSave();

    await user.press(screen.getByRole('radio', { name: 'Yes' }));
    await sendResponse();

    expect(getItinerary()).toBeUndefined();
  });

  it('stores nothing after the user has discarded the form', async () => {
    const { user, sendResponse, getItinerary } = await startSlowSave();

    await user.press(getButton('Back'));
    await user.press(getButton('Discard changes'));
    await sendResponse();

    expect(getItinerary()).toBeUndefined();
  });

  it('completes when the minutes arrive', async () => {
    const { sendResponse, getItinerary } = await startSlowSave();

    await sendResponse();

    expect(getItinerary()?.state).toBe('active');
  });
});

it('keeps an address that was typed while the position was being found', async () => {
  const { user, services } = await renderSetup();
  const position = createDeferred();
  jest.spyOn(services.location, 'getCurrentLocation').mockReturnValue(position.promise);
  await user.press(getButton('Use current location'));

  await typeAddress(user, '7 Beach Road');
  await act(async () =>
    position.resolve({ status: 'found', coordinates: { lat: -36.9, lng: 174.8 } }),
  );

  expect(screen.getByLabelText('Start address')).toHaveDisplayValue('7 Beach Road');
});

it('asks for travel minutes while offline, then completes the save', async () => {
  const { user, services, getItinerary } = await renderSetup();
  await act(async () => services.connectivity.isOnline.set(false));
  await user.press(screen.getByRole('radio', { name: 'No' }));
  await typeAddress(user, '7 Beach Road');

  await user.press(getButton('Save journey'));
  await user.paste(screen.getByLabelText('Minutes'), '50');
  await user.press(getButton('Save minutes'));

  expect(getItinerary().leaveBy).toBe('2027-01-11T22:10:00.000Z');
});

describe('after an earlier journey', () => {
  beforeEach(async () => {
    const { store, navigation } = await renderSetup({ route: null });
    await act(async () => store.dispatch(settingsRemembered(buildItinerary({ mode: 'transit' }))));
    await act(async () =>
      navigation.navigate('JourneySetup', { flightId: buildFlightDetail().id }),
    );
  });

  it('starts from the remembered address', () => {
    expect(screen.getByText('12 Queen Street')).toBeOnTheScreen();
  });

  it('selects the remembered mode', () => {
    expect(screen.getByRole('radio', { name: 'Public transport' })).toBeChecked();
  });
});

it('asks before discarding changes', async () => {
  const { user } = await renderSetup();
  await typeAddress(user);

  await user.press(getButton('Back'));

  expect(screen.getByRole('heading', { name: 'Leave without saving?' })).toBeOnTheScreen();
});

it('refuses to plan for a flight that has departed', async () => {
  await renderSetup({ flight: buildFlightDetail({ status: 'active' }) });

  expect(screen.getByRole('heading', { name: 'This flight has already flown' })).toBeOnTheScreen();
});

it('recovers when a flight that failed to load is retried', async () => {
  const flight = buildFlightDetail();
  const services = createJourneyServices();
  services.http.on(`GET /flights/${flight.id}`, NETWORK_ERROR);
  const { user } = await renderApp({
    services,
    route: 'JourneySetup',
    params: { flightId: flight.id },
  });
  const retryButton = await screen.findByRole('button', { name: 'Retry' });
  services.http.on(`GET /flights/${flight.id}`, flight);

  await user.press(retryButton);

  expect(await screen.findByRole('button', { name: 'Save journey' })).toBeOnTheScreen();
});
