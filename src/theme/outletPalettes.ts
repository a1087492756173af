export interface OutletPalette {
  /** Carries white text, and `light` glyphs. */
  deep: string;
  main: string;
  light: string;
  /** Carries `deep` glyphs. */
  tint: string;
}

/** The colours that staff choose from for an outlet's artwork, icon tile and map pin. */
export const outletPalettes = {
  amber: { deep: '#4F3408', main: '#B5730D', light: '#F6CD7E', tint: '#FCF0D8' },
  berry: { deep: '#5A1631', main: '#C23B6B', light: '#F7B1C9', tint: '#FCE6EE' },
  clay: { deep: '#57230F', main: '#C2552B', light: '#F7B99C', tint: '#FCE9DF' },
  forest: { deep: '#0B3F2E', main: '#12855F', light: '#8CE0BC', tint: '#DFF2E8' },
  ocean: { deep: '#14304F', main: '#2A72BD', light: '#A3CBF5', tint: '#E3EEFB' },
  plum: { deep: '#42204A', main: '#8B4BA0', light: '#DBB4E8', tint: '#F3E7F7' },
  slate: { deep: '#28323C', main: '#5D7083', light: '#BDCAD6', tint: '#E7ECF1' },
  teal: { deep: '#0A3C42', main: '#11828F', light: '#8FDCE3', tint: '#DCF3F5' },
} as const satisfies Record<string, OutletPalette>;
