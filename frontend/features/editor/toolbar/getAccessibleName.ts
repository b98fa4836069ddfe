import type { Tool } from './tool';

function normalizeWords(text: string): string {
  return ` ${text} `.toLowerCase().replace(/[\s,.-]+/g, ' ');
}

/** Voice control needs the name to contain the visible label, which a translation may abbreviate. */
export function getAccessibleName({
  label,
  accessibilityLabel = label,
}: Pick<Tool, 'label' | 'accessibilityLabel'>): string {
  const containsLabel = normalizeWords(accessibilityLabel).includes(normalizeWords(label));
  return containsLabel ? accessibilityLabel : `${label}: ${accessibilityLabel}`;
}
