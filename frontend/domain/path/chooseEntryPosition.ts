import { findObstacle } from '@/domain/course/findObstacles';
import { getEntries } from '@/domain/course/getEntries';
import type { EntryPosition } from '@/domain/course/types';
import { OBSTACLE_SPECS } from '@/domain/obstacles/obstacleSpecs';

import { buildAutomaticDogPath } from './buildAutomaticDogPath';
import { getPassages } from './getPassages';
import type { DogPathInput } from './types';

/** Metres. Within this difference the two directions tie, and forward wins. */
const TIE_TOLERANCE = 0.001;

/** How a neighbour is taken, such as the side of a barrel, depends on its own neighbours. */
const AFFECTED_NEIGHBOR_COUNT = 2;

/** Measures the line through the numbers around `entryIndex`, with `position` at that entry. */
function measureLine(
  course: DogPathInput,
  setNo: number,
  entryIndex: number,
  position: EntryPosition,
): number {
  const entries = getEntries(course, setNo)
    .map((entry, index) => (index === entryIndex ? { ...entry, position } : entry))
    .filter((_, index) => Math.abs(index - entryIndex) <= AFFECTED_NEIGHBOR_COUNT);
  const passages = getPassages({ ...course, numberSets: [{ setNo, entries }] }, setNo);
  return buildAutomaticDogPath(passages, course).totalLength;
}

/**
 * Returns the `position` to store for the existing entry at `entryIndex`: the end that gives the
 * shorter line, or `center` where the obstacle has no ends or the entry has no neighbour.
 */
export function chooseEntryPosition(
  course: DogPathInput,
  setNo: number,
  entryIndex: number,
): EntryPosition {
  const entries = getEntries(course, setNo);
  const obstacle = findObstacle(course, entries[entryIndex].obstacleId);
  const traversal = obstacle && OBSTACLE_SPECS[obstacle.kind].traversal;
  if (traversal === 'oneWay') return 'entry';
  if (traversal !== 'eitherWay' || entries.length < 2) return 'center';

  const forwardLength = measureLine(course, setNo, entryIndex, 'entry');
  const reversedLength = measureLine(course, setNo, entryIndex, 'exit');
  return reversedLength < forwardLength - TIE_TOLERANCE ? 'exit' : 'entry';
}
