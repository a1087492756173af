import { act, screen } from '@testing-library/react-native';

import { buildDailyHours, buildOutlet } from '../../../test/builders/outlet';
import { buildOffer } from '../../../test/builders/rewards';
import { buildSignedInState } from '../../../test/builders/user';
import { createTestServices } from '../../../test/createTestServices';
import { renderApp } from '../../../test/renderApp';

const OUTLETS = [
  buildOutlet({
    name: 'Early Bird',
    specialty: 'Bakery',
    hours: buildDailyHours('04:00', '10:00'),
  }),
  buildOutlet(),
  buildOutlet({ name: 'Lantern', specialty: 'Noodles', hours: buildDailyHours('11:00', '02:00') }),
];

function renderExplore({ serviceOverrides, ...options } = {}) {
  const services = { ...createTestServices(), ...serviceOverrides };
  services.http.on('GET /outlets', { outlets: OUTLETS });
  services.http.on('GET /offers', { offers: [buildOffer()] });
  return renderApp({ services, tab: 'Explore', ...options });
}

describe('Explore', () => {
  it.each([/^Early Bird, .*Closes 10:00$/, /^Lantern, .*Opens 11:00$/])('lists %s', async name => {
    await renderExplore();

    expect(await screen.findByRole('button', { name })).toBeOnTheScreen();
  });

  it('hides closed outlets with Open now', async () => {
    const { user } = await renderExplore();
    await screen.findByText('Lantern');

    await user.press(screen.getByRole('checkbox', { name: 'Open now' }));

    expect(screen.queryByText('Lantern')).toBeNull();
  });

  it('restores the list from a search with no results', async () => {
    const { user } = await renderExplore();
    await user.paste(screen.getByLabelText('Search outlets'), 'snowboards');

    await user.press(await screen.findByRole('button', { name: 'Clear filters' }));

    expect(await screen.findByText('Harbour Roast')).toBeOnTheScreen();
  });

  it('shows the age of the outlets when offline', async () => {
    const { services } = await renderExplore();
    await screen.findByText('Harbour Roast');

    await act(async () => services.connectivity.isOnline.set(false));

    expect(screen.getByText('You’re offline. Last updated 09:41')).toBeOnTheScreen();
  });

  it('shows the outlet of a pressed pin', async () => {
    const { user } = await renderExplore();
    await user.press(await screen.findByRole('button', { name: 'Show map' }));

    await user.press(screen.getByRole('button', { name: 'Pin for Lantern' }));

    expect(screen.getByRole('button', { name: /^Lantern, / })).toBeOnTheScreen();
  });

  it('has no map view in a build without a map key', async () => {
    await renderExplore({ serviceOverrides: { PinMap: null } });
    await screen.findByText('Harbour Roast');

    expect(screen.queryByRole('button', { name: 'Show map' })).toBeNull();
  });
});

describe('Outlet detail', () => {
  const detailRoute = { route: 'OutletDetail', params: { outletId: 'harbour-roast' } };

  it('shows a member the outlet’s offer', async () => {
    await renderExplore({ ...detailRoute, preloadedState: buildSignedInState() });

    expect(await screen.findByText('On any hot drink.')).toBeOnTheScreen();
  });

  it('describes the location in a build without a map key', async () => {
    await renderExplore({ ...detailRoute, serviceOverrides: { PinMap: null } });

    expect(await screen.findByText('Level 1, on the left')).toBeOnTheScreen();
  });

  it('asks for a flight before adding time', async () => {
    const { user } = await renderExplore(detailRoute);

    await user.press(await screen.findByRole('button', { name: 'Add time to itinerary' }));

    expect(await screen.findByRole('button', { name: 'Find my flight' })).toBeOnTheScreen();
  });

  it('explains an archived outlet', async () => {
    await renderExplore({ route: 'OutletDetail', params: { outletId: 'archived' } });

    expect(await screen.findByText('No longer listed')).toBeOnTheScreen();
  });
});
