import { cleanText } from './cleanText';

const FALLBACK_BASE_NAME = 'Pawcours';

/** In UTF-16 code units. At up to three bytes each, this stays below the usual limit of 255 bytes. */
const MAX_BASE_NAME_LENGTH = 80;

const QUOTATION_MARK_PATTERN = /["`“”„«»]/g;

/** Characters that a file system or a file URL interprets, and invisible text controls. */
const UNSAFE_CHARACTER_PATTERN = /[<>:/\\|?*%#$;^~[\]{}\u200B-\u200F\u202A-\u202E\u2066-\u2069]/g;

const EDGE_PUNCTUATION_PATTERN = /^[\s.-]+|[\s.-]+$/g;
const WINDOWS_DEVICE_NAME_PATTERN = /^(con|prn|aux|nul|com\d|lpt\d)(?=\.|$)/i;

/**
 * Returns a readable file name that is valid on every system. `extension` has no dot, and `suffix`
 * must already be safe. A long `title` is shortened so that `suffix` fits.
 */
export function createSafeFileName(title: string, extension: string, suffix = ''): string {
  const safeTitle = cleanText(
    title.replace(QUOTATION_MARK_PATTERN, '').replace(UNSAFE_CHARACTER_PATTERN, ' '),
  );
  // The second cleanText drops a surrogate pair that slice has split.
  const baseName = cleanText(safeTitle.slice(0, MAX_BASE_NAME_LENGTH - suffix.length))
    .replace(EDGE_PUNCTUATION_PATTERN, '')
    .replace(WINDOWS_DEVICE_NAME_PATTERN, '$1_');
  return `${baseName || FALLBACK_BASE_NAME}${suffix}.${extension}`;
}
