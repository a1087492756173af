import { BottomTabBarHeightContext } from '@react-navigation/bottom-tabs';
import { useContext } from 'react';
import { Platform } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { sizes, spacing } from '../../theme';

// The iOS inset includes a margin above the home indicator. Android's ends at its navigation bar.
const NAVIGATION_BAR_MARGIN = Platform.OS === 'android' ? spacing.sm : 0;

/** Returns the distance in points from the window's bottom edge to a pinned or floating control. */
export function useBottomInset(): number {
  return Math.max(useSafeAreaInsets().bottom + NAVIGATION_BAR_MARGIN, spacing.lg);
}

/** Returns the bottom padding that lets scrolling content clear the home indicator and tab bar. */
export function useBottomClearance(): number {
  const isInsideTabs = useContext(BottomTabBarHeightContext) !== undefined;
  return useBottomInset() + (isInsideTabs ? sizes.tabBar : 0) + spacing.lg;
}
