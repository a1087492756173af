import { expect, test } from './fixtures';

const NZ101_ID = 'NZ101-2027-01-12-departure';
const FLIGHT_ROW_NAME = /^\w+\d (to|from) .+, scheduled /;

/** Searches for `text`, and returns the one row that matches. */
async function findFlightRow(app, text) {
  await app.openTab('Flights');
  await app.page.getByRole('searchbox', { name: 'Search flights' }).fill(text);
  const row = app.page.getByRole('button', { name: FLIGHT_ROW_NAME });
  await expect(row).toHaveCount(1);
  return row;
}

test('a searched and followed flight appears on Home', async ({ app, page }) => {
  await app.open();
  const row = await findFlightRow(app, 'nz 0101');
  await expect(row).toContainText('NZ101');

  await row.click();
  await page.getByRole('switch', { name: 'Follow this flight' }).click();
  await page.getByRole('button', { name: 'Back', exact: true }).click();
  await app.openTab('Home');

  await expect(page.getByText('NZ101 to Sydney', { exact: true })).toBeVisible();
});

test('an offline launch shows cached flights with the banner', async ({ app, page }) => {
  await app.open();
  await findFlightRow(app, 'NZ101');
  await app.goOffline();

  await app.restart();
  await app.openTab('Flights');

  await expect(page.getByRole('button', { name: FLIGHT_ROW_NAME }).first()).toBeVisible();
  await expect(page.getByText(/^You’re offline\. Last updated 09:4\d$/)).toBeVisible();
});

for (const mode of ['down', 'slow']) {
  test(`a feed that is ${mode} keeps its flights and shows the banner`, async ({
    app,
    page,
    server,
  }) => {
    await server.api.put('/dev/feed', { mode });
    await app.open();
    await app.setTime('2027-01-12T09:55:00+13:00');

    const row = await findFlightRow(app, 'NZ101');

    await expect(row).toContainText('NZ101');
    await expect(page.getByText(/^Times may have changed\. Last updated 09:4\d$/)).toBeVisible();
  });
}

test('a change in the feed reaches the board through the event stream', async ({
  app,
  page,
  server,
}) => {
  const streamResponse = page.waitForResponse('**/events');
  await app.open();
  await streamResponse;
  const row = await findFlightRow(app, 'NZ101');
  await expect(row).toContainText('On time');
  await page.route('**/flights**', route => route.abort());

  await server.api.patch(`/dev/flights/${NZ101_ID}`, { delayMinutes: 30, gate: '15' });

  await expect(row).toHaveAccessibleName(/estimated 14:30, Delayed, .+ Gate 15$/);
});

test.describe('on a device in Los Angeles', () => {
  test.use({ timezoneId: 'America/Los_Angeles' });

  test('a codeshare number finds its flight in Auckland time', async ({ app, page }) => {
    await app.open();

    const row = await findFlightRow(app, 'sq4281');

    await expect(row).toHaveAccessibleName(
      /^NZ101 to Sydney, .+ scheduled 14:00, .+ Also sold as SQ4281$/,
    );
    await expect(page.getByText('Auckland time', { exact: true })).toBeVisible();
  });
});

test('the board keeps its scroll position under an opened flight', async ({ app, page }) => {
  await app.open();
  await app.openTab('Flights');
  await page.getByRole('button', { name: FLIGHT_ROW_NAME }).first().hover();
  const row = page.getByRole('button', { name: /^NZ5133 to Tauranga/ });
  await page.mouse.wheel(0, 1500);

  await row.click();
  await page.getByRole('button', { name: 'Back', exact: true }).click();

  await expect(row).toBeInViewport();
});
