import type { NavigatorScreenParams } from '@react-navigation/native';
import type { NativeStackScreenProps } from '@react-navigation/native-stack';

import type { AuthParamList } from './groups/authScreens';
import type { ExploreParamList } from './groups/exploreScreens';
import type { FlightsParamList } from './groups/flightsScreens';
import type { JourneyParamList } from './groups/journeyScreens';
import type { NotificationsParamList } from './groups/notificationsScreens';
import type { ParkingParamList } from './groups/parkingScreens';
import type { ProfileParamList } from './groups/profileScreens';
import type { RewardsParamList } from './groups/rewardsScreens';

export type TabParamList = {
  Home: undefined;
  Flights: undefined;
  Parking: undefined;
  Explore: undefined;
  Rewards: undefined;
};

export type RootStackParamList = {
  Tabs: NavigatorScreenParams<TabParamList> | undefined;
} & AuthParamList &
  ExploreParamList &
  FlightsParamList &
  JourneyParamList &
  NotificationsParamList &
  ParkingParamList &
  ProfileParamList &
  RewardsParamList;

export type RootScreenProps<RouteName extends keyof RootStackParamList> = NativeStackScreenProps<
  RootStackParamList,
  RouteName
>;

declare global {
  namespace ReactNavigation {
    interface RootParamList extends RootStackParamList {}
  }
}
