import type { PathProps } from 'react-native-svg';

import { MAP_COLORS } from '@/constants/theme';
import type { PathKind } from '@/domain/course/types';

/** Lengths are in points. The dash patterns keep the paths distinct in a black-and-white print. */
const PATH_STYLES: Record<PathKind, { color: string; width: number; dashes?: number[] }> = {
  dog: { color: MAP_COLORS.dogPath, width: 1.7 },
  handler: { color: MAP_COLORS.handlerPath, width: 2, dashes: [7, 6] },
  judge: { color: MAP_COLORS.judgePath, width: 2.4, dashes: [0.1, 5.5] },
};

/** `pointSize` is the length of one point in the units of the path's data. */
export function getPathProps(kind: PathKind, pointSize: number): PathProps {
  const { color, width, dashes } = PATH_STYLES[kind];
  return {
    fill: 'none',
    stroke: color,
    strokeWidth: width * pointSize,
    strokeDasharray: dashes?.map((length) => length * pointSize),
    strokeLinecap: 'round',
    strokeLinejoin: 'round',
  };
}
