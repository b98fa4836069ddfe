import { COURSE_LIMITS } from '@/domain/course/limits';

type CountLimitName = 'obstacleCount' | 'numberSetCount' | 'entriesPerSet' | 'pointsPerPathKind';

type RefusalReason = CountLimitName | 'courseSize' | 'doesNotFit' | 'notNumberable';

/** Thrown by an edit that would break a rule of the course. The course stays unchanged. */
export class EditRefusedError extends Error {
  readonly reason: RefusalReason;
  readonly limit: number | undefined;

  constructor(reason: RefusalReason, limit?: number) {
    super(`Edit refused: reason=${reason}, limit=${limit ?? 'none'}`);
    this.name = 'EditRefusedError';
    this.reason = reason;
    this.limit = limit;
  }
}

export function assertWithinLimit(limitName: CountLimitName, count: number): void {
  const limit = COURSE_LIMITS[limitName];
  if (count > limit) throw new EditRefusedError(limitName, limit);
}
