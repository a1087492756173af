import { fonts } from '../../src/theme';

const ICON_FONT_PATH =
  'node_modules/@react-native-vector-icons/material-design-icons/fonts/MaterialDesignIcons.ttf';

/** Loads the font files that the native projects link. Metro serves the project at `/assets`. */
export async function registerFontFaces(): Promise<void> {
  const fontFaces = [
    ...Object.values(fonts).map(
      name => new FontFace(name, `url(/assets/assets/fonts/${name}.ttf)`),
    ),
    new FontFace('MaterialDesignIcons', `url(/assets/${ICON_FONT_PATH})`),
  ];
  await Promise.all(fontFaces.map(async fontFace => document.fonts.add(await fontFace.load())));
}
