import type { Page } from '@playwright/test';

import { expect, test, type AppDriver } from './fixtures';
import { signInNewMember } from './support/accounts';
import { pressButton } from './support/buttons';
import { chooseStartAddress, FJ413_ID, getStepRow, planJourney } from './support/journeys';

test.beforeEach(async ({ server }) => {
  await server.api.put('/dev/traffic', { fixedMinutes: 30 });
});

/** Opens Flight Detail for the first row that `query` finds, as a user would. */
async function openFlight(app: AppDriver, query: string, board: string): Promise<void> {
  const { page } = app;
  await app.openTab('Flights');
  await page.getByRole('radio', { name: board, exact: true }).click();
  await page.getByRole('searchbox', { name: 'Search flights' }).fill(query);
  await page
    .getByRole('button', { name: /, scheduled / })
    .first()
    .click();
}

async function answerBagQuestion(page: Page, answer: 'Yes' | 'No'): Promise<void> {
  await page.getByRole('radio', { name: answer, exact: true }).click();
}

function expectLeaveBy(page: Page, time: string) {
  return expect(getStepRow(page, 'Leave home')).toHaveAccessibleName(
    new RegExp(`^Leave home, ${time}, `),
  );
}

test('a parent with a bag and long stay keeps to bag drop when the 06:10 is delayed', async ({
  app,
  page,
  server,
}) => {
  await app.setTime('2027-01-12T20:00:00+13:00');
  await app.open();
  await signInNewMember(app, server);
  await openFlight(app, 'qf140', 'Tomorrow');
  await pressButton(page, 'Plan journey');
  await chooseStartAddress(page);
  await answerBagQuestion(page, 'Yes');
  await expect(page.getByText('Wed 03:30')).toBeVisible();
  await pressButton(page, 'Book parking');
  await pressButton(page, 'Continue to payment');
  await pressButton(page, /^Pay \$/);
  await pressButton(page, 'Continue planning');
  await pressButton(page, 'Save journey');
  await expectLeaveBy(page, 'Wed, 03:05');

  await server.api.patch('/dev/flights/QF140-2027-01-13-departure', { delayMinutes: 120 });

  // Bag drop 04:40, less travel 30, transfer 25, bag drop 15 and buffer 15.
  await expectLeaveBy(page, 'Wed, 03:15');
});

test('a commuter plans the next Wellington flight without typing the address again', async ({
  app,
  page,
}) => {
  await app.open();
  await planJourney(app, { flightId: 'NZ405-2027-01-13-departure' });
  await pressButton(page, 'Back');

  await openFlight(app, 'nz405', 'Fri 15 Jan');
  await pressButton(page, 'Plan journey');
  await pressButton(page, 'Save journey');
  await pressButton(page, 'No, carry-on only');

  // Gate time 07:00, less travel 30, screening 10, dining 30, walk 5 and buffer 15.
  await expectLeaveBy(page, 'Fri, 05:30');
});

test('a greeter finds a delayed 23:50 arrival after midnight and plans the pick-up', async ({
  app,
  page,
  server,
}) => {
  await app.setTime('2027-01-13T00:10:00+13:00');
  await server.api.patch(`/dev/flights/${FJ413_ID}`, { delayMinutes: 90 });
  await app.open();

  await openFlight(app, 'fj413', 'Arrivals');
  await pressButton(page, 'Plan pick-up');
  await chooseStartAddress(page);
  await pressButton(page, 'Save pick-up');

  // In the hall at 01:50, less travel 30, parking 10 and buffer 15.
  await expectLeaveBy(page, '00:55');
});

test.describe('on a phone set to Los Angeles time', () => {
  test.use({ timezoneId: 'America/Los_Angeles' });

  test('a visitor with a codeshare number is reminded at the Auckland instant', async ({
    app,
    page,
    server,
  }) => {
    await server.api.put('/dev/screening/I', { waitMin: 20 });
    await app.open();

    await openFlight(app, 'SQ 4281', 'Today');
    await pressButton(page, 'Plan journey');
    await chooseStartAddress(page);
    await answerBagQuestion(page, 'No');
    await pressButton(page, 'Save journey');

    // 11:15 and 11:30 on 12 January in Auckland.
    await expect
      .poll(async () => (await app.getScheduledNotifications()).map(item => item.triggerAt))
      .toEqual(['2027-01-11T22:15:00.000Z', '2027-01-11T22:30:00.000Z']);
  });
});
