const DATE_PATTERN = /^(?!0000)\d{4}-\d{2}-\d{2}$/;

/** True if `text` is `YYYY-MM-DD` and that day exists. */
export function isCalendarDate(text: string): boolean {
  const timestamp = `${text}T00:00:00.000Z`;
  return DATE_PATTERN.test(text) && new Date(timestamp).toJSON() === timestamp;
}
