import { sql } from 'drizzle-orm';
import { describe, expect, it, vi } from 'vitest';
import { createAdminContext } from '../../../test/admin-client.js';
import { createParkingContext } from '../../../test/parking-context.js';
import { updateFeedHealth } from '../../flights/feed/feed-health.js';
import { enqueueMail } from '../../mail/mail.service.js';

async function createFailedMailContext() {
  const testContext = await createAdminContext();
  const { database, mailTransport } = testContext.context;
  vi.spyOn(mailTransport, 'sendMail').mockRejectedValueOnce(new Error('SMTP is down'));
  const mail = { to: 'sam@example.com', subject: 'Kia ora', heading: 'Kia ora', paragraphs: [] };
  await enqueueMail(database, mail);
  await testContext.runDueJobs();
  return testContext;
}

describe('overview', () => {
  it("shows the feed's last success, skipped records and last error", async () => {
    const { operator, context } = await createAdminContext();
    await updateFeedHealth(context.database, {
      lastSuccessAt: new Date('2027-01-12T09:29:00+13:00'),
      skippedRecordCount: 3,
      lastErrorAt: new Date('2027-01-12T09:40:00+13:00'),
      lastErrorMessage: 'Feed timed out',
    });

    expect(await operator.getText('/overview')).toMatch(
      /Out of date.*Last success12 min ago.*Records skipped3.*Last error1 min ago Feed timed out/,
    );
  });

  it('flags a wait older than 30 minutes', async () => {
    const { operator, clock } = await createAdminContext();
    await operator.post('/screening', { terminal: 'I', waitMin: 14 });

    clock.advanceMinutes(31);

    expect(await operator.getText('/overview')).toContain(
      'updated 31 min ago · shown as an estimate',
    );
  });

  it('counts the paid bookings that enter on the Auckland day', async () => {
    const { operator, bookAndPay, holdBooking } = await createAdminContext(createParkingContext);
    const tonight = { entryAt: '2027-01-12T23:30:00+13:00', exitAt: '2027-01-15T23:30:00+13:00' };
    await bookAndPay(tonight);
    await bookAndPay({ entryAt: '2027-01-13T00:00:00+13:00', exitAt: '2027-01-16T00:00:00+13:00' });
    await holdBooking(tonight);

    expect(await operator.getText('/overview')).toContain('cars arriving1 cars leaving0');
  });

  it('lists a refund that the gateway refused', async () => {
    const testContext = await createAdminContext(createParkingContext);
    const booking = await testContext.bookAndPay();
    vi.spyOn(testContext.paymentGateway, 'refundPayment').mockRejectedValue(new Error('Refused'));

    await testContext.cancel(booking.id);

    expect(await testContext.operator.getText('/overview')).toContain(
      `${booking.code} $60.00 Refused`,
    );
  });
});

describe('a failed job', () => {
  it('is listed with its error', async () => {
    const { operator } = await createFailedMailContext();

    expect(await operator.getText('/overview')).toContain(
      'Send mail 1 retrying · 0 stopped SMTP is down',
    );
  });

  it('runs again when retried', async () => {
    const { operator, runDueJobs, sentMails } = await createFailedMailContext();

    await operator.post('/overview/jobs/send-mail/retry');
    await runDueJobs();

    expect(sentMails).toHaveLength(1);
  });

  it('is not discarded while it has attempts left', async () => {
    const { operator } = await createFailedMailContext();

    await operator.post('/overview/jobs/send-mail/discard');

    expect(await operator.getText('/overview')).toContain('1 retrying');
  });

  it('can be discarded once it has no attempt left', async () => {
    const { operator, context } = await createFailedMailContext();
    await context.database.execute(sql`
      select graphile_worker.permanently_fail_jobs(array(select id from graphile_worker.jobs))`);

    await operator.post('/overview/jobs/send-mail/discard');

    expect(await operator.getText('/overview')).toContain('No email or scheduled task is stuck.');
  });
});
