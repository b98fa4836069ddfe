const DECIMAL_PATTERN = /^[+-]?(\d+\.?\d*|\.\d+)$/;

/**
 * Parses a typed number with a decimal point or comma, or returns null. No field takes values in
 * the thousands, so neither character is read as a group separator.
 */
export function parseDecimal(text: string): number | null {
  const normalizedText = text
    .normalize('NFKC')
    .trim()
    .replace('\u2212', '-')
    .replace(/\s*[.,]\s*/, '.');
  return DECIMAL_PATTERN.test(normalizedText) ? Number(normalizedText) : null;
}
