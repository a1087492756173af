import { buildFlight } from '../../../test/builders/flight';
import { buildItinerary, buildJourneyInputs, parseTime } from '../../../test/builders/journey';
import { calculateJourney } from '../journey';
import { findOverdueReminder, listExpectedReminders } from './reminderSchedule';

/** Leave-by is 11:20 on the day of `scheduled`. */
function buildSource(scheduled = '2027-01-12T14:00:00+13:00') {
  const inputs = buildJourneyInputs({ flight: buildFlight({ scheduled }) });
  return {
    journey: calculateJourney(inputs, parseTime('09:00')),
    dataTime: parseTime('09:00').toJSON(),
  };
}

describe('listExpectedReminders', () => {
  it('keeps the nearest 49 reminders', () => {
    const days = Array.from({ length: 28 }, (_, index) => String(28 - index).padStart(2, '0'));
    const sources = days.map(day => buildSource(`2027-02-${day}T14:00:00+13:00`));

    const reminders = listExpectedReminders(sources, parseTime('09:00'));

    expect(reminders).toHaveLength(49);
    expect(reminders[48].id).toBe('reminder:NZ101-2027-02-25-departure:early');
  });

  it('names the bag-drop cut-off when it sets leave-by for a delayed flight', () => {
    const now = parseTime('09:00');
    const inputs = buildJourneyInputs({
      flight: buildFlight({ estimated: parseTime('16:00').toISOString() }),
      itinerary: buildItinerary({ hasCheckedBag: true }),
    });
    const source = { journey: calculateJourney(inputs, now), dataTime: now.toISOString() };

    const [, leaveReminder] = listExpectedReminders([source], now);

    expect(leaveReminder.body).toBe(
      'Bag drop closes at 12:30. NZ101 to Sydney now departs at 16:00. Based on information from 09:00.',
    );
  });

  it('names the day of data that is older than the day of the reminder', () => {
    const [reminder] = listExpectedReminders(
      [buildSource('2027-01-14T14:00:00+13:00')],
      parseTime('09:00'),
    );

    expect(reminder.body).toBe(
      'Leave by 11:20. NZ101 to Sydney departs at 14:00. Based on information from Tue 09:00.',
    );
  });
});

describe('findOverdueReminder', () => {
  const source = buildSource();
  const pendingReminders = listExpectedReminders([source], parseTime('09:00'));

  it('returns a reminder that is too close to schedule again', () => {
    const now = new Date('2027-01-12T11:04:58+13:00');

    expect(findOverdueReminder(source, pendingReminders, now)?.title).toBe(
      'Leave in 15 minutes for NZ101',
    );
  });

  it('gives the true minutes left when the early reminder is late', () => {
    expect(findOverdueReminder(source, pendingReminders, parseTime('11:12'))?.title).toBe(
      'Leave in 8 minutes for NZ101',
    );
  });

  it('says when the time to leave was', () => {
    expect(findOverdueReminder(source, pendingReminders, parseTime('11:30'))?.body).toMatch(
      /^Your time to leave was 11:20\./,
    );
  });

  it('returns nothing after the flight’s departure time', () => {
    expect(findOverdueReminder(source, pendingReminders, parseTime('14:00'))).toBeNull();
  });
});
