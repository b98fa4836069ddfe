import { useWindowDimensions } from 'react-native';

const TABLET_MIN_SIDE = 600;

type Layout = {
  width: number;
  height: number;
  isLandscape: boolean;
  /** A tablet in either orientation, or a desktop window. */
  isTablet: boolean;
  isLandscapePhone: boolean;
};

export function useLayout(): Layout {
  const { width, height } = useWindowDimensions();
  const isLandscape = width > height;
  const isTablet = Math.min(width, height) >= TABLET_MIN_SIDE;
  return { width, height, isLandscape, isTablet, isLandscapePhone: isLandscape && !isTablet };
}
