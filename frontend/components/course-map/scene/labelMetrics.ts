import type { LabelType } from './types';

type LabelSize = { width: number; height: number; fontSize: number };

/** In points. */
const LABEL_METRICS: Record<LabelType, { height: number; fontSize: number; padding: number }> = {
  number: { height: 19, fontSize: 11.5, padding: 5 },
  legLength: { height: 15, fontSize: 10.5, padding: 6 },
  caption: { height: 14, fontSize: 11, padding: 2 },
  coordinates: { height: 12, fontSize: 9, padding: 0 },
};

/** The advance of a digit in the bundled font, as a fraction of the font size. */
const CHARACTER_WIDTH_RATIO = 0.6;

/** Estimates a label's size in points. SVG text cannot be measured before it is drawn. */
export function measureLabel(type: LabelType, text: string, symbolScale: number): LabelSize {
  const { height, fontSize, padding } = LABEL_METRICS[type];
  const textWidth = text.replaceAll(' ', '').length * fontSize * CHARACTER_WIDTH_RATIO;
  return {
    width: Math.max(height, textWidth + padding) * symbolScale,
    height: height * symbolScale,
    fontSize: fontSize * symbolScale,
  };
}
