import { useMemo } from 'react';

import { useTicks, type Ticks } from '@/components/ticks/useTicks';
import { useStoredValue } from '@/context/useStoredValue';
import { getPairingKey } from '@/domain/compare/obstaclePairing';
import { planChangeover, type ChangeoverPlan } from '@/domain/compare/planChangeover';
import { getEnclosingRingSize } from '@/domain/compare/ringSizes';
import { splitStepsByArea, type WorkArea } from '@/domain/compare/splitStepsByArea';
import type { Course } from '@/domain/course/types';
import { useCurrentUser } from '@/features/auth/session/hooks';

export type Changeover = {
  plan: ChangeoverPlan;
  workAreas: WorkArea[];
  ticks: Ticks;
  personCount: number;
  setPersonCount: (personCount: number) => void;
};

/** The plan, with the ticks and the size of the crew that are stored on this device. */
export function useChangeover(sourceCourse: Course, targetCourse: Course): Changeover {
  const user = useCurrentUser();
  // Planning a full course is too slow to repeat on every tick.
  const plan = useMemo(
    () => planChangeover(sourceCourse, targetCourse),
    [sourceCourse, targetCourse],
  );
  const { value: personCount, setValue: setPersonCount } = useStoredValue(
    'device/changeoverPersonCount',
    1,
  );
  const ticks = useTicks(
    `user/${user.id}/changeoverTicks/${sourceCourse.id}/${targetCourse.id}`,
    plan.steps.map(getPairingKey),
  );
  const workAreas = splitStepsByArea(
    plan.steps,
    getEnclosingRingSize(sourceCourse, targetCourse),
    personCount,
  );
  return { plan, workAreas, ticks, personCount, setPersonCount };
}
