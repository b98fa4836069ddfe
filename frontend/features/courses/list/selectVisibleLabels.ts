const MAX_LABEL_COUNT = 3;
/** About one line of badges. */
const MAX_TOTAL_LENGTH = 26;

/** Returns the leading labels that a course card has room for, and always the first one. */
export function selectVisibleLabels(labels: string[]): string[] {
  return labels
    .slice(0, MAX_LABEL_COUNT)
    .filter(
      (_, index) => index === 0 || labels.slice(0, index + 1).join('').length <= MAX_TOTAL_LENGTH,
    );
}
