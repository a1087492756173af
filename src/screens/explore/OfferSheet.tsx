import type { Offer } from '../../api/generated';
import { Button, CodeTicket, Sheet } from '../../components';
import { formatDateWithYear } from '../../lib';
import { formatMemberNumber } from '../../lib/formatMemberNumber';
import { useAppSelector } from '../../store/hooks';
import { selectOutletById } from '../../store/outlets/outletsSelectors';
import { selectCurrentUser } from '../../store/session/sessionSelectors';

interface OfferSheetProps {
  /** Null closes the sheet. */
  offer: Offer | null;
  onClose: () => void;
  onOutletPress?: (outletId: string) => void;
}

/** An offer's terms, with the member card that staff scan to apply it. */
export function OfferSheet({ offer, onClose, onOutletPress }: OfferSheetProps) {
  const user = useAppSelector(selectCurrentUser);
  const outlet = useAppSelector(state => selectOutletById(state, offer?.outletId ?? null));

  return (
    <Sheet
      isOpen={offer !== null && user !== null}
      onClose={onClose}
      overline="show your member card"
      title={offer?.title ?? ''}
      message={offer?.description}>
      {offer && user && (
        <CodeTicket
          code={formatMemberNumber(user.memberNumber)}
          details={[
            { label: 'Where', value: outlet?.name ?? 'Around the airport' },
            { label: 'Ends', value: formatDateWithYear(offer.validTo) },
          ]}
        />
      )}
      {outlet && onOutletPress && (
        <Button
          variant="secondary"
          label={`Find ${outlet.name}`}
          onPress={() => onOutletPress(outlet.id)}
        />
      )}
      <Button label="Done" onPress={onClose} />
    </Sheet>
  );
}
