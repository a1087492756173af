import type { Page } from '@playwright/test';

import { expect, test, type TestServer } from '../fixtures';
import { createApiMember, issueVoucher, signInStaff } from '../support/admin';
import { captureScreen } from '../support/captureScreen';
import { createPaidBooking } from '../support/parking';
import { runSql } from '../support/rewards';

const VIEWPORTS = {
  desktop: { width: 1280, height: 860 },
  phone: { width: Number(process.env.SCREEN_WIDTH ?? 390), height: 844 },
};

const STAYS = [
  { productId: 'valet', plate: 'KWI482', groomingIds: ['full-groom'], day: 12, time: '13:30' },
  {
    productId: 'long-stay',
    plate: 'TUI731',
    groomingIds: ['exterior-wash'],
    day: 12,
    time: '16:00',
  },
  { productId: 'valet', plate: 'GODWIT', groomingIds: [], day: 12, time: '18:45' },
  { productId: 'short-stay', plate: null, groomingIds: [], day: 14, time: '05:15' },
];

test.use({ deviceScaleFactor: 1 });
test.slow();

/** Captures the whole page, and checks that it does not scroll sideways. */
async function capturePage(page: Page, deviceName: keyof typeof VIEWPORTS, name: string) {
  const viewport = VIEWPORTS[deviceName];
  const size = await page.evaluate(async () => {
    await document.fonts.ready;
    const { scrollWidth, scrollHeight } = document.documentElement;
    return { width: scrollWidth, height: scrollHeight };
  });
  expect.soft(size.width, name).toBe(viewport.width);
  await page.setViewportSize({ ...viewport, height: size.height });
  await captureScreen(page, `admin-${deviceName}-${name}`);
  await page.setViewportSize(viewport);
}

async function createBookings(server: TestServer) {
  const member = await createApiMember(server, 6400);
  for (const { day, time, ...stay } of STAYS) {
    const entryAt = `2027-01-${day}T${time}:00+13:00`;
    const exitAt = `2027-01-${day + 3}T${time}:00+13:00`;
    await createPaidBooking(server, member, { ...stay, entryAt, exitAt });
  }
  return member;
}

async function insertFailures(server: TestServer) {
  await runSql(
    server,
    `select graphile_worker.permanently_fail_jobs(
      array[(graphile_worker.add_job('send-mail', run_at => 'infinity')).id],
      'connect ECONNREFUSED 127.0.0.1:587');
    update payments set state = 'refund_pending', intent_id = 'unknown', last_error = 'Timed out'
    where sequence_number = 1;
    update screening_times set updated_at = updated_at - interval '48 minutes' where terminal = 'D'`,
  );
  await server.api.put('/dev/feed', { mode: 'down' });
}

for (const deviceName of ['desktop', 'phone'] as const) {
  test.describe(deviceName, () => {
    test.use({ viewport: VIEWPORTS[deviceName] });

    function createAdminDriver(page: Page, server: TestServer) {
      const capture = (name: string) => capturePage(page, deviceName, name);
      return {
        capture,
        async open(path: string, name?: string) {
          await page.goto(`${server.url}/admin${path}`);
          if (name) await capture(name);
        },
        async press(name: string | RegExp) {
          await page.getByRole('button', { name, exact: true }).first().click();
          await page.waitForLoadState();
        },
      };
    }

    test('daily operation', async ({ page, server }) => {
      const { capture, open, press } = createAdminDriver(page, server);
      await open('/', 'sign-in');
      await press('Sign in');
      await capture('sign-in-invalid');
      await signInStaff(page, server, 'operator');
      await open('/bookings', 'bookings-empty');

      await createBookings(server);
      await open('/overview', 'overview');
      if (deviceName === 'phone') {
        await press('Menu');
        await captureScreen(page, 'admin-phone-menu');
      }
      await open('/screening', 'screening');
      await page.getByRole('radio', { name: '60 min' }).first().check();
      await press('Publish');
      await capture('screening-confirmation');
      await press('Publish 60 min');
      await capture('screening-published');

      await open('/valet', 'valet');
      await open('/bookings', 'bookings');
      await page.getByRole('link', { name: 'Sam Taylor' }).nth(1).click();
      await capture('booking');
      await press('Cancel and refund');
      await page.getByLabel('Reason').fill('Flight cancelled by the airline');
      await captureScreen(page, `admin-${deviceName}-booking-refund`);
      await press(/^Refund \$/);
      await capture('booking-refunded');

      await insertFailures(server);
      await open('/overview', 'overview-failures');
    });

    test('records', async ({ page, server }) => {
      const { capture, open, press } = createAdminDriver(page, server);
      page.on('dialog', dialog => dialog.accept());
      await signInStaff(page, server, 'operator');

      await open('/outlets?show=archived', 'outlets-empty');
      await open('/outlets/new');
      await page.getByLabel('Name').fill('Kōwhai Kitchen');
      await press('Add outlet');
      await capture('outlet-invalid');

      const paths = ['outlets', 'offers', 'benefits', 'parking-products', 'grooming-packages'];
      for (const path of [...paths, 'staff']) {
        await open(`/${path}`, path);
        await page.getByRole('table').getByRole('link').first().click();
        await capture(`${path}-edit`);
      }
      await press('Deactivate');
      await captureScreen(page, `admin-${deviceName}-deactivate`);
      await open('/terminals', 'terminals');
      await open('/terminals/D', 'terminals-edit');

      await open('/grooming-packages/full-groom');
      const otherPage = await page.context().newPage();
      await otherPage.goto(page.url());
      await otherPage.getByLabel('Price').fill('$95');
      await otherPage.getByRole('button', { name: 'Save changes' }).click();
      await expect(otherPage.getByRole('status')).toBeVisible();
      await otherPage.close();
      await page.getByLabel('Name').fill('Premium groom');
      await press('Save changes');
      await capture('edit-conflict');
      await open('/account', 'account');
    });

    test('members', async ({ page, server }) => {
      const { capture, open, press } = createAdminDriver(page, server);
      const { user, headers } = await createApiMember(server, 6400);
      const { code } = await issueVoucher(server, headers);

      await signInStaff(page, server, 'retailer');
      await capture('redeem');
      await open('/redeem?code=ABCD', 'redeem-unknown');
      await open(`/redeem?code=${code}`, 'redeem-valid');
      await press('Redeem voucher');
      await open(`/redeem?code=${code}`, 'redeem-used');
      await open('/members?q=1234', 'member-unknown');
      await open(`/members/${user.memberNumber}`);
      await page.getByLabel('Amount paid').fill('$42.50');
      await page.getByLabel('Receipt reference').fill('HR-20418');
      await press('Record purchase');
      await capture('member-purchase');
      await open('/staff', 'forbidden');

      await page.context().clearCookies();
      await signInStaff(page, server, 'operator');
      await open(`/members/${user.memberNumber}`, 'member');
      await open('/audit', 'audit');
    });
  });
}
