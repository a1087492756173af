import type { BottomTabBarProps } from '@react-navigation/bottom-tabs';
import { View } from 'react-native';

import {
  createThemedStyles,
  radii,
  sizes,
  spacing,
  useIsCompactLayout,
  useIsLargeTextLayout,
} from '../../theme';
import { Icon, type IconName } from '../Icon';
import { useBottomInset } from '../Screen';
import { Text } from '../Text';
import { Touchable } from '../Touchable';
import { TabBarFade } from './TabBarFade';

// Five 44-point targets and one label must fit in 320 points.
const MAXIMUM_FONT_SCALE_WITH_ICON = 1.1;
const MAXIMUM_FONT_SCALE_WITHOUT_ICON = 1.5;

interface TabBarProps extends BottomTabBarProps {
  /** The icon of each route, by route name. The route name is also its label. */
  icons: Record<string, IconName>;
}

export function TabBar({ state, navigation, icons }: TabBarProps) {
  const styles = useStyles();
  const bottomInset = useBottomInset();
  const margin = useIsCompactLayout() ? spacing.md : spacing.xl;
  const isLargeText = useIsLargeTextLayout();
  const maximumFontScale = isLargeText
    ? MAXIMUM_FONT_SCALE_WITHOUT_ICON
    : MAXIMUM_FONT_SCALE_WITH_ICON;

  return (
    <>
      <TabBarFade height={bottomInset + sizes.tabBar + spacing.lg} />
      <View
        role="tablist"
        style={[styles.bar, { bottom: bottomInset, left: margin, right: margin }]}>
        {state.routes.map((route, index) => {
          const isSelected = index === state.index;
          const icon = icons[route.name];
          const color = isSelected ? 'onPrimary' : 'textSecondary';

          function selectTab() {
            const event = navigation.emit({
              type: 'tabPress',
              target: route.key,
              canPreventDefault: true,
            });
            if (!isSelected && !event.defaultPrevented) {
              navigation.navigate(route.name);
            }
          }

          return (
            <Touchable
              key={route.key}
              role="tab"
              aria-label={route.name}
              aria-selected={isSelected}
              onPress={selectTab}
              style={[styles.tab, isSelected && styles.selectedTab]}>
              {icon && !(isSelected && isLargeText) && <Icon name={icon} color={color} />}
              {isSelected && (
                <Text
                  variant="labelSmall"
                  color={color}
                  numberOfLines={1}
                  maxFontSizeMultiplier={maximumFontScale}
                  style={styles.label}>
                  {route.name}
                </Text>
              )}
            </Touchable>
          );
        })}
      </View>
    </>
  );
}

const useStyles = createThemedStyles(({ colors, shadows }) => ({
  bar: {
    position: 'absolute',
    flexDirection: 'row',
    height: sizes.tabBar,
    padding: (sizes.tabBar - sizes.touchTarget) / 2 - 1,
    borderWidth: 1,
    borderColor: colors.border,
    borderRadius: radii.pill,
    backgroundColor: colors.surface,
    boxShadow: shadows.floating,
  },
  tab: {
    flexGrow: 1,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.xs + spacing.xxs,
    minWidth: sizes.touchTarget,
    borderRadius: radii.pill,
  },
  selectedTab: { flexShrink: 1, paddingHorizontal: spacing.sm, backgroundColor: colors.primary },
  label: { flexShrink: 1 },
}));
