import { createContext, useContext } from 'react';

import type { MeasuringOrigin } from '@/domain/build/measuringOrigin';
import type { Units } from '@/domain/course/types';

import type { MeasuringFormatters } from './createMeasuringFormatters';

type Measuring = MeasuringFormatters & {
  origin: MeasuringOrigin;
  units: Units;
  openMeasuringSheet: () => void;
};

export const MeasuringContext = createContext<Measuring | null>(null);

/** Returns the crew's origin and units, with formatters that apply them. */
export function useMeasuring(): Measuring {
  const measuring = useContext(MeasuringContext);
  if (!measuring) throw new Error('useMeasuring requires a MeasuringProvider');
  return measuring;
}
