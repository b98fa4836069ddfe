/** The values that the server accepts in `Course.rules`, in metres and metres per second. */
export const RULE_VALUE_RANGES = {
  gap: { min: 0, max: 100 },
  length: { min: 0, max: 1000 },
  speed: { min: 0.5, max: 10 },
} as const;
