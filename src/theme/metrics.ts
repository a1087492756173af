export const spacing = {
  xxs: 2,
  xs: 4,
  sm: 8,
  md: 12,
  lg: 16,
  xl: 24,
  xxl: 32,
  gutter: 16,
} as const;

export const radii = {
  tile: 14,
  banner: 16,
  card: 22,
  hero: 28,
  sheet: 30,
  pill: 999,
} as const;

export const sizes = {
  touchTarget: 44,
  control: 52,
  tabBar: 56,
} as const;
