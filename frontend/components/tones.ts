import type { ColorName } from '@/constants/theme';

export type Tone = 'neutral' | 'primary' | 'success' | 'danger' | 'selection';

export const TONE_COLORS: Record<Tone, { foreground: ColorName; background: ColorName }> = {
  neutral: { foreground: 'text', background: 'surfaceMuted' },
  primary: { foreground: 'text', background: 'primary' },
  success: { foreground: 'success', background: 'successSurface' },
  danger: { foreground: 'danger', background: 'dangerSurface' },
  selection: { foreground: 'selection', background: 'selectionSurface' },
};
