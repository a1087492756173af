import type { StyleProp, ViewStyle } from 'react-native';

import type { IconName } from '../components';
import type { Coordinates } from './location';

export interface MapPin {
  id: string;
  title: string;
  coordinates: Coordinates;
  color: string;
  icon: IconName;
}

export interface PinMapProps {
  /** At least one. The map frames all of them. */
  pins: readonly MapPin[];
  selectedPinId?: string | null;
  /** Without it the map is a picture that ignores touches, so a scroll view can contain it. */
  onPinPress?: (pinId: string) => void;
  /** Must give the map a height. */
  style?: StyleProp<ViewStyle>;
}
