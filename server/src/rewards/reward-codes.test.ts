import { describe, expect, it } from 'vitest';
import { issueRewardCode } from './reward-codes.js';

describe('issueRewardCode', () => {
  it.each([
    ['a morning', '2027-01-12T09:41:00+13:00', '2028-01-12T23:59:59.999+13:00'],
    ['just after midnight', '2027-07-01T00:05:00+12:00', '2028-07-01T23:59:59.999+12:00'],
    ['a leap day', '2028-02-29T12:00:00+13:00', '2029-02-28T23:59:59.999+13:00'],
    ['a 23-hour day', '2026-09-26T02:30:00+12:00', '2027-09-26T23:59:59.999+13:00'],
  ])('expires at the end of the Auckland day 12 months later, for %s', (_, now, expected) => {
    expect(issueRewardCode(new Date(now), 12).expiresAt).toEqual(new Date(expected));
  });
});
