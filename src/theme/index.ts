export { createThemedStyles } from './createThemedStyles';
export { radii, sizes, spacing } from './metrics';
export { durations, timings } from './motion';
export { createNavigationTheme } from './navigationTheme';
export { tones, type ColorName, type Tone } from './palettes';
export {
  HeroThemeProvider,
  ThemeProvider,
  useTheme,
  type AppearancePreference,
} from './ThemeProvider';
export { themes } from './themes';
export { fonts, getMaximumFontScale, typography, type TextVariant } from './typography';
export { useIsCompactLayout, useIsLargeTextLayout } from './useTextLayout';
