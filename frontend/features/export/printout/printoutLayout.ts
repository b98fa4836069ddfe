import { getMapMargins } from '@/components/course-map/mapLayout';
import type { RingSize } from '@/domain/course/types';

import type { ExportOptions } from '../exportOptions';

// Lengths are in printout units. One unit is one point at scale 1, and about 0.3 mm on A4 paper.

export const PRINTOUT_PADDING = 28;

/** Every ring gets the same area, so that text prints at about the same size for any shape. */
const RING_AREA = 800 * 480;
const MAX_RING_WIDTH = 1000;

/** The usual height of everything but the map. Long texts make the printout taller. */
const ESTIMATED_TEXT_HEIGHTS = { course: 216, crew: 280 };

type PrintoutLayout = { width: number; mapWidth: number; mapHeight: number };

export function getPrintoutLayout(ring: RingSize): PrintoutLayout {
  const aspectRatio = ring.width / ring.length;
  const ringWidth = Math.min(MAX_RING_WIDTH, Math.sqrt(RING_AREA * aspectRatio));
  const { left, top, right, bottom } = getMapMargins(1);
  const mapWidth = left + ringWidth + right;
  return {
    width: mapWidth + 2 * PRINTOUT_PADDING,
    mapWidth,
    mapHeight: top + ringWidth / aspectRatio + bottom,
  };
}

export function estimatePrintoutAspectRatio(
  ring: RingSize,
  printoutType: ExportOptions['printoutType'],
): number {
  const { width, mapHeight } = getPrintoutLayout(ring);
  return width / (mapHeight + ESTIMATED_TEXT_HEIGHTS[printoutType]);
}
