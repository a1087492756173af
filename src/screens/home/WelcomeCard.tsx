import { useNavigation } from '@react-navigation/native';
import { StyleSheet, View } from 'react-native';
import Svg, { Path } from 'react-native-svg';

import { Button, HeroCard, IconTile, Text } from '../../components';
import { spacing, useTheme } from '../../theme';

const ROUTE_HEIGHT = 120;

/** A dotted route that climbs from home, by car, to a plane. */
function RouteIllustration() {
  const { colors } = useTheme();
  return (
    <View aria-hidden style={styles.route}>
      <Svg
        viewBox={`0 0 318 ${ROUTE_HEIGHT}`}
        preserveAspectRatio="none"
        width="100%"
        height={ROUTE_HEIGHT}
        style={StyleSheet.absoluteFill}>
        <Path
          d="M22 98 C 70 100, 90 62, 159 60 S 250 50, 296 22"
          fill="none"
          stroke={colors.heroAccent}
          strokeWidth={2.5}
          strokeLinecap="round"
          strokeDasharray="1 8"
        />
      </Svg>
      <View style={styles.home}>
        <IconTile icon="home-variant" shape="circle" />
      </View>
      <IconTile icon="car-outline" shape="circle" />
      <View style={styles.plane}>
        <IconTile icon="airplane" shape="circle" tone="solid" />
      </View>
    </View>
  );
}

export function WelcomeCard() {
  const navigation = useNavigation();
  return (
    <HeroCard>
      <RouteIllustration />
      <Text role="heading" variant="title">
        Follow a flight to start planning
      </Text>
      <Text color="textSecondary">
        We’ll work out when to leave home, and tell you if that changes.
      </Text>
      <Button
        icon="magnify"
        label="Find my flight"
        onPress={() => navigation.navigate('Tabs', { screen: 'Flights' })}
        style={styles.action}
      />
    </HeroCard>
  );
}

const styles = StyleSheet.create({
  route: {
    height: ROUTE_HEIGHT,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    marginBottom: spacing.xs,
  },
  home: { alignSelf: 'flex-end' },
  plane: { alignSelf: 'flex-start' },
  action: { marginTop: spacing.xs },
});
