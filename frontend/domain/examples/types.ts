import type { Course, EntryPosition, Obstacle, RuleSetId } from '@/domain/course/types';

type ExampleObstacle = Pick<Obstacle, 'kind' | 'x' | 'y' | 'rotation'> &
  Partial<Pick<Obstacle, 'length' | 'curve'>> & {
    /** The numbers at which the obstacle is taken, each with the end at which the dog enters. */
    numbers?: Record<number, EntryPosition>;
  };

export type ExampleDesign = Pick<Course, 'width' | 'length' | 'grade' | 'height'> & {
  ruleSet: RuleSetId;
  /** Metres per second. */
  speed: number | null;
  obstacles: ExampleObstacle[];
};
