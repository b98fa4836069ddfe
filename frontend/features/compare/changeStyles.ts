import { TONE_COLORS, type Tone } from '@/components/tones';
import type { ColorName } from '@/constants/theme';
import type { ChangeStatus } from '@/domain/compare/compareCourses';
import type { StepAction } from '@/domain/compare/planChangeover';

/** What a badge on the map or in a row shows. */
export type ChangeSymbol = Exclude<ChangeStatus, 'unchanged'> | 'turned' | 'done';

/** `pathData` is a stroked glyph centred on (0, 0), for a badge of radius 10. */
export const CHANGE_STYLES: Record<ChangeSymbol, { tone: Tone; pathData: string }> = {
  moved: { tone: 'selection', pathData: 'M-4.5 0H4.5M1 -3.5L4.5 0L1 3.5' },
  turned: { tone: 'selection', pathData: 'M3.9 2.3A4.5 4.5 0 1 1 4.2 -1.6M4.8 -5V-1.4H1.2' },
  changed: { tone: 'selection', pathData: 'M-5 1Q-2.5 -5 0 0T5 -1' },
  added: { tone: 'success', pathData: 'M-4.5 0H4.5M0 -4.5V4.5' },
  removed: { tone: 'danger', pathData: 'M-4.5 0H4.5' },
  done: { tone: 'success', pathData: 'M-4.5 0.5L-1.5 3.5L4.5 -3' },
};

export const STEP_SYMBOLS: Record<StepAction, ChangeSymbol> = {
  move: 'moved',
  turn: 'turned',
  bend: 'changed',
  bringIn: 'added',
  takeOut: 'removed',
};

export function getSymbolColor(symbol: ChangeSymbol): ColorName {
  return TONE_COLORS[CHANGE_STYLES[symbol].tone].foreground;
}
