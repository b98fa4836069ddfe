/** Covers a committed course, its drag preview and the other courses on one screen. */
export const COURSE_CACHE_CAPACITY = 16;

/** Covers several full number sets. */
export const ENTRY_CACHE_CAPACITY = 400;
