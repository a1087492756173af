import { StyleSheet, View } from 'react-native';
import Svg, { Circle } from 'react-native-svg';

import type { Outlet } from '../../../api/generated';
import { Text } from '../../../components';
import { radii, spacing, useTheme } from '../../../theme';
import { FACADE_HEIGHT, FACADE_WIDTH, FACADES } from './facades';
import { Glyph } from './Glyph';
import { getOutletAppearance } from './outletAppearance';

const FLOOR_HEIGHT = 18;
const SIGN_HEIGHT = 36;

/** Draws the outlet: the facade comes from its category, and the goods and colours from its artwork. */
export function Shopfront({ outlet }: { outlet: Outlet }) {
  const { scheme, colors } = useTheme();
  const { palette, icons } = getOutletAppearance(outlet);
  const { Drawing, iconSlots } = FACADES[outlet.category];
  const isDark = scheme === 'dark';

  return (
    <View
      aria-hidden
      style={[styles.scene, { backgroundColor: isDark ? colors.surfaceMuted : palette.tint }]}>
      <Svg width="100%" height="100%" style={StyleSheet.absoluteFill}>
        <Circle cx="4%" cy={28} r={84} fill={palette.light} opacity={isDark ? 0.08 : 0.4} />
        <Circle cx="99%" cy={128} r={66} fill={palette.light} opacity={isDark ? 0.08 : 0.4} />
      </Svg>
      <View style={styles.facade}>
        <Svg width={FACADE_WIDTH} height={FACADE_HEIGHT}>
          <Drawing palette={palette} />
        </Svg>
        <View style={styles.sign}>
          <Text variant="section" color="onHero" numberOfLines={1} allowFontScaling={false}>
            {outlet.name}
          </Text>
        </View>
        {iconSlots.map(({ x, y, size }, index) => (
          <Glyph
            key={x}
            name={icons[index] ?? icons[0]}
            size={size}
            color={index === 0 ? palette.deep : palette.main}
            style={[styles.goods, { left: x - size / 2, top: y - size }]}
          />
        ))}
      </View>
      <View style={[styles.floor, { backgroundColor: isDark ? palette.deep : palette.light }]} />
    </View>
  );
}

const styles = StyleSheet.create({
  scene: {
    alignItems: 'center',
    paddingTop: spacing.xl,
    borderRadius: radii.hero,
    overflow: 'hidden',
  },
  facade: { width: FACADE_WIDTH, height: FACADE_HEIGHT },
  sign: {
    position: 'absolute',
    left: spacing.xxl,
    right: spacing.xxl,
    height: SIGN_HEIGHT,
    alignItems: 'center',
    justifyContent: 'center',
  },
  goods: { position: 'absolute' },
  floor: { alignSelf: 'stretch', height: FLOOR_HEIGHT },
});
