import type { TextStyle } from 'react-native';

/** PostScript names, which are also the file names in assets/fonts. Each implies its weight. */
export const fonts = {
  regular: 'BricolageGrotesque-Regular',
  medium: 'BricolageGrotesque-Medium',
  semibold: 'BricolageGrotesque-SemiBold',
  bold: 'BricolageGrotesque-Bold',
  mono: 'JetBrainsMono-Regular',
  monoSemibold: 'JetBrainsMono-SemiBold',
} as const;

export const typography = {
  display: { fontFamily: fonts.bold, fontSize: 56, lineHeight: 62, letterSpacing: -1.5 },
  displayCompact: { fontFamily: fonts.bold, fontSize: 48, lineHeight: 54, letterSpacing: -1.2 },
  title: { fontFamily: fonts.bold, fontSize: 28, lineHeight: 33, letterSpacing: -0.7 },
  heading: { fontFamily: fonts.bold, fontSize: 22, lineHeight: 27, letterSpacing: -0.4 },
  section: { fontFamily: fonts.bold, fontSize: 17, lineHeight: 22, letterSpacing: -0.2 },
  label: { fontFamily: fonts.semibold, fontSize: 16, lineHeight: 21, letterSpacing: -0.1 },
  labelSmall: { fontFamily: fonts.semibold, fontSize: 14, lineHeight: 19 },
  input: { fontFamily: fonts.regular, fontSize: 16 },
  body: { fontFamily: fonts.regular, fontSize: 15, lineHeight: 21 },
  caption: { fontFamily: fonts.regular, fontSize: 13.5, lineHeight: 18 },
  captionStrong: { fontFamily: fonts.medium, fontSize: 13.5, lineHeight: 18 },
  tag: { fontFamily: fonts.semibold, fontSize: 12, lineHeight: 16 },
  codeLarge: { fontFamily: fonts.monoSemibold, fontSize: 22, lineHeight: 29, letterSpacing: 1 },
  time: { fontFamily: fonts.monoSemibold, fontSize: 16, lineHeight: 21, letterSpacing: -0.4 },
  code: { fontFamily: fonts.monoSemibold, fontSize: 16, lineHeight: 21, letterSpacing: 1 },
  timeSmall: { fontFamily: fonts.monoSemibold, fontSize: 13, lineHeight: 18 },
  metadata: { fontFamily: fonts.mono, fontSize: 12, lineHeight: 17 },
  overline: { fontFamily: fonts.monoSemibold, fontSize: 12, lineHeight: 17, letterSpacing: 0.4 },
} as const satisfies Record<string, TextStyle>;

export type TextVariant = keyof typeof typography;

/** Text follows the system size up to 200%; styles that are already large grow less. */
export function getMaximumFontScale(variant: TextVariant): number {
  const { fontSize } = typography[variant];
  if (fontSize >= typography.displayCompact.fontSize) {
    return 1.3;
  }
  return fontSize >= typography.heading.fontSize ? 1.6 : 2;
}
