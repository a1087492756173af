import { palettes, type Palette } from './palettes';

export type ColorScheme = 'light' | 'dark';

export interface Theme {
  scheme: ColorScheme;
  colors: Palette;
  /** Values for the `boxShadow` style. */
  shadows: { card: string; floating: string };
}

const lightShadows = {
  card: '0 2px 6px rgba(21, 32, 27, 0.05)',
  floating: '0 8px 24px rgba(21, 32, 27, 0.16)',
};

const darkShadows = {
  card: '0 2px 6px rgba(0, 0, 0, 0.16)',
  floating: '0 8px 24px rgba(0, 0, 0, 0.45)',
};

export const themes: Record<ColorScheme, Theme> = {
  light: { scheme: 'light', colors: palettes.light, shadows: lightShadows },
  dark: { scheme: 'dark', colors: palettes.dark, shadows: darkShadows },
};

export const heroThemes: Record<ColorScheme, Theme> = {
  light: { ...themes.light, colors: palettes.lightHero },
  dark: { ...themes.dark, colors: palettes.darkHero },
};
