import { useWindowDimensions } from 'react-native';

const MINIMUM_REGULAR_WIDTH = 350;
const MINIMUM_COMPACT_WIDTH = 270;

/** Returns the window's width in points, as if text were at 100%. */
function useEffectiveWidth(): number {
  const { width, fontScale } = useWindowDimensions();
  return width / fontScale;
}

/** Returns whether a narrow window or large text leaves too little width for side-by-side rows. */
export function useIsCompactLayout(): boolean {
  return useEffectiveWidth() < MINIMUM_REGULAR_WIDTH;
}

/** Returns whether text is so large that it needs the whole width, with no icon or column beside it. */
export function useIsLargeTextLayout(): boolean {
  return useEffectiveWidth() < MINIMUM_COMPACT_WIDTH;
}
