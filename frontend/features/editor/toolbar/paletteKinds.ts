import type { CourseType, ObstacleKind } from '@/domain/course/types';
import { OBSTACLE_KINDS } from '@/domain/obstacles/obstacleSpecs';

const USUAL_KINDS: Record<CourseType, ObstacleKind[]> = {
  agility: [
    'jump',
    'tunnel',
    'weaves',
    'aFrame',
    'dogWalk',
    'seesaw',
    'tyre',
    'wall',
    'longJump',
    'oxer',
    'start',
    'finish',
  ],
  jumping: ['jump', 'tunnel', 'weaves', 'tyre', 'wall', 'longJump', 'oxer', 'start', 'finish'],
  hooper: ['hoop', 'barrel', 'hooperTunnel', 'gate', 'handlerArea', 'start', 'finish'],
};

/** Returns every kind, with those that are usual for `courseType` first. */
export function listPaletteKinds(courseType: CourseType): ObstacleKind[] {
  return [...new Set([...USUAL_KINDS[courseType], ...OBSTACLE_KINDS])];
}
