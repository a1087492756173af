import { useNavigation } from '@react-navigation/native';
import { StyleSheet, View } from 'react-native';

import { Button, HeroCard, ListCard, ListRow, SectionHeader, Text } from '../../components';
import { spacing } from '../../theme';
import { VOUCHER_ICON } from './rewardsText';
import { TierCardFan } from './TierCardFan';

export function GuestPrompt() {
  const navigation = useNavigation();
  return (
    <>
      <HeroCard>
        <TierCardFan />
        <View style={styles.text}>
          <Text role="heading" variant="title">
            Sign in for points and privileges
          </Text>
          <Text color="textSecondary">Free to join, and your followed flights come with you.</Text>
        </View>
        <View style={styles.actions}>
          <Button
            label="Sign in"
            style={styles.action}
            onPress={() => navigation.navigate('Auth')}
          />
          <Button
            variant="tonal"
            label="Join free"
            style={styles.action}
            onPress={() => navigation.navigate('Auth', { screen: 'SignUp' })}
          />
        </View>
      </HeroCard>
      <SectionHeader
        title="What members get"
        action={{ label: 'All tiers', onPress: () => navigation.navigate('Tiers') }}
      />
      <ListCard>
        <ListRow
          icon="star-four-points-outline"
          title="Points as you spend"
          subtitle="On parking, shopping and dining"
        />
        <ListRow icon={VOUCHER_ICON} title="Vouchers" subtitle="Turn points into money to spend" />
        <ListRow icon="run-fast" title="Travel privileges" subtitle="More with every tier" />
        <ListRow icon="tag-outline" title="Member offers" subtitle="At outlets in both terminals" />
      </ListCard>
    </>
  );
}

const styles = StyleSheet.create({
  text: { gap: spacing.sm },
  actions: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm, marginTop: spacing.xs },
  action: { flexGrow: 1, flexBasis: 110 },
});
