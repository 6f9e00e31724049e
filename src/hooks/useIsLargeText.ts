import { useWindowDimensions } from 'react-native';

const MIN_SCALED_WINDOW_WIDTH = 280;

/** True when the text is too large for side-by-side layouts at this window width. */
export function useIsLargeText(): boolean {
  const { width, fontScale } = useWindowDimensions();
  return width / fontScale < MIN_SCALED_WINDOW_WIDTH;
}
