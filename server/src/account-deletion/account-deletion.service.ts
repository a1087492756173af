import { confirmPassword } from '../auth/auth.service.js';
import { deleteEmailCodes } from '../auth/email-codes.service.js';
import type { ServerContext } from '../context.js';
import { listCurrentTrips } from '../follows/trips.service.js';
import { enqueueMail } from '../mail/mail.service.js';
import {
  getAccountDeletionImpact,
  releaseBookingsForAccountDeletion,
} from '../parking/booking-deletion.service.js';
import { getRewards } from '../rewards/rewards.service.js';
import { deleteUser, lockUser } from '../users/users.service.js';
import type { AccountDeletionPreview } from './account-deletion.dto.js';

export async function previewAccountDeletion(
  context: ServerContext,
  userId: string,
): Promise<AccountDeletionPreview> {
  const now = context.clock.now();
  const bookings = await getAccountDeletionImpact(context.database, { userId, now });
  const { pointsBalance, vouchers } = await getRewards(context, userId);
  const { follows, itineraries } = await listCurrentTrips(context, userId);
  const followedIds = follows.map(follow => follow.flightId);
  const activeVouchers = vouchers.filter(voucher => voucher.state === 'active');

  return {
    ...bookings,
    refundTotalCents: bookings.refundedBookings.reduce(
      (sum, { totalCents }) => sum + totalCents,
      0,
    ),
    pointsBalance,
    activeVoucherCount: activeVouchers.length,
    activeVoucherValueCents: activeVouchers.reduce((sum, { valueCents }) => sum + valueCents, 0),
    followCount: follows.length,
    itineraryCount: itineraries.filter(({ flightId }) => followedIds.includes(flightId)).length,
  };
}

export async function deleteAccount(
  context: ServerContext,
  userId: string,
  password: string,
): Promise<void> {
  const { email } = await confirmPassword(context, userId, password, 'password');

  await context.database.transaction(async transaction => {
    await deleteEmailCodes(transaction, email);
    // The lock blocks a concurrent booking, which the refunds below would miss.
    await lockUser(transaction, userId);
    await releaseBookingsForAccountDeletion(transaction, { userId, now: context.clock.now() });
    await deleteUser(transaction, userId);
    await enqueueMail(transaction, {
      to: email,
      subject: 'Your Godwit account has been deleted',
      heading: 'Account deleted',
      paragraphs: [
        'We have deleted your profile, trips, points and vouchers. Any parking that had not started is refunded in full to your original payment method.',
        'You can still check flights and plan journeys in Godwit without an account. Safe travels.',
      ],
    });
  });
}
