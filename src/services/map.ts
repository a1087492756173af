import type { StyleProp, ViewStyle } from 'react-native';

import type { Coordinates } from './location';

export interface PinMapProps {
  pin: Coordinates;
  title: string;
  colorScheme: 'light' | 'dark';
  pinColor: string;
  /** Must give the map a height. */
  style?: StyleProp<ViewStyle>;
}
