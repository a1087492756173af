import { expect, test, type AppDriver } from './fixtures';
import { createMember, signInMember, signInNewMember, submitSignInForm } from './support/accounts';
import { pressExactButton } from './support/buttons';
import { editStepMinutes, FJ413_ID, getStepRow, NZ101_ID, planJourney } from './support/journeys';

const NZ6_ID = 'NZ6-2027-01-12-departure';

function getFollowSwitch({ page }: AppDriver) {
  return page.getByRole('switch', { name: 'Follow this flight' });
}

async function toggleFollow(app: AppDriver, flightId: string) {
  await app.navigate('FlightDetail', { flightId });
  await getFollowSwitch(app).click();
  await pressExactButton(app.page, 'Back');
}

function listFollowedIds({ page }: AppDriver) {
  return page.evaluate(() =>
    Object.keys(window.godwitPreview.runtime.store.getState().trips.follows).sort(),
  );
}

async function waitUntilUploaded({ page }: AppDriver) {
  await page.waitForFunction(() => {
    const { hasMerged, queue } = window.godwitPreview.runtime.store.getState().sync;
    return hasMerged && queue.length === 0;
  });
}

async function listAccountTrips(server, headers) {
  const { follows } = (await server.api.get('/follows', { headers })).data;
  const { itineraries } = (await server.api.get('/itineraries', { headers })).data;
  return {
    followedIds: follows.map(follow => follow.flightId).sort(),
    plannedIds: itineraries.map(itinerary => itinerary.flightId),
  };
}

test('Rewards prompts a guest to sign in, and local follows then merge', async ({
  app,
  page,
  server,
}) => {
  const credentials = await createMember(server);
  const { data: session } = await server.api.post('/auth/login', credentials);
  const headers = { Authorization: `Bearer ${session.accessToken}` };
  await server.api.put(`/follows/${FJ413_ID}`, {}, { headers });
  await app.open();
  await toggleFollow(app, NZ101_ID);

  await app.openTab('Rewards');
  await expect(page.getByText('Sign in for points and privileges')).toBeVisible();
  await pressExactButton(app.page, 'Sign in');
  await submitSignInForm(app, credentials);

  await expect(page.getByRole('button', { name: 'Convert points' })).toBeVisible();
  await expect.poll(() => listFollowedIds(app)).toEqual([FJ413_ID, NZ101_ID]);
  expect((await listAccountTrips(server, headers)).followedIds).toEqual([FJ413_ID, NZ101_ID]);
  await app.openTab('Home');
  await expect(page.getByRole('button', { name: /Nadi/ })).toBeVisible();
});

test('a merge whose response is lost is retried without loss or duplicates', async ({
  app,
  page,
  server,
}) => {
  await app.open();
  await toggleFollow(app, FJ413_ID);
  await planJourney(app);
  let mergeCount = 0;
  await page.route('**/follows/merge', async route => {
    mergeCount += 1;
    const response = await route.fetch();
    await (mergeCount === 1 ? route.abort() : route.fulfill({ response }));
  });

  const { headers } = await signInNewMember(app, server);
  await waitUntilUploaded(app);

  expect(mergeCount).toBe(2);
  expect(await listFollowedIds(app)).toEqual([FJ413_ID, NZ101_ID]);
  expect(await listAccountTrips(server, headers)).toEqual({
    followedIds: [FJ413_ID, NZ101_ID],
    plannedIds: [NZ101_ID],
  });
});

test('two phones converge after offline edits, and an unfollow stays removed', async ({
  app,
  secondApp,
  server,
}) => {
  await app.open();
  const { email, password, headers } = await signInNewMember(app, server);
  await toggleFollow(app, FJ413_ID);
  await planJourney(app);
  await waitUntilUploaded(app);
  await secondApp.open();
  await signInMember(secondApp, server, { email, password });
  await secondApp.navigate('FlightDetail', { flightId: FJ413_ID });
  await expect(getFollowSwitch(secondApp)).toBeChecked();
  await app.navigate('FlightDetail', { flightId: NZ6_ID });
  await expect(getFollowSwitch(app)).toBeVisible();

  await app.goOffline();
  await secondApp.goOffline();
  await toggleFollow(secondApp, FJ413_ID);
  await toggleFollow(app, NZ6_ID);
  await editStepMinutes(app.page, 'Drive', 55);
  await app.restart();
  await secondApp.goOnline();
  await waitUntilUploaded(secondApp);
  await app.goOnline();
  await waitUntilUploaded(app);
  await secondApp.restart();

  await expect.poll(() => listFollowedIds(app)).toEqual([NZ101_ID, NZ6_ID]);
  await expect.poll(() => listFollowedIds(secondApp)).toEqual([NZ101_ID, NZ6_ID]);
  expect((await listAccountTrips(server, headers)).followedIds).toEqual([NZ101_ID, NZ6_ID]);
  await secondApp.navigate('Journey', { flightId: NZ101_ID });
  await expect(getStepRow(secondApp.page, 'Drive')).toHaveAccessibleName(/, 55 min, /);
});
