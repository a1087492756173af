import { palettes, tones } from './palettes';

// WCAG 2.2, success criteria 1.4.3 and 1.4.11.
const TEXT_CONTRAST_MINIMUM = 4.5;
const CONTROL_CONTRAST_MINIMUM = 3;

function calculateLuminance(hexColor) {
  const [red, green, blue] = hexColor.match(/\w\w/g).map(component => {
    const value = parseInt(component, 16) / 255;
    return value <= 0.04045 ? value / 12.92 : ((value + 0.055) / 1.055) ** 2.4;
  });
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
}

function calculateContrast(firstColor, secondColor) {
  const luminances = [firstColor, secondColor].map(calculateLuminance);
  return (Math.max(...luminances) + 0.05) / (Math.min(...luminances) + 0.05);
}

function listPairs(foregrounds, backgrounds) {
  return foregrounds.flatMap(foreground => backgrounds.map(background => [foreground, background]));
}

const TEXT_PAIRS = [
  ...listPairs(
    ['textPrimary', 'textSecondary', 'primary', 'warning', 'error', 'info'],
    ['background', 'surface'],
  ),
  ...listPairs(['onHero', 'onHeroSecondary', 'heroAccent'], ['hero']),
  ...Object.values(tones).map(({ foreground, background }) => [foreground, background]),
  ['textPrimary', 'surfaceMuted'],
  ['onError', 'error'],
  ['qrModule', 'qrBackground'],
];

it('measures black on white as 21:1', () => {
  expect(calculateContrast('#000000', '#FFFFFF')).toBeCloseTo(21);
});

describe.each(Object.entries(palettes))('the %s palette', (_name, palette) => {
  it('gives every text pair 4.5:1 contrast', () => {
    const failingPairs = TEXT_PAIRS.filter(
      ([foreground, background]) =>
        calculateContrast(palette[foreground], palette[background]) < TEXT_CONTRAST_MINIMUM,
    );

    expect(failingPairs).toEqual([]);
  });

  it('gives control outlines 3:1 contrast', () => {
    expect(calculateContrast(palette.outline, palette.surface)).toBeGreaterThanOrEqual(
      CONTROL_CONTRAST_MINIMUM,
    );
  });
});
