import { cleanText } from '@/domain/text/cleanText';
import { foldText } from '@/domain/text/foldText';
import { removeDuplicateTexts } from '@/domain/text/removeDuplicateTexts';

const MAX_SUGGESTION_COUNT = 6;

function findLabel(labels: string[], text: string): string | undefined {
  return labels.find((label) => label.toLowerCase() === text.toLowerCase());
}

/** Appends the comma-separated labels in `typedText`, spelled as in `knownLabels` if found there. */
export function addLabels(labels: string[], typedText: string, knownLabels: string[]): string[] {
  const typedLabels = typedText.split(',').map(cleanText).filter(Boolean);
  return removeDuplicateTexts([
    ...labels,
    ...typedLabels.map((label) => findLabel(knownLabels, label) ?? label),
  ]);
}

/** Lists the `knownLabels` that contain `typedText` and are not among `labels` yet. */
export function suggestLabels(
  labels: string[],
  typedText: string,
  knownLabels: string[],
): string[] {
  const query = foldText(cleanText(typedText));
  return knownLabels
    .filter((label) => foldText(label).includes(query) && !findLabel(labels, label))
    .slice(0, MAX_SUGGESTION_COUNT);
}
