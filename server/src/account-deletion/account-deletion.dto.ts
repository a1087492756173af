import { z } from 'zod';
import { currentPasswordSchema } from '../auth/auth.dto.js';
import { bookingSchema } from '../parking/bookings.dto.js';

export const accountDeletionSchema = z
  .object({ password: currentPasswordSchema })
  .meta({ id: 'AccountDeletion' });

export const accountDeletionPreviewSchema = z
  .object({
    refundedBookings: z.array(bookingSchema).describe('Cancelled and refunded in full.'),
    refundTotalCents: z.int(),
    parkedBookings: z.array(bookingSchema).describe('Kept until exit. The code is emailed.'),
    pointsBalance: z.int(),
    activeVoucherCount: z.int(),
    activeVoucherValueCents: z.int(),
    followCount: z.int(),
    itineraryCount: z.int(),
  })
  .meta({ id: 'AccountDeletionPreview' });

export type AccountDeletionPreview = z.output<typeof accountDeletionPreviewSchema>;
