/** `number` tells the passages of a repeated obstacle apart. It is null for an unnumbered one. */
export type BuildSelection = { obstacleId: string; number: number | null };
