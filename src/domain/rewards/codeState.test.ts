import { buildVoucher } from '../../../test/builders/rewards';
import { getCodeState } from './codeState';

it.each([
  ['2028-01-12T23:59:59.999+13:00', 'active'],
  ['2028-01-13T00:00:00+13:00', 'expired'],
])('at %s gives a voucher that is valid to 12 Jan 2028 the state %s', (now, expectedState) => {
  expect(getCodeState(buildVoucher(), new Date(now))).toBe(expectedState);
});

it('keeps a redeemed voucher redeemed after its expiry', () => {
  const voucher = buildVoucher({ state: 'redeemed' });

  expect(getCodeState(voucher, new Date('2028-02-01T00:00:00+13:00'))).toBe('redeemed');
});
