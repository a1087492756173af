import { useState } from 'react';

import type { Offer } from '../../../api/generated';
import { ListCard, ListRow, SectionHeader } from '../../../components';
import { useRequireMember } from '../../../hooks/useRequireMember';
import { useAppSelector } from '../../../store/hooks';
import { selectIsSignedIn } from '../../../store/session/sessionSelectors';
import { OfferSheet } from '../OfferSheet';
import { useCurrentOffers } from '../useCurrentOffers';

export function OutletOffers({ outletId }: { outletId: string }) {
  const isSignedIn = useAppSelector(selectIsSignedIn);
  const requireMember = useRequireMember();
  const offers = useCurrentOffers().filter(offer => offer.outletId === outletId);
  const [openOffer, setOpenOffer] = useState<Offer | null>(null);
  if (isSignedIn && offers.length === 0) return null;

  return (
    <>
      <SectionHeader title="Member offers" />
      <ListCard>
        {offers.map(offer => (
          <ListRow
            key={offer.id}
            icon="tag-outline"
            title={offer.title}
            subtitle={offer.description}
            onPress={() => setOpenOffer(offer)}
          />
        ))}
        {!isSignedIn && (
          <ListRow
            icon="tag-outline"
            title="Sign in to check for offers"
            subtitle="Members also earn points here"
            onPress={() => requireMember('offers')}
          />
        )}
      </ListCard>
      <OfferSheet offer={openOffer} onClose={() => setOpenOffer(null)} />
    </>
  );
}
