import { getAngleDifference } from '@/domain/geometry/angle';

import { getPassageSpec } from './passageSpecs';
import type { Passage } from './types';

/** Returns the obstacle's axis at `end` in the direction of travel, without the dog's lean. */
export function getAxisHeading(passage: Passage, end: 'entry' | 'exit'): number {
  const { kind, rotation } = passage.obstacle;
  const { heading } = passage[end];
  if (!getPassageSpec(kind).isCrossed) return heading;
  return Math.abs(getAngleDifference(rotation, heading)) > 90 ? rotation + 180 : rotation;
}
