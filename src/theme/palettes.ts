const lightPalette = {
  background: '#EEF2F0',
  surface: '#FFFFFF',
  surfaceMuted: '#E4EAE7',
  textPrimary: '#15201B',
  textSecondary: '#55615B',
  /** Decorative dividers and card edges. */
  border: '#DDE4E0',
  /** The edge of a control that has no other visible boundary; 3:1 against `surface`. */
  outline: '#7C8882',
  primary: '#087A55',
  onPrimary: '#FFFFFF',
  primaryContainer: '#DFF2E8',
  onPrimaryContainer: '#075E42',
  warning: '#8A5200',
  warningContainer: '#FDF0D5',
  error: '#B3261E',
  onError: '#FFFFFF',
  errorContainer: '#FCE8E6',
  info: '#1B5FA8',
  infoContainer: '#E3EEFB',
  hero: '#0B3327',
  onHero: '#FFFFFF',
  onHeroSecondary: '#A9CDBE',
  heroAccent: '#6FE3B4',
  shimmerHighlight: '#F5F8F6',
  scrim: '#000000',
  /** Scanners need dark modules on a light background, so both themes share these two. */
  qrModule: '#15201B',
  qrBackground: '#FFFFFF',
};

export type Palette = typeof lightPalette;
export type ColorName = keyof Palette;

const darkPalette: Palette = {
  ...lightPalette,
  background: '#111614',
  surface: '#1B2220',
  surfaceMuted: '#28312E',
  textPrimary: '#EEF2F0',
  textSecondary: '#A5B1AB',
  border: '#2E3835',
  outline: '#75827C',
  primary: '#4FD1A1',
  onPrimary: '#06281C',
  primaryContainer: '#153A2C',
  onPrimaryContainer: '#8CE8C4',
  warning: '#F5C062',
  warningContainer: '#3A2C10',
  error: '#FFA399',
  onError: '#43201D',
  errorContainer: '#43201D',
  info: '#93C2F7',
  infoContainer: '#172E48',
  hero: '#0F3D2F',
  shimmerHighlight: '#36413D',
};

/** Maps the ordinary colour roles onto a hero card, so that any component is legible inside one. */
function createHeroPalette({ hero, onHero, onHeroSecondary, heroAccent }: Palette): Palette {
  return {
    ...darkPalette,
    hero,
    background: hero,
    surface: hero,
    surfaceMuted: '#2A5044',
    textPrimary: onHero,
    textSecondary: onHeroSecondary,
    border: '#3A5E52',
    outline: '#7FA596',
    primary: heroAccent,
    primaryContainer: '#1F5442',
    onPrimaryContainer: heroAccent,
    warningContainer: '#3D4A2C',
    errorContainer: '#4A3B34',
    infoContainer: '#1F4A55',
  };
}

export const palettes = {
  light: lightPalette,
  dark: darkPalette,
  lightHero: createHeroPalette(lightPalette),
  darkHero: createHeroPalette(darkPalette),
};

/** The foreground and background of each status tone. */
export const tones = {
  primary: { foreground: 'onPrimaryContainer', background: 'primaryContainer' },
  neutral: { foreground: 'textSecondary', background: 'surfaceMuted' },
  warning: { foreground: 'warning', background: 'warningContainer' },
  error: { foreground: 'error', background: 'errorContainer' },
  info: { foreground: 'info', background: 'infoContainer' },
  solid: { foreground: 'onPrimary', background: 'primary' },
  inverse: { foreground: 'surface', background: 'textPrimary' },
} as const satisfies Record<string, { foreground: ColorName; background: ColorName }>;

export type Tone = keyof typeof tones;
