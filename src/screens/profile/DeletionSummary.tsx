import type { AccountDeletionPreview, User } from '../../api/generated';
import { ListCard, ListRow, Overline, Text } from '../../components';
import { formatCount, formatDateTime, formatMoney, joinDetails } from '../../lib';

interface DeletionSummaryProps {
  preview: AccountDeletionPreview;
  user: User;
}

export function DeletionSummary({ preview, user }: DeletionSummaryProps) {
  const { refundedBookings, parkedBookings } = preview;
  return (
    <>
      {refundedBookings.length > 0 && (
        <>
          <Overline>cancelled and refunded</Overline>
          <ListCard>
            {refundedBookings.map(booking => (
              <ListRow
                key={booking.id}
                icon="cash-refund"
                title={booking.productName}
                subtitle={`From ${formatDateTime(booking.entryAt)}`}
                trailing={<Text variant="time">{formatMoney(booking.totalCents)}</Text>}
              />
            ))}
            <ListRow
              title="Total refund"
              subtitle="To your original payment method"
              trailing={<Text variant="section">{formatMoney(preview.refundTotalCents)}</Text>}
            />
          </ListCard>
        </>
      )}

      {parkedBookings.length > 0 && (
        <>
          <Overline>stays booked</Overline>
          <ListCard>
            {parkedBookings.map(booking => (
              <ListRow
                key={booking.id}
                icon="car-outline"
                title={joinDetails(booking.productName, booking.plate)}
                subtitle={`Parked until ${formatDateTime(booking.exitAt)}. We’ll email you the code.`}
              />
            ))}
          </ListCard>
        </>
      )}

      <Overline>you’ll lose</Overline>
      <LossList preview={preview} user={user} />
      <Text variant="caption" align="center">
        We keep payment records for accounting, without your personal details.
      </Text>
    </>
  );
}

function LossList({ preview, user }: DeletionSummaryProps) {
  const { pointsBalance, activeVoucherCount, followCount, itineraryCount } = preview;
  return (
    <ListCard>
      <ListRow
        icon="star-four-points-outline"
        iconTone="error"
        title={formatCount(pointsBalance, 'point')}
        subtitle={`And your ${user.tier} membership`}
      />
      {activeVoucherCount > 0 && (
        <ListRow
          icon="ticket-confirmation-outline"
          iconTone="error"
          title={formatCount(activeVoucherCount, 'unspent voucher')}
          subtitle={`Worth ${formatMoney(preview.activeVoucherValueCents)}`}
        />
      )}
      {followCount > 0 && (
        <ListRow
          icon="airplane"
          iconTone="error"
          title={formatCount(followCount, 'followed flight')}
          subtitle={
            itineraryCount > 0
              ? `With ${formatCount(itineraryCount, 'journey')} and all reminders`
              : 'With all flight alerts'
          }
        />
      )}
      <ListRow
        icon="account-outline"
        iconTone="error"
        title="Your profile"
        subtitle="Contact details, plates and booking history"
      />
    </ListCard>
  );
}
