/** Returns a valid UUID that starts with `namespaceDigit`, repeated, and ends in `index`. */
export function formatSequentialId(namespaceDigit: number, index: number): string {
  return `${String(namespaceDigit).repeat(8)}-0000-4000-8000-${String(index).padStart(12, '0')}`;
}
