import { isCalendarDate } from '@/domain/import/isCalendarDate';

const TIMESTAMP_PATTERN =
  /^([12]\d{3}-\d\d-\d\d)[T ](\d\d:\d\d:\d\d(?:\.\d+)?)(?:Z|([+-]\d\d):?(\d\d))$/;

/** Converts an RFC 3339 timestamp to `toISOString` form, or returns null if `text` is not one. */
export function normalizeTimestamp(text: string): string | null {
  const match = TIMESTAMP_PATTERN.exec(text);
  if (!match) return null;
  const [, date, time, offsetHours = '+00', offsetMinutes = '00'] = match;
  const epochMs = Date.parse(`${date}T${time}${offsetHours}:${offsetMinutes}`);
  return isCalendarDate(date) && !Number.isNaN(epochMs) ? new Date(epochMs).toISOString() : null;
}
