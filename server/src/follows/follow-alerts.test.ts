import { describe, expect, it } from 'vitest';
import { createMember } from '../../test/create-member.js';
import { insertFlight } from '../../test/insert-flight.js';
import { createTestContext } from '../../test/test-context.js';
import { flights } from '../flights/flights.table.js';
import { enqueueFlightChangeEmails } from './follow-alerts.service.js';

const FLIGHT_ID = 'NZ101-2027-01-12-departure';

async function createFollower({ notify = true, emailAlertsOn = true } = {}) {
  const testContext = await createTestContext();
  const { api, context, runDueJobs } = testContext;
  await insertFlight(context);
  const member = await createMember(context, { emailAlertsOn });
  await api.put(`/follows/${FLIGHT_ID}`).set(member.headers).send({ notify }).expect(204);

  async function changeFlight(columns) {
    await context.database.update(flights).set(columns);
    await enqueueFlightChangeEmails(context.database, [{ flightId: FLIGHT_ID }]);
    await runDueJobs();
  }
  return { ...testContext, member, changeFlight };
}

describe('flight change emails', () => {
  it('tell a follower of a cancellation', async () => {
    const { changeFlight, member, sentMails } = await createFollower();

    await changeFlight({ status: 'cancelled' });

    expect(sentMails).toMatchObject([
      { to: member.email, subject: 'NZ101 to Sydney is cancelled' },
    ]);
  });

  it('combine a new time and gate', async () => {
    const { changeFlight, sentMails } = await createFollower();

    await changeFlight({ estimated: new Date('2027-01-12T14:30:00+13:00'), gate: '15' });

    expect(sentMails.map(mail => mail.subject)).toEqual([
      'NZ101 to Sydney now departs at 14:30 and has moved to gate 15',
    ]);
  });

  it('name the day when a delay crosses midnight', async () => {
    const { changeFlight, sentMails } = await createFollower();

    await changeFlight({ estimated: new Date('2027-01-13T01:20:00+13:00') });

    expect(sentMails[0].subject).toBe('NZ101 to Sydney now departs on Wed 13 Jan 2027, 01:20');
  });

  it('are sent once when the job repeats', async () => {
    const { changeFlight, sentMails } = await createFollower();

    await changeFlight({ gate: '15' });
    await changeFlight({ gate: '15' });

    expect(sentMails).toHaveLength(1);
  });

  it.each([{ emailAlertsOn: false }, { notify: false }])('are not sent with %o', async settings => {
    const { changeFlight, sentMails } = await createFollower(settings);

    await changeFlight({ status: 'cancelled' });

    expect(sentMails).toEqual([]);
  });

  it('are not sent after an unfollow', async () => {
    const { api, changeFlight, member, sentMails } = await createFollower();
    await api.delete(`/follows/${FLIGHT_ID}`).set(member.headers).expect(204);

    await changeFlight({ status: 'cancelled' });

    expect(sentMails).toEqual([]);
  });
});
