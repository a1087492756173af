import { sql } from 'drizzle-orm';
import { describe, expect, it, vi } from 'vitest';
import { createTestContext } from '../../test/test-context.js';
import { renderMailHtml, renderMailText } from './mail-template.js';
import { enqueueMail } from './mail.service.js';

const MAIL = {
  to: 'sam@example.com',
  subject: 'Your booking',
  heading: "You're booked",
  paragraphs: ['Show this code at the barrier.'],
  code: 'K7M2-9QXD',
  details: [
    { label: 'Car park', value: 'Long stay' },
    { label: 'Paid', value: '$85.00' },
  ],
};

describe('renderMailHtml', () => {
  it('escapes markup in every field', () => {
    const markup = '<b>Tide & Table</b>';

    const html = renderMailHtml({
      to: MAIL.to,
      subject: markup,
      heading: markup,
      paragraphs: [markup],
      code: markup,
      details: [{ label: markup, value: markup }],
      footnote: markup,
    });

    expect(html.match(/&lt;b&gt;Tide &amp; Table&lt;\/b&gt;/g)).toHaveLength(7);
  });
});

describe('renderMailText', () => {
  it('contains the same content as plain text', () => {
    expect(renderMailText(MAIL).split('\n\n')).toEqual([
      "You're booked",
      'Show this code at the barrier.',
      'K7M2-9QXD',
      'Car park: Long stay\nPaid: $85.00',
      'Godwit, your airport companion in Auckland',
    ]);
  });
});

describe('enqueueMail', () => {
  it('sends nothing when the transaction rolls back', async () => {
    const { context, runDueJobs, sentMails } = await createTestContext();

    const transaction = context.database.transaction(async executor => {
      await enqueueMail(executor, MAIL);
      executor.rollback();
    });
    await expect(transaction).rejects.toThrow('Rollback');
    await runDueJobs();

    expect(sentMails).toEqual([]);
  });

  it('delivers the mail on a retry after an SMTP failure', async () => {
    const { context, runDueJobs, sentMails } = await createTestContext();
    vi.spyOn(context.mailTransport, 'sendMail').mockRejectedValueOnce(new Error('SMTP is down'));
    await enqueueMail(context.database, MAIL);
    await runDueJobs();

    await context.database.execute(sql`
      select graphile_worker.reschedule_jobs(
        array(select id from graphile_worker.jobs where attempts = 1), run_at => now()
      )`);
    await runDueJobs();

    expect(sentMails.map(mail => mail.subject)).toEqual(['Your booking']);
  });
});
