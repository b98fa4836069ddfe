import type { Schemas } from './types';

/** The server's codes, and two for a request that got no response in the server's format. */
export type ApiErrorCode = Schemas['ErrorCode'] | 'unreachable' | 'unexpected_response';

export type ErrorBody = Partial<Schemas['ErrorResponse'] & Schemas['ConflictResponse']>;

export class ApiError extends Error {
  readonly code: ApiErrorCode;
  /** Null when no response arrived. The server may still have processed the request. */
  readonly status: number | null;
  readonly body: ErrorBody;

  constructor(code: ApiErrorCode, status: number | null = null, body: ErrorBody = {}) {
    super(body.message ?? `request failed with code ${code} and status ${status}`);
    this.name = 'ApiError';
    this.code = code;
    this.status = status;
    this.body = body;
  }
}

export function hasStatus(error: unknown, ...statuses: number[]): error is ApiError {
  return error instanceof ApiError && error.status !== null && statuses.includes(error.status);
}

/** True if the server refused the request's body, so that sending it again cannot succeed. */
export function isBodyRefused(error: unknown): error is ApiError {
  return hasStatus(error, 413, 422);
}
