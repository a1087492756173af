import { act, screen } from '@testing-library/react-native';

import { buildFlightDetail } from '../../../test/builders/flight';
import { buildArrival, buildItinerary, parseTime } from '../../../test/builders/journey';
import { buildTravelTime, createJourneyServices } from '../../../test/createJourneyServices';
import { buildProblem } from '../../../test/FakeHttpServer';
import { renderJourney } from '../../../test/renderJourney';
import { markStepDone } from '../../domain/journey';
import { codeshareChosen } from '../../store/trips/tripsSlice';

const getButton = name => screen.getByRole('button', { name });

async function enterMinutes(user, text) {
  await user.paste(screen.getByLabelText('Minutes'), text);
}

it('shows the codeshare number that the user searched for beside the operating number', async () => {
  const flight = buildFlightDetail({ codeshareIatas: ['SQ4281'] });
  const { store } = await renderJourney({ flight });

  await act(async () =>
    store.dispatch(codeshareChosen({ flightId: flight.id, codeshareIata: 'SQ4281' })),
  );

  expect(screen.getByText(/^NZ101 \/ SQ4281 · Sydney · 14:00/)).toBeOnTheScreen();
});

describe('the timeline', () => {
  it("gives each step's time, minutes and source", async () => {
    await renderJourney();

    expect(getButton('Drive, 11:20, 40 min, Live traffic')).toBeOnTheScreen();
  });

  it('flags a screening wait older than 30 minutes', async () => {
    await renderJourney({ clockTime: '10:09' });

    expect(getButton('Security, 12:05, 20 min, Estimate, from 09:38')).toBeOnTheScreen();
  });

  it('flags heavy traffic', async () => {
    const services = createJourneyServices();
    services.http.on('POST /travel-times', buildTravelTime({ isHeavyTraffic: true }));

    await renderJourney({ services });

    expect(getButton('Drive, 11:20, 40 min, Heavy traffic, live')).toBeOnTheScreen();
  });

  it('flags an approximate start', async () => {
    const itinerary = buildItinerary({ startLabel: 'Titirangi', startPrecision: 'suburb' });

    await renderJourney({ itinerary });

    expect(screen.getByText('Titirangi · approximate')).toBeOnTheScreen();
  });

  it('gives a draft no leave-by time, because its bag question is unanswered', async () => {
    await renderJourney({ itinerary: buildItinerary({ state: 'draft', hasCheckedBag: null }) });

    expect(getButton('Leave home, 12 Queen Street')).toBeOnTheScreen();
  });

  it('warns that public transport may not run overnight', async () => {
    const flight = buildFlightDetail({ scheduled: '2027-01-13T06:10:00+13:00' });

    await renderJourney({ flight, itinerary: buildItinerary({ flight, mode: 'transit' }) });

    expect(screen.getByText(/Few buses and trains run at this hour/)).toBeOnTheScreen();
  });

  it('has no overnight warning for public transport by day', async () => {
    await renderJourney({ itinerary: buildItinerary({ mode: 'transit' }) });

    expect(screen.queryByText(/Few buses and trains/)).toBeNull();
  });

  it('names bag drop as the deadline of a delayed flight', async () => {
    const flight = buildFlightDetail({ estimated: parseTime('15:00').toISOString() });

    await renderJourney({ flight, itinerary: buildItinerary({ hasCheckedBag: true }) });

    expect(screen.getByText('To drop your bag by 12:30')).toBeOnTheScreen();
  });
});

describe('editing', () => {
  it('previews the effect of new minutes on leave-by', async () => {
    const { user } = await renderJourney();
    await user.press(getButton(/^Security/));

    await enterMinutes(user, '35');

    expect(screen.getByText('Leave by 11:05, 15 min earlier')).toBeOnTheScreen();
  });

  it.each(['', '2.5', '721'])('rejects "%s" minutes', async text => {
    const { user } = await renderJourney();
    await user.press(getButton(/^Security/));

    await enterMinutes(user, text);
    await user.press(getButton('Save minutes'));

    expect(screen.getByText('Enter whole minutes from 0 to 720.')).toBeOnTheScreen();
  });

  it('keeps a step live when it is saved unchanged', async () => {
    const { user } = await renderJourney();

    await user.press(getButton(/^Drive/));
    await user.press(getButton('Save minutes'));

    expect(getButton('Drive, 11:20, 40 min, Live traffic')).toBeOnTheScreen();
  });

  it('returns an edited step to live data', async () => {
    const { user } = await renderJourney({
      itinerary: buildItinerary({ stepMinutes: { screening: 35 } }),
    });

    await user.press(getButton(/^Security/));
    await user.press(getButton(/Use live time/));

    expect(getButton('Security, 12:05, 20 min, Live wait')).toBeOnTheScreen();
  });

  it('changes the bag answer', async () => {
    const { user } = await renderJourney();

    await user.press(getButton(/^Check-in/));
    await user.press(getButton(/I’m checking a bag/));

    expect(getButton(/^Bag drop, 11:50, 15 min/)).toBeOnTheScreen();
  });

  it('adds a named step', async () => {
    const { user } = await renderJourney();

    await user.press(getButton('Add other step'));
    await user.paste(screen.getByLabelText('What is it?'), ' Petrol ');
    await user.press(getButton('Add step'));

    expect(getButton('Petrol, 11:10, 10 min, Your choice')).toBeOnTheScreen();
  });

  it('adds parking time without a booking', async () => {
    const { user } = await renderJourney();

    await user.press(getButton('Add parking'));
    await user.press(getButton('Add parking time'));

    expect(getButton('Parking, 11:45, 15 min, Your choice')).toBeOnTheScreen();
  });

  it('removes shopping and dining', async () => {
    const { user } = await renderJourney();

    await user.press(getButton(/^Shopping and dining/));
    await user.press(getButton('Remove step'));

    expect(getButton(/^Leave home, 11:50/)).toBeOnTheScreen();
  });

  it('keeps the journey until its deletion is confirmed', async () => {
    const { user, getItinerary } = await renderJourney();
    await user.press(getButton('Journey options'));

    await user.press(getButton('Delete journey'));

    expect(getItinerary()).toBeDefined();
  });

  it('deletes the journey after confirmation', async () => {
    const { user, getItinerary } = await renderJourney();
    await user.press(getButton('Journey options'));
    await user.press(getButton('Delete journey'));

    await user.press(getButton('Delete journey'));

    expect(getItinerary()).toBeUndefined();
  });
});

describe('states', () => {
  it.each([
    ['cancelled', { status: 'cancelled' }, 'Flight cancelled'],
    ['departed', { status: 'active' }, /This flight has left Auckland/],
    ['expired', { status: 'landed', actual: '2027-01-11T09:00:00+13:00' }, 'This trip has ended'],
    ['diverted', buildArrival({ status: 'diverted' }), 'Flight diverted'],
  ])('explains a journey that is %s', async (_, overrides, expectedText) => {
    await renderJourney({ flight: buildFlightDetail(overrides) });

    expect(screen.getByText(expectedText)).toBeOnTheScreen();
  });

  it('gives the scheduled time of a flight that was delayed and then cancelled', async () => {
    const estimated = parseTime('15:00').toISOString();

    await renderJourney({ flight: buildFlightDetail({ status: 'cancelled', estimated }) });

    expect(screen.getByText(/^NZ101 · Sydney · 14:00/)).toBeOnTheScreen();
  });

  it('continues a draft in Journey Setup', async () => {
    const itinerary = buildItinerary({ state: 'draft' });
    const { user, navigation } = await renderJourney({ itinerary });

    await user.press(getButton('Finish planning'));

    expect(navigation.getCurrentRoute()?.name).toBe('JourneySetup');
  });

  it('says so when the server has no such flight', async () => {
    const services = createJourneyServices();
    services.http.on(
      `GET /flights/${buildFlightDetail().id}`,
      buildProblem(404, 'flight_not_found'),
    );

    await renderJourney({ services });

    expect(screen.getByRole('heading', { name: 'We can’t find that flight' })).toBeOnTheScreen();
  });

  it('offers to plan when the journey has been deleted', async () => {
    await renderJourney({ itinerary: null });

    expect(screen.getByRole('heading', { name: 'No journey for this flight' })).toBeOnTheScreen();
  });
});

describe('progress', () => {
  it('shows the current step after leaving, even offline', async () => {
    const { user, services } = await renderJourney({ clockTime: '11:20' });
    await act(async () => services.connectivity.isOnline.set(false));

    await user.press(getButton('I’ve left'));

    expect(screen.getByText('now: Drive')).toBeOnTheScreen();
  });

  it('shortens dining when the offer is accepted', async () => {
    const itinerary = markStepDone(buildItinerary(), 'screening', parseTime('12:55'));
    const { user } = await renderJourney({ itinerary, clockTime: '12:55' });

    await user.press(getButton('Shorten'));

    expect(getButton(/^Shopping and dining, 12:55, 15 min/)).toBeOnTheScreen();
  });

  it('says when the plan no longer fits', async () => {
    const itinerary = markStepDone(buildItinerary(), 'screening', parseTime('12:55'));

    await renderJourney({ itinerary, clockTime: '13:15' });

    expect(screen.getByText(/Your plan no longer fits/)).toBeOnTheScreen();
  });

  it('undoes the last mark', async () => {
    const itinerary = markStepDone(buildItinerary(), 'screening', parseTime('12:20'));
    const { user } = await renderJourney({ itinerary, clockTime: '12:20' });

    await user.press(getButton('Undo last step'));

    expect(getButton('I’m through security')).toBeOnTheScreen();
  });
});
