import { createCourse } from '@/domain/course/createCourse';
import type { Course, CourseType, NumberEntry, Obstacle, Units } from '@/domain/course/types';
import { createObstacle } from '@/domain/obstacles/createObstacle';

import { AGILITY_DESIGN } from './agilityDesign';
import { HOOPER_DESIGN } from './hooperDesign';
import { JUMPING_DESIGN } from './jumpingDesign';
import type { ExampleDesign } from './types';

type ExampleOptions = { title: string; units: Units; createId: () => string };

const DESIGNS: Record<CourseType, ExampleDesign> = {
  agility: AGILITY_DESIGN,
  jumping: JUMPING_DESIGN,
  hooper: HOOPER_DESIGN,
};

/** Creates a numbered course that passes the checks of its rule set. */
export function createExampleCourse(
  type: CourseType,
  { title, units, createId }: ExampleOptions,
): Course {
  const design = DESIGNS[type];
  const { width, length, grade, height, ruleSet, speed } = design;
  const course = createCourse({ id: createId(), title, units, width, length, type });

  const obstacles: Obstacle[] = [];
  const entries: NumberEntry[] = [];
  for (const { numbers = {}, ...placement } of design.obstacles) {
    const obstacleId = createId();
    obstacles.push({ ...createObstacle(obstacleId, placement.kind, placement), ...placement });
    for (const [number, position] of Object.entries(numbers)) {
      entries.push({ number: Number(number), obstacleId, position, turnDirection: 'auto' });
    }
  }
  entries.sort((first, second) => first.number - second.number);

  return {
    ...course,
    grade,
    height,
    obstacles,
    numberSets: [{ setNo: 1, entries }],
    rules: { ...course.rules, ruleSet, speed },
  };
}
