import fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import { calculateExtension, calculatePrice, countBillableDays } from './pricing.js';

const createStay = (entryAt, exitAt) => ({ entryAt: new Date(entryAt), exitAt: new Date(exitAt) });

describe('countBillableDays', () => {
  it.each([
    ['one minute', '2027-01-20T10:00+13:00', '2027-01-20T10:01+13:00', 1],
    ['exactly 24 hours', '2027-01-20T10:00+13:00', '2027-01-21T10:00+13:00', 1],
    ['24 hours and one minute', '2027-01-20T10:00+13:00', '2027-01-21T10:01+13:00', 2],
    ['73 elapsed hours as clocks go back', '2027-04-02T10:00+13:00', '2027-04-05T10:00+12:00', 3],
    ['one more minute as clocks go back', '2027-04-02T10:00+13:00', '2027-04-05T10:01+12:00', 4],
    ['73 clock hours as clocks go forward', '2027-09-24T10:00+12:00', '2027-09-27T11:00+13:00', 3],
    ['one more minute as clocks go forward', '2027-09-24T10:00+12:00', '2027-09-27T11:01+13:00', 4],
    ['a stay inside the repeated hour', '2027-04-04T02:45+13:00', '2027-04-04T02:15+12:00', 1],
  ])('bills %s', (_name, entryAt, exitAt, expectedDayCount) => {
    expect(countBillableDays(createStay(entryAt, exitAt))).toBe(expectedDayCount);
  });

  it.each([
    [48, 2],
    [49, 3],
  ])('bills a short stay with minHours %i as %i days', (minHours, expectedDayCount) => {
    const stay = createStay('2027-01-20T10:00+13:00', '2027-01-20T13:00+13:00');

    expect(countBillableDays(stay, minHours)).toBe(expectedDayCount);
  });
});

describe('calculatePrice', () => {
  it('itemises days and grooming, with the GST that they include', () => {
    const grooming = [{ id: 'wash', name: 'Exterior wash', priceCents: 2500 }];

    expect(calculatePrice({ billableDayCount: 3, ratePerDayCents: 2000, grooming })).toEqual({
      totalCents: 8500,
      gstCents: 1109,
      billableDayCount: 3,
      lineItems: [
        { label: '3 days × $20.00', amountCents: 6000 },
        { label: 'Exterior wash', amountCents: 2500 },
      ],
    });
  });
});

describe('calculateExtension', () => {
  it('costs the same in total as booking the longer stay at once', () => {
    const hourMs = 3_600_000;
    const entryTimes = fc.date({
      min: new Date('2027-01-01'),
      max: new Date('2027-12-31'),
      noInvalidDate: true,
    });
    const durations = fc.integer({ min: 2 * hourMs, max: 360 * hourMs });

    fc.assert(
      fc.property(entryTimes, durations, durations, (entryAt, stayMs, addedMs) => {
        const stay = createStay(entryAt, entryAt.getTime() + stayMs);
        const longerStay = createStay(entryAt, entryAt.getTime() + stayMs + addedMs);
        const billableDayCount = countBillableDays(stay, 48);
        const basis = { billableDayCount, ratePerDayCents: 2000, grooming: [] };
        const booking = { ...stay, ...basis, ...calculatePrice(basis) };

        expect(calculateExtension(booking, longerStay.exitAt).totalCents).toBe(
          countBillableDays(longerStay, 48) * 2000,
        );
      }),
      { seed: 5, numRuns: 300 },
    );
  });
});
