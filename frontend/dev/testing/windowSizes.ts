import { Dimensions } from 'react-native';

export const WINDOW_SIZES = {
  phone: { width: 390, height: 844 },
  landscapePhone: { width: 844, height: 390 },
  tablet: { width: 1180, height: 820 },
};

/** Call it before `renderApp`. Each test starts at the phone size. */
export function setWindowSize(size: { width: number; height: number }): void {
  const metrics = { ...size, scale: 3, fontScale: 1 };
  Dimensions.set({ window: metrics, screen: metrics });
}
