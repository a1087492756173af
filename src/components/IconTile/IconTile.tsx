import { StyleSheet, View } from 'react-native';

import { radii, sizes, tones, useTheme, type Tone } from '../../theme';
import { Icon, type IconName } from '../Icon';

interface IconTileProps {
  icon: IconName;
  tone?: Tone;
  shape?: 'square' | 'circle';
  /** Width and height in points. */
  size?: number;
}

export function IconTile({
  icon,
  tone = 'primary',
  shape = 'square',
  size = sizes.touchTarget,
}: IconTileProps) {
  const { colors } = useTheme();
  const { foreground, background } = tones[tone];
  return (
    <View
      style={[
        styles.tile,
        styles[shape],
        { width: size, height: size, backgroundColor: colors[background] },
      ]}>
      <Icon name={icon} size={Math.round(size * 0.52)} color={foreground} />
    </View>
  );
}

const styles = StyleSheet.create({
  tile: { alignItems: 'center', justifyContent: 'center' },
  square: { borderRadius: radii.tile },
  circle: { borderRadius: radii.pill },
});
