import { useWindowDimensions } from 'react-native';

import { useMeasuring } from '@/components/measuring/useMeasuring';
import { MAX_FONT_SCALE } from '@/constants/theme';
import type { Units } from '@/domain/course/types';

/** Fits "60.0" and "197.0" in the large digits, with a gap before them. */
const COLUMN_WIDTHS: Record<Units, number> = { m: 70, ft: 78 };

export function useCoordinateColumnWidth(): number {
  const { units } = useMeasuring();
  const { fontScale } = useWindowDimensions();
  return COLUMN_WIDTHS[units] * Math.min(fontScale, MAX_FONT_SCALE.toolbar);
}
