import { useWindowDimensions } from 'react-native';

const MINIMUM_REGULAR_WIDTH = 350;

/** Returns whether a narrow window or large text leaves too little width for side-by-side rows. */
export function useIsCompactLayout(): boolean {
  const { width, fontScale } = useWindowDimensions();
  return width / fontScale < MINIMUM_REGULAR_WIDTH;
}
