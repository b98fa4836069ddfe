/** The server enforces the same values. Text lengths count Unicode code points. */
export const COURSE_LIMITS = {
  obstacleCount: 200,
  numberSetCount: 9,
  entriesPerSet: 100,
  pointsPerPathKind: 1000,
  textLength: 80,
  labelCount: 20,
  labelLength: 30,
  heightCm: 200,
} as const;

/** The values that the server accepts for the x and y of a point, in metres. */
export const COORDINATE_RANGE = { min: -100, max: 200 } as const;
