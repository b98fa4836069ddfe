/** Counts Unicode code points, as the server does. */
export function countCharacters(text: string): number {
  return Array.from(text).length;
}
