import { ScrollView, StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';

import { HeroCard, Shimmer, Text, type IconName } from '../../../components';
import type { OutletListing } from '../../../domain/outlets';
import { useRequireMember } from '../../../hooks/useRequireMember';
import { useAppSelector } from '../../../store/hooks';
import { selectHasLoadedOutlets } from '../../../store/outlets/outletsSelectors';
import { selectOffersStatus } from '../../../store/rewards/rewardsSelectors';
import { selectIsSignedIn } from '../../../store/session/sessionSelectors';
import { radii, spacing } from '../../../theme';
import { outletPalettes, type OutletPalette } from '../../../theme/outletPalettes';
import { Glyph } from '../artwork/Glyph';
import { getOutletAppearance } from '../artwork/outletAppearance';
import { useCurrentOffers } from '../useCurrentOffers';

const CARD_WIDTH = 236;
/** The height of a card with a one-line title, at 100% text size. */
const CARD_HEIGHT = 108;

interface OfferCardProps {
  label: string;
  title: string;
  subtitle: string;
  icon: IconName;
  palette: OutletPalette;
  onPress: () => void;
  style?: StyleProp<ViewStyle>;
}

function OfferCard({ label, title, subtitle, icon, palette, onPress, style }: OfferCardProps) {
  return (
    <HeroCard
      hasArcs={false}
      aria-label={`${label}: ${title}, ${subtitle}`}
      onPress={onPress}
      style={[styles.card, { backgroundColor: palette.deep }, style]}>
      <Glyph name={icon} size={112} color={palette.light} style={styles.watermark} />
      <View style={[styles.label, { backgroundColor: palette.light }]}>
        <Text variant="tag" style={{ color: palette.deep }}>
          {label}
        </Text>
      </View>
      <View>
        <Text variant="section">{title}</Text>
        <Text variant="caption" style={{ color: palette.tint }}>
          {subtitle}
        </Text>
      </View>
    </HeroCard>
  );
}

interface OfferCarouselProps {
  /** Only these outlets' offers are shown. */
  listings: OutletListing[];
  onOutletPress: (outletId: string) => void;
}

export function OfferCarousel({ listings, onOutletPress }: OfferCarouselProps) {
  const isSignedIn = useAppSelector(selectIsSignedIn);
  const isLoading = useAppSelector(
    state => selectOffersStatus(state) === 'loading' || !selectHasLoadedOutlets(state),
  );
  const requireMember = useRequireMember();
  const outletOffers = useCurrentOffers().flatMap(offer => {
    const outlet = listings.find(listing => listing.outlet.id === offer.outletId)?.outlet;
    return outlet && !outlet.isTemporarilyClosed ? { offer, outlet } : [];
  });

  if (!isSignedIn) {
    return (
      <OfferCard
        label="Member offers"
        title="Sign in to see your offers"
        subtitle="Free to join, with points as you shop"
        icon="tag-outline"
        palette={outletPalettes.forest}
        onPress={() => requireMember('offers')}
      />
    );
  }
  if (isLoading) return <Shimmer height={CARD_HEIGHT} radius={radii.card} />;
  if (outletOffers.length === 0) return null;

  return (
    <ScrollView
      horizontal
      keyboardShouldPersistTaps="handled"
      decelerationRate="fast"
      snapToInterval={CARD_WIDTH + spacing.sm}
      showsHorizontalScrollIndicator={false}
      style={styles.scroller}
      contentContainerStyle={styles.scrollerContent}>
      {outletOffers.map(({ offer, outlet }) => {
        const { palette, icons } = getOutletAppearance(outlet);
        return (
          <OfferCard
            key={offer.id}
            label={offer.minTier === 'Base' ? 'Member offer' : `${offer.minTier} offer`}
            title={offer.title}
            subtitle={outlet.name}
            icon={icons[0]}
            palette={palette}
            onPress={() => onOutletPress(outlet.id)}
            style={styles.carouselCard}
          />
        );
      })}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  scroller: { marginHorizontal: -spacing.gutter },
  scrollerContent: { gap: spacing.sm, paddingHorizontal: spacing.gutter },
  card: { justifyContent: 'space-between', padding: spacing.lg, borderRadius: radii.card },
  carouselCard: { width: CARD_WIDTH },
  watermark: { position: 'absolute', right: -spacing.md, bottom: -spacing.lg, opacity: 0.18 },
  label: {
    alignSelf: 'flex-start',
    paddingVertical: spacing.xs,
    paddingHorizontal: spacing.sm + spacing.xxs,
    borderRadius: radii.pill,
  },
});
