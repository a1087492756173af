import { describe, expect, it } from 'vitest';
import { calculateTypicalMinutes } from './typical-duration.js';

describe('calculateTypicalMinutes', () => {
  it.each([
    ['at night', '2027-01-12T04:00:00+13:00', 35],
    ['in the weekday peak', '2027-01-12T08:30:00+13:00', 62],
    ['when it starts in the peak and ends after it', '2027-01-12T09:10:00+13:00', 62],
    ['on a Saturday morning', '2027-01-16T08:45:00+13:00', 40],
    ['in the winter peak, by Auckland time', '2027-07-12T20:30:00Z', 62],
  ])('estimates a 20 km drive %s', (_, arriveAt, expectedMinutes) => {
    expect(calculateTypicalMinutes(20, 'drive', new Date(arriveAt))).toBe(expectedMinutes);
  });

  it('applies peak traffic only to the urban part of a long drive', () => {
    expect(calculateTypicalMinutes(100, 'drive', new Date('2027-01-12T08:30:00+13:00'))).toBe(168);
  });

  it('uses a separate factor for public transport', () => {
    expect(calculateTypicalMinutes(20, 'transit', new Date('2027-01-12T12:00:00+13:00'))).toBe(76);
  });
});
