import { ImportRefusedError } from './ImportRefusedError';

const BYTES_PER_MEGABYTE = 1_000_000;
const MAX_FILE_MEGABYTES = 100;
/** The server accepts 1 MiB a request, which leaves 48 KB for the sync fields. */
const MAX_COURSE_MEGABYTES = 1;

export function assertFileByteCount(byteCount: number): void {
  if (byteCount > MAX_FILE_MEGABYTES * BYTES_PER_MEGABYTE) {
    throw new ImportRefusedError({ code: 'fileTooLarge', limitMegabytes: MAX_FILE_MEGABYTES });
  }
}

export function assertCourseByteCount(byteCount: number): void {
  if (byteCount > MAX_COURSE_MEGABYTES * BYTES_PER_MEGABYTE) {
    throw new ImportRefusedError({ code: 'courseTooLarge', limitMegabytes: MAX_COURSE_MEGABYTES });
  }
}
