import { createBottomTabNavigator, type BottomTabBarProps } from '@react-navigation/bottom-tabs';

import { TabBar } from '../components';
import { ExploreScreen } from '../screens/explore/ExploreScreen';
import { FlightsScreen } from '../screens/flights/FlightsScreen';
import { HomeScreen } from '../screens/home/HomeScreen';
import { ParkingScreen } from '../screens/parking/ParkingScreen';
import { RewardsScreen } from '../screens/rewards/RewardsScreen';
import type { TabParamList } from './types';

const Tab = createBottomTabNavigator<TabParamList>();

const TAB_ICONS = {
  Home: 'home-variant-outline',
  Flights: 'airplane',
  Parking: 'car-outline',
  Explore: 'compass-outline',
  Rewards: 'star-four-points-outline',
} as const;

function renderTabBar(props: BottomTabBarProps) {
  return <TabBar {...props} icons={TAB_ICONS} />;
}

export function TabNavigator() {
  return (
    <Tab.Navigator screenOptions={{ headerShown: false }} tabBar={renderTabBar}>
      <Tab.Screen name="Home" component={HomeScreen} />
      <Tab.Screen name="Flights" component={FlightsScreen} />
      <Tab.Screen name="Parking" component={ParkingScreen} />
      <Tab.Screen name="Explore" component={ExploreScreen} />
      <Tab.Screen name="Rewards" component={RewardsScreen} />
    </Tab.Navigator>
  );
}
