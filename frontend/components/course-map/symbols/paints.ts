import { MAP_COLORS } from '@/constants/theme';

export type LineWeight = 'thin' | 'thick';

type Paint = { fill?: string; stroke?: string; lineWeight?: LineWeight };

const { outline } = MAP_COLORS;

/** In drawing order: ground markings, then tunnels, then the planks above them, then the rest. */
const PAINT_DEFINITIONS = {
  areaLine: { stroke: MAP_COLORS.handlerPath, lineWeight: 'thick' },
  areaMark: { fill: MAP_COLORS.handlerPath },
  startLine: { fill: MAP_COLORS.startLine, stroke: outline },
  cloth: { fill: MAP_COLORS.tunnelRib, stroke: outline },
  tunnel: { fill: MAP_COLORS.tunnel, stroke: outline },
  tunnelRib: { stroke: MAP_COLORS.tunnelRib },
  plank: { fill: MAP_COLORS.plank, stroke: outline },
  contactZone: { fill: MAP_COLORS.contactZone, stroke: outline },
  panel: { fill: MAP_COLORS.wallPanel, stroke: outline },
  bar: { stroke: outline, lineWeight: 'thick' },
  hoopArc: { stroke: MAP_COLORS.wing, lineWeight: 'thick' },
  wing: { fill: MAP_COLORS.wing, stroke: outline },
  neutral: { fill: MAP_COLORS.neutralFill, stroke: outline },
  detail: { stroke: outline },
  solid: { fill: outline },
} satisfies Record<string, Paint>;

export type PaintName = keyof typeof PAINT_DEFINITIONS;

export const PAINTS: Record<PaintName, Paint> = PAINT_DEFINITIONS;

export const PAINT_NAMES = Object.keys(PAINTS) as PaintName[];
