const DATE_PATTERN = /^(?!0000)\d{4}-\d{2}-\d{2}$/;

/** True if `text` is `YYYY-MM-DD` and that day exists. */
export function isCalendarDate(text: string): boolean {
  const timestamp = `${text}T00:00:00.000Z`;
  return DATE_PATTERN.test(text) && new Date(timestamp).toJSON() === timestamp;
}

/** Converts `YYYY-MM-DD` to local noon, which no daylight saving change moves to another day. */
export function parseCalendarDate(calendarDate: string): Date {
  const [year, month, day] = calendarDate.split('-').map(Number);
  return new Date(year, month - 1, day, 12);
}

/** Returns the local day of `date` as `YYYY-MM-DD`. */
export function formatCalendarDate(date: Date): string {
  const year = String(date.getFullYear()).padStart(4, '0');
  const month = String(date.getMonth() + 1).padStart(2, '0');
  const day = String(date.getDate()).padStart(2, '0');
  return `${year}-${month}-${day}`;
}
