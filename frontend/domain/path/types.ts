import type { Course, Obstacle, Point } from '@/domain/course/types';
import type { Pose } from '@/domain/geometry/vector';

/** The fields of a course on which its dog path depends. */
export type DogPathInput = Pick<Course, 'width' | 'length' | 'obstacles' | 'numberSets' | 'paths'>;

/** The dog's travel over, through or around the obstacle of one number. */
export type Passage = {
  number: number;
  obstacle: Obstacle;
  /** For a jump, tyre or hoop, `entry` and `exit` are both at the centre. */
  entry: Pose;
  exit: Pose;
  /** From `entry` to `exit`. */
  points: Point[];
  length: number;
  /** Degrees, left positive, that the next leg must turn first to honour `turnDirection`; or 0. */
  requiredExitTurn: number;
};

export type PassageShape = Pick<Passage, 'entry' | 'exit' | 'points' | 'requiredExitTurn'>;

/** The dog's travel from the exit of `fromNumber` to the entry of the next number. */
export type Leg = { fromNumber: number; points: Point[]; length: number };

export type DogPath = {
  points: Point[];
  /** Metres, including travel on obstacles. */
  totalLength: number;
  legs: Leg[];
};
