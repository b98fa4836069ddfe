import { buildAutomaticDogPath } from './buildAutomaticDogPath';
import { buildManualDogPath } from './buildManualDogPath';
import { getPassages } from './getPassages';
import { findStoredControlPoints } from './manualDogPath';
import type { DogPathInput, DogPath } from './types';

/**
 * Returns the dog path of set `setNo`: the hand-edited one if there is one, otherwise the automatic
 * one. Results are cached and must not be mutated. Legs that an edit does not affect keep their
 * object identity.
 */
export function buildDogPath(course: DogPathInput, setNo: number): DogPath {
  const passages = getPassages(course, setNo);
  const controlPoints = findStoredControlPoints(course, setNo);
  return controlPoints
    ? buildManualDogPath(controlPoints, passages)
    : buildAutomaticDogPath(passages, course);
}
