import type { RingSize, Units } from '@/domain/course/types';

import { convertFromMetres, roundDistance } from './conversion';
import { convertHeightFromCentimetres, HEIGHT_UNIT_SYMBOLS } from './height';

export type Formatters = {
  /** "20.5" or "20": at most `maxFractionDigits` decimals (default 2), and no grouping. */
  formatNumber: (value: number, maxFractionDigits?: number) => string;
  /** "5.0": `metres` in `units`, rounded to 0.1 m or 0.5 ft, without the unit. */
  formatDistanceValue: (metres: number, units: Units) => string;
  /** "5.0 m" */
  formatDistance: (metres: number, units: Units) => string;
  /** "40 × 24 m" */
  formatRingSize: (ringSize: RingSize, units: Units) => string;
  /** "60 cm" or "24 in" */
  formatHeight: (heightCm: number, units: Units) => string;
  /** "17 Apr 2027", from a `YYYY-MM-DD` date, in any time zone. */
  formatDate: (calendarDate: string) => string;
  /** "17 Apr 2027, 14:05", from an ISO timestamp, in the device's time zone. */
  formatDateTime: (timestamp: string) => string;
};

const DATE_OPTIONS = { day: 'numeric', month: 'short', year: 'numeric' } as const;

/** The bundled font has no glyph for U+202F, which ICU puts before AM and PM. */
function replaceNarrowSpaces(text: string): string {
  return text.replace(/\u202F/g, '\u00A0');
}

export function createFormatters(locale: string): Formatters {
  // Each Intl call crosses into native code on Hermes, so numbers only take the separator from it.
  const decimalSeparator = new Intl.NumberFormat(locale).format(1.5).charAt(1);
  const dateFormat = new Intl.DateTimeFormat(locale, { ...DATE_OPTIONS, timeZone: 'UTC' });
  const dateTimeFormat = new Intl.DateTimeFormat(locale, {
    ...DATE_OPTIONS,
    hour: 'numeric',
    minute: '2-digit',
  });

  function formatNumber(value: number, maxFractionDigits = 2): string {
    return String(Number(value.toFixed(maxFractionDigits))).replace('.', decimalSeparator);
  }

  function formatDistanceValue(metres: number, units: Units): string {
    return roundDistance(metres, units).toFixed(1).replace('.', decimalSeparator);
  }

  function formatRingSize({ width, length }: RingSize, units: Units): string {
    const sides = [width, length].map((side) => formatNumber(convertFromMetres(side, units), 1));
    return `${sides.join(' × ')} ${units}`;
  }

  return {
    formatNumber,
    formatDistanceValue,
    formatRingSize,
    formatDistance: (metres, units) => `${formatDistanceValue(metres, units)} ${units}`,
    formatHeight: (heightCm, units) =>
      `${formatNumber(convertHeightFromCentimetres(heightCm, units))} ${HEIGHT_UNIT_SYMBOLS[units]}`,
    formatDate: (calendarDate) =>
      replaceNarrowSpaces(dateFormat.format(new Date(`${calendarDate}T00:00:00Z`))),
    formatDateTime: (timestamp) => replaceNarrowSpaces(dateTimeFormat.format(new Date(timestamp))),
  };
}
