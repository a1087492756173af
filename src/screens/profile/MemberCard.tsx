import { View } from 'react-native';

import type { User } from '../../api/generated';
import { Divider, HeroCard, Stat, StatRow, Text } from '../../components';
import { formatNumber } from '../../lib';
import { formatMemberNumber } from '../../lib/formatMemberNumber';
import { useAppSelector } from '../../store/hooks';
import { selectRewards } from '../../store/rewards/rewardsSelectors';
import { createThemedStyles, radii, spacing, useIsCompactLayout } from '../../theme';

const AVATAR_SIZE = 56;

// A 17-letter surname then fits on one line of a 320-point phone.
const MAXIMUM_NAME_FONT_SCALE = 1.2;

function formatMonogram(name: string): string {
  const [firstInitial = '', ...otherInitials] = name.split(' ').map(word => Array.from(word)[0]);
  return `${firstInitial}${otherInitials.pop() ?? ''}`.toUpperCase();
}

function Avatar({ name }: { name: string }) {
  return (
    <View aria-hidden style={useStyles().avatar}>
      <Text variant="heading" color="onPrimary" maxFontSizeMultiplier={1}>
        {formatMonogram(name)}
      </Text>
    </View>
  );
}

export function MemberCard({ user }: { user: User }) {
  const styles = useStyles();
  const isCompact = useIsCompactLayout();
  const { tier, pointsBalance } = useAppSelector(selectRewards) ?? user;
  return (
    <HeroCard style={styles.card}>
      <View style={isCompact ? styles.stackedIdentity : styles.identity}>
        <Avatar name={user.name} />
        <View style={styles.names}>
          <Text variant="heading" maxFontSizeMultiplier={MAXIMUM_NAME_FONT_SCALE}>
            {user.name}
          </Text>
          <Text variant="caption">{user.email}</Text>
        </View>
      </View>
      <Divider isDashed />
      <StatRow>
        <Stat label="member" value={formatMemberNumber(user.memberNumber)} />
        <Stat label="tier" value={tier} />
        <Stat label="points" value={formatNumber(pointsBalance)} />
      </StatRow>
    </HeroCard>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  card: { gap: spacing.lg },
  identity: { flexDirection: 'row', alignItems: 'center', gap: spacing.lg },
  stackedIdentity: { gap: spacing.md },
  names: { flexShrink: 1 },
  avatar: {
    width: AVATAR_SIZE,
    height: AVATAR_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.pill,
    backgroundColor: colors.primary,
  },
}));
