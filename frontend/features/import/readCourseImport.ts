import { ImportRefusedError } from '@/domain/import/ImportRefusedError';
import {
  parseCoursesIncrementally,
  type ImportProgress,
} from '@/domain/import/parseCoursesIncrementally';
import { assertFileByteCount } from '@/domain/import/sizeLimits';
import type { CourseImport, ImportOptions } from '@/domain/import/types';
import type { PickedFile } from '@/platform/services';

const COURSES_PER_RENDER = 20;

/** A picked file, or pasted text. */
export type ImportInput = PickedFile | string;

function yieldToRenderer(): Promise<void> {
  return new Promise((resolve) => setTimeout(resolve));
}

async function readFileText(file: PickedFile): Promise<string> {
  assertFileByteCount(file.byteCount);
  try {
    return await file.readText();
  } catch {
    throw new ImportRefusedError({ code: 'unreadableFile' });
  }
}

/** Parses `input` in slices, so that a large library does not block the JavaScript thread. */
export async function readCourseImport(
  input: ImportInput,
  options: ImportOptions,
  onProgress: (progress: ImportProgress) => void,
): Promise<CourseImport> {
  const text = typeof input === 'string' ? input : await readFileText(input);
  const parser = parseCoursesIncrementally(text, options);
  await yieldToRenderer();

  let step = parser.next();
  while (!step.done) {
    if (step.value.completedCount % COURSES_PER_RENDER === 0) {
      onProgress(step.value);
      await yieldToRenderer();
    }
    step = parser.next();
  }
  return step.value;
}
