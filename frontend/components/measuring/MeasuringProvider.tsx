import { useState, type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import LoadingState from '@/components/LoadingState';
import { useFormatters } from '@/components/useFormatters';
import { useStoredValue } from '@/context/useStoredValue';
import { DEFAULT_MEASURING_ORIGIN } from '@/domain/build/measuringOrigin';
import type { Course } from '@/domain/course/types';

import { createMeasuringFormatters } from './createMeasuringFormatters';
import MeasuringSheet from './MeasuringSheet';
import { MeasuringContext } from './useMeasuring';

type Props = {
  /** Supplies the ring that is measured, and the units until the crew chooses its own. */
  course: Course;
  children: ReactNode;
};

/** Provides the origin and units stored on this device, and hosts the sheet that changes them. */
export default function MeasuringProvider({ course, children }: Props): ReactElement {
  const { t } = useTranslation();
  const formatters = useFormatters();
  const storedOrigin = useStoredValue('device/measuringOrigin', DEFAULT_MEASURING_ORIGIN);
  const storedUnits = useStoredValue('device/measuringUnits', course.units);
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  if (!storedOrigin.isLoaded || !storedUnits.isLoaded) return <LoadingState />;

  const origin = storedOrigin.value;
  const units = storedUnits.value;
  const measuring = {
    ...createMeasuringFormatters({ ringSize: course, origin, units }, formatters, t),
    origin,
    units,
    openMeasuringSheet: () => setIsSheetOpen(true),
  };

  return (
    <MeasuringContext value={measuring}>
      {children}
      {isSheetOpen && (
        <MeasuringSheet
          origin={origin}
          units={units}
          onOriginChange={storedOrigin.setValue}
          onUnitsChange={storedUnits.setValue}
          onClose={() => setIsSheetOpen(false)}
        />
      )}
    </MeasuringContext>
  );
}
