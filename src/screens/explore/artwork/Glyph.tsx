import { MaterialDesignIcons } from '@react-native-vector-icons/material-design-icons/static';
import type { StyleProp, TextStyle } from 'react-native';

import type { IconName } from '../../../components';

interface GlyphProps {
  name: IconName;
  size: number;
  /** A colour value from an outlet palette, where `Icon` takes a theme colour's name. */
  color: string;
  style?: StyleProp<TextStyle>;
}

export function Glyph(props: GlyphProps) {
  return <MaterialDesignIcons aria-hidden {...props} />;
}
