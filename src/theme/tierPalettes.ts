/** Each tier's metal. Both themes share them, like the colours of a physical card. */
export const tierPalettes = {
  Base: { background: '#BFEBD6', foreground: '#0B3327' },
  Silver: { background: '#E2E7EA', foreground: '#232B31' },
  Gold: { background: '#F5CF76', foreground: '#3F2B05' },
  Platinum: { background: '#CFC8F2', foreground: '#251E4D' },
} as const;
