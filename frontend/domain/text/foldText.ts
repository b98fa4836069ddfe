const COMBINING_MARK_PATTERN = /[\u0300-\u036F]/g;

/** Characters that Unicode does not decompose, with their ASCII replacements. */
const REPLACEMENTS: Record<string, string> = {
  ß: 'ss',
  æ: 'ae',
  œ: 'oe',
  ø: 'o',
  đ: 'd',
  ł: 'l',
  '’': "'",
};
const REPLACEMENT_PATTERN = new RegExp(`[${Object.keys(REPLACEMENTS).join('')}]`, 'g');

/** Returns `text` in lower case and without accents, for searching and sorting. */
export function foldText(text: string): string {
  return text
    .toLowerCase()
    .normalize('NFD')
    .replace(COMBINING_MARK_PATTERN, '')
    .replace(REPLACEMENT_PATTERN, (character) => REPLACEMENTS[character]);
}
