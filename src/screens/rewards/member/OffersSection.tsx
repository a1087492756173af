import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';

import type { Offer } from '../../../api/generated';
import { Banner, ListCard, ListRow, SectionHeader, SkeletonRows } from '../../../components';
import { useRefreshOnFocus } from '../../../hooks/useRefreshOnFocus';
import { useAppDispatch, useAppSelector } from '../../../store/hooks';
import { selectOutlets } from '../../../store/outlets/outletsSelectors';
import { refreshOutlets } from '../../../store/outlets/outletsThunks';
import { selectOffersStatus } from '../../../store/rewards/rewardsSelectors';
import { refreshOffers } from '../../../store/rewards/rewardsThunks';
import { OutletTile } from '../../explore/artwork/OutletTile';
import { OfferSheet } from '../../explore/OfferSheet';
import { useCurrentOffers } from '../../explore/useCurrentOffers';

export function OffersSection() {
  const dispatch = useAppDispatch();
  const navigation = useNavigation();
  const offers = useCurrentOffers();
  const status = useAppSelector(selectOffersStatus);
  const outlets = useAppSelector(selectOutlets);
  const [openOffer, setOpenOffer] = useState<Offer | null>(null);
  useRefreshOnFocus(refreshOffers);
  // A new offer can belong to a new outlet.
  useRefreshOnFocus(refreshOutlets);

  const header = <SectionHeader title="Offers for you" />;
  if (status !== 'loaded') {
    const action = { label: 'Retry', onPress: () => void dispatch(refreshOffers()) };
    return (
      <>
        {header}
        {status === 'failed' ? (
          <Banner
            icon="cloud-off-outline"
            message="We couldn’t load your offers."
            action={action}
          />
        ) : (
          <SkeletonRows label="Loading offers" rowCount={2} />
        )}
      </>
    );
  }

  return (
    <>
      {header}
      <ListCard>
        {offers.map(offer => {
          const outlet = outlets.find(({ id }) => id === offer.outletId);
          return (
            <ListRow
              key={offer.id}
              icon="tag-outline"
              leading={outlet && <OutletTile outlet={outlet} />}
              title={offer.title}
              subtitle={outlet?.name ?? 'Around the airport'}
              onPress={() => setOpenOffer(offer)}
            />
          );
        })}
        {offers.length === 0 && (
          <ListRow
            icon="tag-outline"
            iconTone="neutral"
            title="No offers right now"
            subtitle="Check again before your next trip"
          />
        )}
      </ListCard>
      <OfferSheet
        offer={openOffer}
        onClose={() => setOpenOffer(null)}
        onOutletPress={outletId => navigation.navigate('OutletDetail', { outletId })}
      />
    </>
  );
}
