import { StyleSheet, View } from 'react-native';

import type { Outlet } from '../../../api/generated';
import { radii, sizes, useTheme } from '../../../theme';
import { Glyph } from './Glyph';
import { getOutletAppearance } from './outletAppearance';

export function OutletTile({ outlet }: { outlet: Outlet }) {
  const isDark = useTheme().scheme === 'dark';
  const { palette, icons } = getOutletAppearance(outlet);
  return (
    <View style={[styles.tile, { backgroundColor: isDark ? palette.deep : palette.tint }]}>
      <Glyph name={icons[0]} size={23} color={isDark ? palette.light : palette.deep} />
    </View>
  );
}

const styles = StyleSheet.create({
  tile: {
    width: sizes.touchTarget,
    height: sizes.touchTarget,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.tile,
  },
});
