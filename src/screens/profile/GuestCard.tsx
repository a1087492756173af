import { useNavigation } from '@react-navigation/native';
import { StyleSheet, View } from 'react-native';

import { Button, HeroCard, Text } from '../../components';
import { spacing } from '../../theme';

export function GuestCard() {
  const navigation = useNavigation();
  return (
    <HeroCard>
      <View style={styles.text}>
        <Text variant="metadata">travelling as a guest</Text>
        <Text variant="title">Take your trips with you</Text>
        <Text color="textSecondary">
          Sign in to book parking, earn rewards and keep your journeys on any phone.
        </Text>
      </View>
      <View style={styles.actions}>
        <Button label="Sign in" onPress={() => navigation.navigate('Auth')} />
        <Button
          variant="tonal"
          label="Create account"
          onPress={() => navigation.navigate('Auth', { screen: 'SignUp' })}
        />
      </View>
    </HeroCard>
  );
}

const styles = StyleSheet.create({
  text: { gap: spacing.xs },
  actions: { gap: spacing.sm, marginTop: spacing.xs },
});
