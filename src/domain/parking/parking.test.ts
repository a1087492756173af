import { buildBooking, buildPendingBooking } from '../../../test/builders/parking';
import {
  findOpenPayment,
  findOverlappingBooking,
  getBookingPhase,
  getDefaultEntry,
  getEarliestEntry,
  groupBookings,
  isCancellable,
  isEntryAfterArrival,
} from '.';

describe('getBookingPhase', () => {
  it.each([
    ['2027-01-20T09:59+13:00', 'upcoming'],
    ['2027-01-20T10:00+13:00', 'parked'],
    ['2027-01-23T10:00+13:00', 'finished'],
  ])('at %s shows a cached confirmed booking as %s', (now, expectedPhase) => {
    expect(getBookingPhase(buildBooking(), new Date(now))).toBe(expectedPhase);
  });
});

describe('isCancellable', () => {
  it.each([
    ['2027-01-19T09:59+13:00', true],
    ['2027-01-19T10:00+13:00', false],
  ])('at %s is %s', (now, expected) => {
    expect(isCancellable(buildBooking(), new Date(now))).toBe(expected);
  });
});

describe('findOpenPayment', () => {
  it('ignores a hold that has expired', () => {
    expect(findOpenPayment(buildPendingBooking(), new Date('2027-01-12T09:56+13:00'))).toBeNull();
  });
});

describe('groupBookings', () => {
  const now = new Date('2027-01-12T09:41+13:00');

  it('lists a confirmed future booking as current', () => {
    expect(groupBookings([buildBooking()], now)).toEqual({ current: [buildBooking()], past: [] });
  });

  it('lists a refunded future booking as past', () => {
    const booking = buildBooking({ state: 'refunded' });

    expect(groupBookings([booking], now)).toEqual({ current: [], past: [booking] });
  });

  it('omits an unpaid booking', () => {
    expect(groupBookings([buildPendingBooking()], now)).toEqual({ current: [], past: [] });
  });
});

describe('findOverlappingBooking', () => {
  it.each([
    ['2027-01-23T09:59+13:00', 'K7M2-9QXD'],
    ['2027-01-23T10:00+13:00', undefined],
  ])('for an entry at %s finds %s', (entryAt, expectedCode) => {
    const stay = { entryAt: new Date(entryAt), exitAt: new Date('2027-01-25T10:00+13:00') };

    expect(findOverlappingBooking([buildBooking()], stay)?.code).toBe(expectedCode);
  });
});

describe('getDefaultEntry', () => {
  const earliestEntry = getEarliestEntry(new Date('2027-01-12T09:41+13:00'), 2);

  it("rounds the journey's arrival down to five minutes", () => {
    expect(getDefaultEntry(new Date('2027-01-12T12:04+13:00'), earliestEntry)).toEqual(
      new Date('2027-01-12T12:00+13:00'),
    );
  });

  it('is never within the lead time', () => {
    expect(getDefaultEntry(new Date('2027-01-12T10:30+13:00'), earliestEntry)).toEqual(
      new Date('2027-01-12T11:45+13:00'),
    );
  });

  it('is 09:00 in two days without a journey', () => {
    expect(getDefaultEntry(null, earliestEntry)).toEqual(new Date('2027-01-14T09:00+13:00'));
  });

  it('is 09:00 on the day that daylight saving ends', () => {
    expect(getDefaultEntry(null, new Date('2027-04-02T12:00+13:00'))).toEqual(
      new Date('2027-04-04T09:00+12:00'),
    );
  });
});

describe('isEntryAfterArrival', () => {
  it.each([
    ['11:41', false],
    ['11:40', true],
  ])('for an entry at 11:45 and an arrival at %s is %s', (clockTime, expected) => {
    const arrivalTime = new Date(`2027-01-12T${clockTime}:00+13:00`);

    expect(isEntryAfterArrival(new Date('2027-01-12T11:45:00+13:00'), arrivalTime)).toBe(expected);
  });
});
