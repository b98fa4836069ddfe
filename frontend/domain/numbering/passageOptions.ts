import { findObstacle } from '@/domain/course/findObstacles';
import { getEntries } from '@/domain/course/getEntries';
import type { Course, NumberEntry, TurnDirection } from '@/domain/course/types';
import { rotateObstacles } from '@/domain/editing/transformObstacles';
import { OBSTACLE_SPECS, type Traversal } from '@/domain/obstacles/obstacleSpecs';
import { chooseEntryPosition } from '@/domain/path/chooseEntryPosition';

import { replaceEntries, setEntryField } from './replaceEntries';

const OPPOSITE_TURNS = { auto: 'auto', left: 'right', right: 'left' } as const;
const OPPOSITE_POSITIONS = { center: 'center', entry: 'exit', exit: 'entry' } as const;

function getEntryTraversal(course: Course, entry: NumberEntry): Traversal {
  const obstacle = findObstacle(course, entry.obstacleId);
  return obstacle ? OBSTACLE_SPECS[obstacle.kind].traversal : 'none';
}

export function canSwitchEntrySide(course: Course, entry: NumberEntry): boolean {
  const traversal = getEntryTraversal(course, entry);
  return traversal === 'eitherWay' || traversal === 'oneWay';
}

/** True if switching the side of `entry` also switches other entries, in any set. */
export function isEntrySideShared(course: Course, entry: NumberEntry): boolean {
  const obstacleEntries = course.numberSets
    .flatMap(({ entries }) => entries)
    .filter(({ obstacleId }) => obstacleId === entry.obstacleId);
  return getEntryTraversal(course, entry) === 'oneWay' && obstacleEntries.length > 1;
}

/** Makes the dog enter from the other side. A one-way obstacle is rotated by 180° for that. */
export function switchEntrySide(course: Course, setNo: number, number: number): Course {
  const entry = getEntries(course, setNo)[number - 1];
  if (!entry || !canSwitchEntrySide(course, entry)) return course;
  if (getEntryTraversal(course, entry) === 'oneWay') {
    return rotateObstacles(course, [entry.obstacleId], 180);
  }
  const position =
    entry.position === 'center' ? chooseEntryPosition(course, setNo, number - 1) : entry.position;
  return setEntryField(course, setNo, number, 'position', position === 'exit' ? 'entry' : 'exit');
}

export function setTurnDirection(
  course: Course,
  setNo: number,
  number: number,
  turnDirection: TurnDirection,
): Course {
  return setEntryField(course, setNo, number, 'turnDirection', turnDirection);
}

/** Swaps left and right for the obstacles' entries in every set. */
export function mirrorTurnDirections(course: Course, obstacleIds: readonly string[]): Course {
  const mirrorEntry = (entry: NumberEntry): NumberEntry =>
    entry.turnDirection !== 'auto' && obstacleIds.includes(entry.obstacleId)
      ? { ...entry, turnDirection: OPPOSITE_TURNS[entry.turnDirection] }
      : entry;
  return course.numberSets.reduce(
    (result, { setNo, entries }) => replaceEntries(result, setNo, entries.map(mirrorEntry)),
    course,
  );
}

/**
 * Returns the entry for running the same line backwards. A turn after an obstacle would precede it,
 * so only the side of a barrel or gate carries over.
 */
export function reverseEntry(course: Course, entry: NumberEntry): NumberEntry {
  const traversal = getEntryTraversal(course, entry);
  return {
    ...entry,
    position: traversal === 'eitherWay' ? OPPOSITE_POSITIONS[entry.position] : entry.position,
    turnDirection: traversal === 'around' ? OPPOSITE_TURNS[entry.turnDirection] : 'auto',
  };
}
