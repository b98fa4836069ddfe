/** Keeps the first spelling of each text, regardless of case. */
export function removeDuplicateTexts(texts: string[]): string[] {
  const textsByKey = new Map<string, string>();
  for (const text of texts) {
    const key = text.toLowerCase();
    if (!textsByKey.has(key)) textsByKey.set(key, text);
  }
  return [...textsByKey.values()];
}
