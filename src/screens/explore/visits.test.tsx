import { act, screen } from '@testing-library/react-native';

import { buildFlightDetail } from '../../../test/builders/flight';
import { buildArrival, buildItinerary, parseTime } from '../../../test/builders/journey';
import { buildOutlet } from '../../../test/builders/outlet';
import { createJourneyServices } from '../../../test/createJourneyServices';
import { renderJourney } from '../../../test/renderJourney';
import { saveItinerary } from '../../store/trips/tripsThunks';

const OUTLETS = [
  buildOutlet(),
  buildOutlet({ name: 'Tide Table', visitMinutes: 45 }),
  buildOutlet({ name: 'Red-eye', terminal: 'D' }),
];

/** NZ101 departs at 14:00. The journey leaves at 11:20 and has 30 unassigned minutes. */
function renderTrip(options = {}) {
  const services = createJourneyServices([buildFlightDetail()]);
  services.http.on('GET /outlets', { outlets: OUTLETS });
  return renderJourney({ services, route: null, ...options });
}

function listOutletSteps(itinerary) {
  return itinerary.steps.filter(({ refId }) => refId).map(({ label, minutes }) => [label, minutes]);
}

describe('the day-of assistant', () => {
  it('appears 6 hours before the departure', async () => {
    await renderTrip({ clockTime: '08:00' });

    expect(screen.getByText('On your way to gate 12')).toBeOnTheScreen();
  });

  it('is absent 6 hours and 1 minute before the departure', async () => {
    await renderTrip({ clockTime: '07:59' });

    expect(screen.queryByText('On your way to gate 12')).toBeNull();
  });

  it('appears while an earlier pick-up is on the main card', async () => {
    const arrival = buildFlightDetail(
      buildArrival({ scheduled: parseTime('10:30').toISOString() }),
    );
    const services = createJourneyServices([buildFlightDetail(), arrival]);
    services.http.on('GET /outlets', { outlets: OUTLETS });
    const { store } = await renderJourney({ services, route: null });

    await act(async () => store.dispatch(saveItinerary(buildItinerary({ flight: arrival }))));
    await screen.findByText('While you wait');

    expect(screen.getByText('On your way to gate 12')).toBeOnTheScreen();
  });

  it('adds an outlet with one tap, without a saved journey', async () => {
    const { user, getItinerary } = await renderTrip({ itinerary: null });

    await user.press(screen.getByRole('button', { name: 'Add Harbour Roast' }));

    expect(listOutletSteps(getItinerary())).toEqual([['Harbour Roast', 15]]);
  });

  it('returns the minutes of a removed outlet', async () => {
    const { user } = await renderTrip();
    await user.press(screen.getByRole('button', { name: 'Add Harbour Roast' }));

    await user.press(screen.getByRole('button', { name: 'Remove Harbour Roast' }));

    expect(screen.getByText('30 min free')).toBeOnTheScreen();
  });

  it('says how much earlier a long visit makes the start', async () => {
    await renderTrip();

    expect(screen.getByText('If you leave 15 min earlier')).toBeOnTheScreen();
  });

  it('offers to make time when none was set aside and there is still time to leave earlier', async () => {
    await renderTrip({ itinerary: buildItinerary({ state: 'draft', shoppingDiningMin: 0 }) });

    expect(screen.getByText('No time set aside for a stop')).toBeOnTheScreen();
  });

  it('says when no time is left', async () => {
    await renderTrip({ clockTime: '13:00' });

    expect(screen.getByText('No time left for a stop')).toBeOnTheScreen();
  });
});

it('explains why an outlet in the other terminal cannot be added', async () => {
  const { user, navigation } = await renderTrip();
  await act(async () => navigation.navigate('OutletDetail', { outletId: 'red-eye' }));

  await user.press(screen.getByRole('button', { name: 'Add time to itinerary' }));

  expect(await screen.findByText('This outlet isn’t in your flight’s terminal.')).toBeOnTheScreen();
});

describe('adding an outlet on Journey', () => {
  async function openPicker(options = {}) {
    const app = await renderTrip({ route: 'Journey', ...options });
    await app.user.press(screen.getByRole('button', { name: /Shop or eat/i }));
    await screen.findByText('Tide Table');
    return app;
  }

  it('omits the other terminal’s outlets', async () => {
    await openPicker();

    expect(screen.queryByText('Red-eye')).toBeNull();
  });

  it('shows the effect on leave-by before it saves anything', async () => {
    const { user, getItinerary } = await openPicker();

    await user.press(screen.getByText('Tide Table'));

    expect(screen.getByText('You’ll leave 15 min earlier.')).toBeOnTheScreen();
    expect(listOutletSteps(getItinerary())).toEqual([]);
  });

  it('saves the chosen minutes', async () => {
    const { user, getItinerary } = await openPicker();
    await user.press(screen.getByText('Tide Table'));
    await user.press(screen.getByRole('button', { name: 'Decrease time here' }));

    await user.press(screen.getByRole('button', { name: 'Add 40 min' }));

    expect(listOutletSteps(getItinerary())).toEqual([['Tide Table', 40]]);
  });

  it('warns when the earlier start has already passed', async () => {
    const { user } = await openPicker({ clockTime: '11:15' });

    await user.press(screen.getByText('Tide Table'));

    expect(screen.getByText('This would make you late')).toBeOnTheScreen();
  });
});
