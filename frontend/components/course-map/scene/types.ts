import type { Projection } from '@/domain/camera/projection';
import type { PathVisibility } from '@/domain/course/pathKinds';
import type { CoursePath, Obstacle, Point } from '@/domain/course/types';
import type { Pose } from '@/domain/geometry/vector';
import type { Circle } from '@/domain/labels/types';
import type { Leg, Passage } from '@/domain/path/types';

export type MapTexts = {
  captions: Partial<Record<Obstacle['kind'], string>>;
  formatLength: (metres: number) => string;
  formatCoordinates: (point: Point) => string;
};

export type SceneOptions = {
  /** Null shows no numbers and no paths. */
  setNo: number | null;
  visiblePaths: PathVisibility;
  /** The legs that show their length: all, or those from the listed numbers. */
  measuredLegs: 'all' | number[];
  /** Areas under the editor's handles. Leg lengths avoid them, and numbers stay in position. */
  coveredCircles?: Circle[];
  showCoordinates: boolean;
  projection: Projection;
  symbolScale: number;
  texts: MapTexts;
};

/** What a map draws, without the labels. An item that an edit leaves alone keeps its identity. */
export type SceneItems = {
  obstacles: Obstacle[];
  passages: Passage[];
  legs: Leg[];
  /** The sections of the dog path. */
  dogLines: Point[][];
  /** Judge and handler paths. */
  strokes: CoursePath[];
};

export type SceneItem = SceneItems[keyof SceneItems][number];

export type LabelType = 'number' | 'legLength' | 'caption' | 'coordinates';

export type MapLabel = {
  key: string;
  type: LabelType;
  text: string;
  /** The item that the label describes. */
  item: SceneItem;
  anchor: Pose;
  center: Point;
};

export type MapScene = SceneItems & { labels: MapLabel[]; options: SceneOptions };
