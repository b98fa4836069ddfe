const FIRST_MAX_DELAY_MS = 2_000;
const LAST_MAX_DELAY_MS = 60_000;

/**
 * Exponential backoff: 1-2 s after the first failure, doubling up to 30-60 s. The jitter keeps the
 * devices that lost one server from all returning at once.
 */
export function calculateRetryDelayMs(failureCount: number): number {
  const maxDelayMs = Math.min(FIRST_MAX_DELAY_MS * 2 ** (failureCount - 1), LAST_MAX_DELAY_MS);
  return (maxDelayMs * (1 + Math.random())) / 2;
}
