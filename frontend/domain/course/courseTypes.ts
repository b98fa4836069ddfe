import type { CourseType } from './types';

export const COURSE_TYPES: readonly CourseType[] = ['agility', 'jumping', 'hooper'];
