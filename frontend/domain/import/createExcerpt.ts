import { cleanText } from '@/domain/text/cleanText';

const MAX_EXCERPT_LENGTH = 80;

/** Makes a value from the input, which has no length limit, short enough to quote in a message. */
export function createExcerpt(text: string): string {
  return cleanText(text.slice(0, MAX_EXCERPT_LENGTH));
}
