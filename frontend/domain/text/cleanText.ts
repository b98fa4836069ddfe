const SURROGATE_PATTERN = /[\uD800-\uDBFF][\uDC00-\uDFFF]|[\uD800-\uDFFF]/g;
const WHITESPACE_OR_CONTROL_PATTERN = /[\s\u0000-\u001F\u007F-\u009F]+/g;

/** Returns `text` as one trimmed NFC line without control characters or lone surrogates. */
export function cleanText(text: string): string {
  return text
    .replace(SURROGATE_PATTERN, (match) => (match.length === 2 ? match : ''))
    .replace(WHITESPACE_OR_CONTROL_PATTERN, ' ')
    .trim()
    .normalize('NFC');
}
