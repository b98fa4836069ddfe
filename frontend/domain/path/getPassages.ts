import { memoizeByFirstArgument } from '@/domain/cache/memoizeByFirstArgument';
import { getEntries } from '@/domain/course/getEntries';
import type { NumberEntry, Obstacle } from '@/domain/course/types';

import { COURSE_CACHE_CAPACITY, ENTRY_CACHE_CAPACITY } from './cacheCapacities';
import { createPassage } from './createPassage';
import { createPassageContext, type ResolvedEntry, type Repetition } from './passageContext';
import type { DogPathInput, Passage } from './types';

const resolveEntry = memoizeByFirstArgument(
  ENTRY_CACHE_CAPACITY,
  (entry: NumberEntry, obstacle: Obstacle): ResolvedEntry => ({ entry, obstacle }),
);

const latestPassages = new WeakMap<ResolvedEntry, Passage>();

function haveSameShape(first: Passage, second: Passage): boolean {
  return (
    first.entry.x === second.entry.x &&
    first.entry.y === second.entry.y &&
    first.entry.heading === second.entry.heading &&
    first.length === second.length &&
    first.requiredExitTurn === second.requiredExitTurn
  );
}

/** A moved neighbour often leaves a passage unchanged. Reusing it keeps its other leg cached. */
function internPassage(resolvedEntry: ResolvedEntry, passage: Passage): Passage {
  const latestPassage = latestPassages.get(resolvedEntry);
  if (latestPassage && haveSameShape(latestPassage, passage)) return latestPassage;
  latestPassages.set(resolvedEntry, passage);
  return passage;
}

const getPassage = memoizeByFirstArgument(
  ENTRY_CACHE_CAPACITY,
  (
    _entry: NumberEntry,
    current: ResolvedEntry,
    previous: ResolvedEntry | undefined,
    next: ResolvedEntry | undefined,
    repetition: Repetition | null,
    width: number,
    length: number,
  ): Passage =>
    internPassage(
      current,
      createPassage(createPassageContext(current, previous, next, repetition, { width, length })),
    ),
);

/** Skips repeats of the same obstacle, which say nothing about the direction of travel. */
function findNeighbor(
  sequence: ResolvedEntry[],
  index: number,
  step: 1 | -1,
): ResolvedEntry | undefined {
  let neighborIndex = index + step;
  while (sequence[neighborIndex]?.obstacle === sequence[index].obstacle) neighborIndex += step;
  return sequence[neighborIndex];
}

function findRepetition(sequence: ResolvedEntry[], index: number): Repetition | null {
  const { entry, obstacle } = sequence[index];
  const next = sequence[index + 1];
  if (next?.obstacle !== obstacle)
    return sequence[index - 1]?.obstacle === obstacle ? 'last' : null;
  return next.entry.position === entry.position ? 'sameDirection' : 'oppositeDirection';
}

const getPassagesOfEntries = memoizeByFirstArgument(
  COURSE_CACHE_CAPACITY,
  (obstacles: Obstacle[], entries: NumberEntry[], width: number, length: number): Passage[] => {
    const obstaclesById = new Map<string, Obstacle>();
    for (const obstacle of obstacles) obstaclesById.set(obstacle.id, obstacle);
    const sequence = entries.flatMap((entry) => {
      const obstacle = obstaclesById.get(entry.obstacleId);
      return obstacle ? [resolveEntry(entry, obstacle)] : [];
    });
    return sequence.map((current, index) =>
      getPassage(
        current.entry,
        current,
        findNeighbor(sequence, index, -1),
        findNeighbor(sequence, index, 1),
        findRepetition(sequence, index),
        width,
        length,
      ),
    );
  },
);

/** Returns one passage per number of set `setNo`. Unchanged passages keep their object identity. */
export function getPassages(course: Omit<DogPathInput, 'paths'>, setNo: number): Passage[] {
  return getPassagesOfEntries(
    course.obstacles,
    getEntries(course, setNo),
    course.width,
    course.length,
  );
}
